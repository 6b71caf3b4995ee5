"""Finds and reads the parts of an .xlsx archive as leniently as Excel, within the size limits."""

import posixpath
from typing import NamedTuple
from xml.etree.ElementTree import Element
from zipfile import ZipFile

from defusedxml.ElementTree import fromstring
from openpyxl.xml.constants import REL_NS, SHEET_MAIN_NS

from parakh.files.importer.errors import OversizedWorkbookError

MAX_UNCOMPRESSED_BYTES = 200 * 1024 * 1024
# Parts other than worksheets stay in memory once parsed, at many times their size.
_MAX_RETAINED_PART_BYTES = 64 * 1024 * 1024
_MAX_RETAINED_NODE_COUNT = 2_000_000

_TRANSITIONAL_NAMESPACES = {
    b"http://purl.oclc.org/ooxml/spreadsheetml/main": SHEET_MAIN_NS.encode(),
    b"http://purl.oclc.org/ooxml/officeDocument/relationships": REL_NS.encode(),
}


class Relationship(NamedTuple):
    id: str
    type_name: str
    """The last segment of the relationship's type URI, such as "worksheet"."""
    path: str


class XlsxArchive:
    def __init__(self, archive: ZipFile) -> None:
        self._archive = archive
        self._entries = {_normalize_path(entry.filename): entry for entry in archive.infolist()}
        self._read_byte_count = 0
        # The declared sizes can be trusted, because no part is read past its own.
        _check_uncompressed_size(sum(entry.file_size for entry in archive.infolist()))

    def has_part(self, path: str) -> bool:
        return _normalize_path(path) in self._entries

    def read_part(self, path: str) -> bytes:
        """Return the part's markup, with Strict Open XML namespaces made transitional."""
        entry = self._entries[_normalize_path(path)]
        # Many sheets can point to one part.
        self._read_byte_count += entry.file_size
        _check_uncompressed_size(self._read_byte_count)
        with self._archive.open(entry) as part:
            markup = part.read(entry.file_size)
        for strict, transitional in _TRANSITIONAL_NAMESPACES.items():
            markup = markup.replace(strict, transitional)
        return markup

    def read_retained_part(self, path: str) -> bytes:
        markup = self.read_part(path)
        node_count = markup.count(b"<") - markup.count(b"</") + markup.count(b"=")
        if len(markup) > _MAX_RETAINED_PART_BYTES or node_count > _MAX_RETAINED_NODE_COUNT:
            raise OversizedWorkbookError("64 MB or a million pieces of text or styles")
        return markup

    def parse_part(self, path: str) -> Element:
        return fromstring(self.read_retained_part(path))

    def list_relationships(self, source_path: str) -> list[Relationship]:
        """List what the part at `source_path` refers to. An empty path means the package."""
        directory, name = posixpath.split(source_path)
        return [
            Relationship(
                id=element.attrib["Id"],
                type_name=posixpath.basename(element.attrib["Type"]),
                path=posixpath.join(directory, element.attrib["Target"].replace("\\", "/")),
            )
            for element in self.parse_part(posixpath.join(directory, "_rels", f"{name}.rels"))
        ]


def _normalize_path(path: str) -> str:
    return posixpath.normpath(path.replace("\\", "/").lstrip("/").lower())


def _check_uncompressed_size(byte_count: int) -> None:
    if byte_count > MAX_UNCOMPRESSED_BYTES:
        raise OversizedWorkbookError("200 MB once unpacked")
