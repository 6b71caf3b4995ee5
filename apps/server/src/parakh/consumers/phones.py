"""Indian phone numbers."""

import re

COUNTRY_CODE = "+91"

_SEPARATORS = re.compile(r"[\s-]")
_PHONE_NUMBER = re.compile(r"(?:\+91|0)?([1-9][0-9]{9})")
_PARTIAL_PHONE_NUMBER = re.compile(r"\+?[0-9]+")


def normalize_phone(text: str) -> str:
    """Return `text` as +91 and 10 digits."""
    match = _PHONE_NUMBER.fullmatch(_SEPARATORS.sub("", text))
    if match is None:
        raise ValueError("must have 10 digits, optionally prefixed with +91 or 0")
    return COUNTRY_CODE + match[1]


def list_phone_fragments(text: str) -> list[str]:
    """Return the substrings of a stored number that the partly typed number `text` may mean."""
    digits = _SEPARATORS.sub("", text)
    if not _PARTIAL_PHONE_NUMBER.fullmatch(digits):
        return []
    has_trunk_prefix = digits.startswith("0") and len(digits) > 1
    return [digits, COUNTRY_CODE + digits[1:]] if has_trunk_prefix else [digits]
