"""Writes the ZIP of a pack, holding one of its files in memory at a time."""

from collections.abc import Iterator
from hashlib import sha256
from io import BytesIO
from stat import S_IFREG
from zipfile import ZipFile, ZipInfo

from sqlalchemy.orm import Session

from parakh.alerts.csv_records import ALERT_CSV_HEADER, format_alert_row
from parakh.alerts.photos import PhotoVariant, build_photo_path
from parakh.core.clock import INDIA_TIME_ZONE
from parakh.core.csv_export import write_csv
from parakh.core.exports import ExportStatus
from parakh.core.storage import create_object, get_object_size, read_object
from parakh.evidence.document import render_document
from parakh.evidence.exhibits import Exhibit, load_exhibits
from parakh.evidence.models import EvidenceExport


class AlteredPhotoError(Exception):
    pass


def write_pack(session: Session, export: EvidenceExport) -> None:
    exhibits = load_exhibits(session, export=export)
    checksum_lines = []
    # Not compressed, since the photos and the PDF already are.
    with create_object(session, export.storage_path) as stream, ZipFile(stream, "w") as archive:
        for name, content in _generate_files(export, exhibits):
            archive.writestr(_build_entry(export, name), content)
            checksum_lines.append(f"{sha256(content).hexdigest()}  {name}\n")
        archive.writestr(_build_entry(export, "SHA256SUMS"), "".join(checksum_lines))
    export.size_bytes = get_object_size(export.storage_path)
    export.consumer_ids = list({exhibit.consumer.id for exhibit in exhibits if exhibit.consumer})
    export.status = ExportStatus.READY


def _build_entry(export: EvidenceExport, name: str) -> ZipInfo:
    # A ZIP's timestamps have no time zone, and the server's own would contradict the PDF.
    entry = ZipInfo(name, export.created_at.astimezone(INDIA_TIME_ZONE).timetuple()[:6])
    entry.external_attr = (S_IFREG | 0o644) << 16
    return entry


def _generate_files(export: EvidenceExport, exhibits: list[Exhibit]) -> Iterator[tuple[str, bytes]]:
    yield "evidence.pdf", render_document(export, exhibits)
    yield "reports.csv", _render_csv(export, exhibits)
    for exhibit in exhibits:
        if exhibit.photo_file_name:
            yield exhibit.photo_file_name, _read_photo(export, exhibit)


def _read_photo(export: EvidenceExport, exhibit: Exhibit) -> bytes:
    report = exhibit.report
    if not export.include_reporter_details:
        return read_object(build_photo_path(report, PhotoVariant.DISPLAY))
    original = read_object(build_photo_path(report, PhotoVariant.ORIGINAL))
    if sha256(original).hexdigest() != report.photo_sha256:
        raise AlteredPhotoError(f"The photo of report {report.id} differs from its photo_sha256.")
    return original


def _render_csv(export: EvidenceExport, exhibits: list[Exhibit]) -> bytes:
    records = [_build_record(export, exhibit) for exhibit in exhibits]
    output = BytesIO()
    write_csv(output, header=list(records[0]), rows=(list(record.values()) for record in records))
    return output.getvalue()


def _build_record(export: EvidenceExport, exhibit: Exhibit) -> dict[str, object]:
    row = format_alert_row(exhibit.report, product_name=exhibit.product_name)
    record = {"No.": exhibit.number, **dict(zip(ALERT_CSV_HEADER, row, strict=True))}
    record |= {
        "Shop": exhibit.shop_name,
        "Description": exhibit.description,
        "Latest note": exhibit.note,
        "Photo": exhibit.photo_file_name,
        "Original photo SHA-256 on arrival": exhibit.report.photo_sha256,
        "Reporter": f"Reporter {exhibit.reporter_number}",
    }
    if export.include_reporter_details:
        consumer = exhibit.consumer
        record |= {
            "Reporter name": consumer and consumer.name,
            "Reporter email": consumer and consumer.email,
            "Reporter phone": consumer and consumer.phone,
        }
    return record
