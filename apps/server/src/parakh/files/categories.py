import unicodedata
from functools import lru_cache


@lru_cache(maxsize=1024)
def get_category_key(category: str) -> str:
    """Return the key shared by all spellings of `category` that differ in case or spacing."""
    return "".join(unicodedata.normalize("NFKC", category).casefold().split())
