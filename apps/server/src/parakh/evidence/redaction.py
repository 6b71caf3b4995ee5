"""Removes reporters' identities from free text, where consumers and members may have typed them."""

import re
from collections.abc import Iterable

PLACEHOLDER = "[removed]"

_MIN_NAME_PART_LENGTH = 3
_EMAIL = r"[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+"
_DATE = r"(?:[0-3]?\d-[01]?\d-20\d\d|20\d\d-[01]\d-[0-3]\d)(?!\d)"
_PHONE_PREFIX = r"(?:\+|00)?91[ .-]?|0"
# Ten digits in any grouping, unless they are a date and an hour. A 13-digit barcode does not match.
_GROUPED_NUMBER = rf"(?!{_DATE})\(?\d(?:[ ()\u2013-]{{0,3}}\d){{9}}"
# Only in the usual groupings of a mobile number, since prices and coordinates have dots too.
_DOTTED_NUMBER = r"[6-9](?:\d{4}\.\d{5}|\d\d\.\d{3}\.\d{4})"
_PHONE = rf"(?<!\d)(?:{_PHONE_PREFIX})?(?:{_GROUPED_NUMBER}|{_DOTTED_NUMBER})(?!\d)"
# \w lacks the vowel signs of the Indic scripts.
_LETTER = r"[\w\u0900-\u0dff]"


class Redactor:
    """Replaces every email address and phone number, and the reporters' `names`."""

    def __init__(self, names: Iterable[str]) -> None:
        full_names = {tuple(name.split()) for name in names}
        parts = {(part,) for name in full_names for part in name if _is_distinctive(part)}
        self._label_pattern = _compile_pattern(full_names)
        self._prose_pattern = _compile_pattern(full_names | parts)

    def redact_prose(self, text: str) -> str:
        """Also replace a given name or a surname that stands alone."""
        return self._prose_pattern.sub(PLACEHOLDER, text)

    def redact_label(self, text: str) -> str:
        """Keep a lone surname: a shop is often named after one."""
        return self._label_pattern.sub(PLACEHOLDER, text)


def _is_distinctive(name_part: str) -> bool:
    return len(name_part) >= _MIN_NAME_PART_LENGTH


def _compile_pattern(names: set[tuple[str, ...]]) -> re.Pattern[str]:
    name_patterns = [
        rf"(?<!{_LETTER})" + r"\s+".join(map(re.escape, words)) + rf"(?!{_LETTER})"
        for words in sorted(names, key=len, reverse=True)
    ]
    return re.compile("|".join([_EMAIL, _PHONE, *name_patterns]), re.IGNORECASE)
