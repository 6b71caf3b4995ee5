"""Reduces an .xlsx package to its visible cells and their number formats, for openpyxl to read.

openpyxl rejects a workbook for a fault in any part, such as an empty `<fill/>` or a chart, finds no
sheets in Strict Open XML, and skips a sheet whose part name differs in case. Excel opens them all.
"""

import io
from itertools import islice
from typing import IO, NamedTuple
from xml.etree.ElementTree import Element, SubElement, tostring
from zipfile import ZipFile

from defusedxml.ElementTree import fromstring, iterparse
from openpyxl.packaging.manifest import Manifest, Override
from openpyxl.packaging.relationship import Relationship, RelationshipList
from openpyxl.styles.numbers import BUILTIN_FORMATS
from openpyxl.xml import constants

from parakh.files.importer.errors import SAVE_AS_ADVICE, OversizedWorkbookError, WorkbookError
from parakh.files.importer.sheets import MergedRange
from parakh.files.importer.xlsx_archive import XlsxArchive
from parakh.files.importer.xlsx_worksheet import find_merged_ranges, write_reduced_worksheet

_MAX_SHEET_COUNT = 500
_MAX_MERGED_RANGE_COUNT = 300_000
_MAX_CELL_STYLE_COUNT = 65_536
_MAX_PROLOG_BYTES = 16 * 1024

_MAIN = f"{{{constants.SHEET_MAIN_NS}}}"
_RELATIONSHIP_ID = f"{{{constants.REL_NS}}}id"
_OTHER_FORMATS_BY_PART = {
    "xl/workbook.bin": "an Excel Binary Workbook (.xlsb)",
    "META-INF/manifest.xml": "an OpenDocument file (.ods)",
}
_DEFAULT_STYLESHEET = f"""<styleSheet xmlns="{constants.SHEET_MAIN_NS}">
  <fonts><font/></fonts><fills><fill><patternFill/></fill></fills><borders><border/></borders>
  <cellStyleXfs><xf/></cellStyleXfs><cellStyles><cellStyle name="Normal" xfId="0"/></cellStyles>
</styleSheet>"""


class CellLayout(NamedTuple):
    number_formats: list[str]
    merged_ranges_by_sheet: dict[str, list[MergedRange]]


def write_reduced_package(content: bytes, output: IO[bytes]) -> CellLayout:
    with ZipFile(io.BytesIO(content)) as source, ZipFile(output, "w") as reduced:
        archive = XlsxArchive(source)
        workbook_path = _find_workbook_path(archive)
        merged_ranges_by_sheet = _write_workbook(archive, workbook_path, reduced)

        manifest = Manifest(Override=[Override(f"/{constants.ARC_WORKBOOK}", constants.XLSX)])
        paths = {part.type_name: part.path for part in archive.list_relationships(workbook_path)}
        has_styles = "styles" in paths and archive.has_part(paths["styles"])
        stylesheet = _reduce_stylesheet(
            archive.parse_part(paths["styles"]) if has_styles else Element("styleSheet")
        )
        reduced.writestr(constants.ARC_STYLE, tostring(stylesheet))
        if "sharedStrings" in paths and archive.has_part(paths["sharedStrings"]):
            shared_strings = archive.read_retained_part(paths["sharedStrings"])
            reduced.writestr(constants.ARC_SHARED_STRINGS, shared_strings)
            manifest.Override.append(
                Override(f"/{constants.ARC_SHARED_STRINGS}", constants.SHARED_STRINGS)
            )
        reduced.writestr(constants.ARC_CONTENT_TYPES, tostring(manifest.to_tree()))
        _reject_dtds(reduced)
    return CellLayout(_list_number_formats(stylesheet), merged_ranges_by_sheet)


def _list_number_formats(stylesheet: Element) -> list[str]:
    format_ids = {int(style.get("numFmtId", 0)) for style in stylesheet.iter(f"{_MAIN}xf")}
    return [
        *(code for format_id, code in BUILTIN_FORMATS.items() if format_id in format_ids),
        *(element.attrib["formatCode"] for element in stylesheet.iter(f"{_MAIN}numFmt")),
    ]


def _reject_dtds(package: ZipFile) -> None:
    """Parse each part up to its root element, after which XML allows no DTD or entity."""
    for name in package.namelist():
        with package.open(name) as part:
            prolog = io.BytesIO(part.read(_MAX_PROLOG_BYTES))
        next(iterparse(prolog, events=["start"], forbid_dtd=True))


def _find_workbook_path(archive: XlsxArchive) -> str:
    for path, format_name in _OTHER_FORMATS_BY_PART.items():
        if archive.has_part(path):
            raise WorkbookError(f"This file is {format_name}. {SAVE_AS_ADVICE}")
    paths = {part.type_name: part.path for part in archive.list_relationships("")}
    return paths["officeDocument"]


def _write_workbook(
    archive: XlsxArchive, workbook_path: str, reduced: ZipFile
) -> dict[str, list[MergedRange]]:
    """Write the workbook and its visible sheets, and return the merged ranges of each."""
    source = archive.parse_part(workbook_path)
    parts = {part.id: part for part in archive.list_relationships(workbook_path)}
    sheets = source.findall(f"{_MAIN}sheets/{_MAIN}sheet")
    if not sheets:
        raise ValueError(f"{workbook_path} lists no sheets")
    if len(sheets) > _MAX_SHEET_COUNT:
        raise OversizedWorkbookError(f"{_MAX_SHEET_COUNT} sheets")

    workbook = Element(f"{_MAIN}workbook")
    is_1904 = _has_flag(source, "workbookPr", "date1904")
    SubElement(workbook, f"{_MAIN}workbookPr", date1904=str(int(is_1904)))
    sheet_list = SubElement(workbook, f"{_MAIN}sheets")
    relationships = RelationshipList()
    is_uncalculated = _has_flag(source, "calcPr", "fullCalcOnLoad")
    merged_ranges_by_sheet: dict[str, list[MergedRange]] = {}
    for sheet_id, sheet in enumerate(sheets, start=1):
        if sheet.get("state", "visible") != "visible":
            continue
        part = parts[sheet.attrib[_RELATIONSHIP_ID]]
        if part.type_name != "worksheet":
            continue
        path = f"sheet{sheet_id}.xml"
        markup = archive.read_part(part.path)
        with io.BufferedWriter(reduced.open(f"xl/{path}", "w")) as output:
            write_reduced_worksheet(markup, output, is_uncalculated=is_uncalculated)
        range_limit = _MAX_MERGED_RANGE_COUNT - sum(map(len, merged_ranges_by_sheet.values()))
        merged_ranges = list(islice(find_merged_ranges(markup), range_limit))
        merged_ranges_by_sheet[sheet.attrib["name"]] = merged_ranges
        relationships.append(Relationship(Id=part.id, type="worksheet", Target=path))
        attributes = {"name": sheet.attrib["name"], _RELATIONSHIP_ID: part.id}
        SubElement(sheet_list, f"{_MAIN}sheet", attributes, sheetId=str(sheet_id))
    reduced.writestr(constants.ARC_WORKBOOK, tostring(workbook))
    reduced.writestr(constants.ARC_WORKBOOK_RELS, tostring(relationships.to_tree()))
    return merged_ranges_by_sheet


def _has_flag(workbook: Element, tag: str, attribute: str) -> bool:
    return any(element.get(attribute) in ("1", "true") for element in workbook.iter(_MAIN + tag))


def _reduce_stylesheet(source: Element) -> Element:
    """Keep each cell style's number format, which tells dates from numbers and pads SKUs."""
    stylesheet = fromstring(_DEFAULT_STYLESHEET)
    stylesheet.extend(source.findall(f"{_MAIN}numFmts"))
    cell_styles = SubElement(stylesheet, f"{_MAIN}cellXfs")
    source_styles = source.findall(f"{_MAIN}cellXfs/{_MAIN}xf")[:_MAX_CELL_STYLE_COUNT]
    for style in source_styles or [Element("xf")]:
        SubElement(cell_styles, f"{_MAIN}xf", numFmtId=style.get("numFmtId", "0"))
    return stylesheet
