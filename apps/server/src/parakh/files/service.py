"""Uploads, reads and deletes product files."""

import hashlib
import re
from uuid import UUID, uuid4

from sqlalchemy import delete, or_, select, update
from sqlalchemy.orm import Session, joinedload, selectinload

from parakh.brands.service import lock_brand
from parakh.core.database import get_brand_record
from parakh.core.errors import ConflictError, InvalidInputError, TooLargeError
from parakh.core.events import EventType, publish_event
from parakh.core.pagination import Page, PageRequest, fetch_page
from parakh.core.storage import build_storage_path, delete_objects_after_commit, write_object
from parakh.files.models import FileStatus, Product, ProductFile, RowError
from parakh.files.schemas import ProductFileResponse, ProductResponse, RowErrorResponse
from parakh.members.models import Member

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_FILE_NAME_LENGTH = 255


def create_file(
    session: Session,
    *,
    member: Member,
    file_name: str,
    content: bytes,
    replaces_file_id: UUID | None = None,
) -> ProductFile:
    """Store an upload. The caller enqueues its import."""
    if len(content) > MAX_FILE_BYTES:
        message = f"file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}."
        raise TooLargeError("file_too_large", message, field="file")
    file_name = _validate_file_name(file_name)
    sha256 = hashlib.sha256(content).hexdigest()

    lock_brand(session, brand_id=member.brand_id)
    # First, because a retried replacement may already have deleted the file that it names.
    _reject_identical_file(session, member.brand_id, sha256)
    if replaces_file_id:
        get_file(session, brand_id=member.brand_id, file_id=replaces_file_id)
        replaces_file_id = _find_latest_version_id(session, replaces_file_id)

    file_id = uuid4()
    file = ProductFile(
        id=file_id,
        brand_id=member.brand_id,
        file_name=file_name,
        size_bytes=len(content),
        sha256=sha256,
        storage_path=build_storage_path(member.brand_id, "files", file_id),
        uploader=member,
        replaces_file_id=replaces_file_id,
    )
    session.add(file)
    session.flush()
    write_object(session, file.storage_path, content)
    publish_file_event(session, file)
    return file


def _validate_file_name(file_name: str) -> str:
    """Return `file_name` without a directory or control characters."""
    base_name = re.split(r"[/\\]", file_name)[-1]
    base_name = re.sub(r"[\x00-\x1f\x7f]", "", base_name).strip()
    if not base_name.lower().endswith((".xlsx", ".xls")):
        message = "The file's name must end in .xlsx or .xls."
        raise InvalidInputError("unsupported_file_type", message, field="fileName")
    if len(base_name) > MAX_FILE_NAME_LENGTH:
        message = f"The file's name is longer than {MAX_FILE_NAME_LENGTH} characters."
        raise InvalidInputError("file_name_too_long", message, field="fileName")
    return base_name


def _reject_identical_file(session: Session, brand_id: UUID, sha256: str) -> None:
    existing_file = session.scalar(
        select(ProductFile).where(
            ProductFile.brand_id == brand_id,
            ProductFile.sha256 == sha256,
            ProductFile.status != FileStatus.FAILED,
        )
    )
    if existing_file:
        message = f"The same bytes were already uploaded as {existing_file.file_name}."
        raise ConflictError("duplicate_file", message, existing_id=existing_file.id)


def _find_latest_version_id(session: Session, file_id: UUID) -> UUID:
    """Return the last of the unfinished or failed replacements of the file, or else `file_id`.

    Replacements form one chain, so only the latest upload remains, whichever finishes first.
    """
    while successor_id := session.scalar(
        select(ProductFile.id).where(ProductFile.replaces_file_id == file_id)
    ):
        file_id = successor_id
    return file_id


def get_file(session: Session, *, brand_id: UUID, file_id: UUID) -> ProductFile:
    return get_brand_record(session, ProductFile, brand_id=brand_id, record_id=file_id)


def lock_file(session: Session, *, brand_id: UUID, file_id: UUID) -> ProductFile:
    """Lock the file and its brand, because whether one file counts depends on the others."""
    lock_brand(session, brand_id=brand_id)
    return get_brand_record(
        session, ProductFile, brand_id=brand_id, record_id=file_id, for_update=True
    )


def list_files(session: Session, *, brand_id: UUID, page: PageRequest) -> Page[ProductFileResponse]:
    statement = (
        select(ProductFile)
        .where(ProductFile.brand_id == brand_id)
        .options(
            joinedload(ProductFile.uploader).joinedload(Member.user),
            selectinload(ProductFile.overlaps),
        )
    )
    return fetch_page(
        session,
        statement,
        page=page,
        order_by=[ProductFile.uploaded_at, ProductFile.id],
        descending=True,
        create_item=ProductFileResponse.model_validate,
    )


def list_products(
    session: Session, *, file: ProductFile, search: str | None, page: PageRequest
) -> Page[ProductResponse]:
    """List the file's products in sheet order. Each word of `search` must be in some column."""
    statement = select(Product).where(Product.file_id == file.id)
    columns = (Product.sku, Product.name, Product.batch, Product.category)
    for word in (search or "").split():
        statement = statement.where(
            or_(*(column.icontains(word, autoescape=True) for column in columns))
        )
    return fetch_page(
        session,
        statement,
        page=page,
        order_by=[Product.position],
        create_item=ProductResponse.model_validate,
    )


def list_row_errors(
    session: Session, *, file: ProductFile, page: PageRequest
) -> Page[RowErrorResponse]:
    return fetch_page(
        session,
        select(RowError).where(RowError.file_id == file.id),
        page=page,
        order_by=[RowError.position],
        create_item=RowErrorResponse.model_validate,
    )


def delete_file(session: Session, *, brand_id: UUID, file_id: UUID) -> None:
    """Delete the file with its rows and bytes. A file left out only for repeating it now counts."""
    file = lock_file(session, brand_id=brand_id, file_id=file_id)
    session.execute(
        update(ProductFile)
        .where(ProductFile.replaces_file_id == file.id)
        .values(replaces_file_id=file.replaces_file_id)
    )
    session.execute(delete(ProductFile).where(ProductFile.id == file.id))
    session.execute(
        update(ProductFile)
        .where(
            ProductFile.brand_id == brand_id,
            ProductFile.status == FileStatus.READY,
            ~ProductFile.is_included_in_reports,
            ~ProductFile.overlaps.any(),
        )
        .values(is_included_in_reports=True)
    )
    delete_objects_after_commit(session, file.storage_path)
    publish_file_event(session, file)


def publish_file_event(session: Session, file: ProductFile) -> None:
    publish_event(session, EventType.FILE_UPDATED, brand_id=file.brand_id, record_id=file.id)
