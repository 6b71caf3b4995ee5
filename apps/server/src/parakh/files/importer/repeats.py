"""Tells whether two sheets or two files hold the same sales."""

from collections import Counter
from hashlib import blake2b

from parakh.files.importer.rows import Sale

_FINGERPRINT_SIZE = 8


def compute_fingerprint(sale: Sale) -> bytes:
    """Hash the values that make two rows the same sale."""
    identity = (
        f"{sale.sku}\n{sale.batch or ''}\n{sale.sale_date.toordinal()}\n"
        f"{sale.price!s}\n{sale.units_sold}\n{sale.state or ''}"
    )
    return blake2b(identity.casefold().encode(), digest_size=_FINGERPRINT_SIZE).digest()


class FingerprintSet:
    """The rows of one sheet or file, given as their concatenated fingerprints."""

    def __init__(self, fingerprints: bytes) -> None:
        self._counts = Counter(_split_fingerprints(fingerprints))
        self._row_count = self._counts.total()

    def count_overlap(self, other_fingerprints: bytes) -> int:
        """Count the repeated rows if they are over half of the smaller side, else return 0.

        A row that one side holds twice and the other once repeats once.
        """
        other_rows = _split_fingerprints(other_fingerprints)
        shared_counts = Counter(filter(self._counts.__contains__, other_rows))
        repeated_count = (shared_counts & self._counts).total()
        is_overlap = 2 * repeated_count > min(self._row_count, len(other_rows))
        return repeated_count if is_overlap else 0


def _split_fingerprints(fingerprints: bytes) -> memoryview:
    return memoryview(fingerprints).cast("Q")
