from pathlib import PurePath
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import StreamingResponse

from parakh.core.database import DatabaseSession
from parakh.core.downloads import create_file_response, describe_file_response
from parakh.core.jobs import enqueue_job
from parakh.core.pagination import Page, PageQuery
from parakh.core.schemas import SearchText
from parakh.core.storage import open_object
from parakh.core.uploads import MULTIPART_OVERHEAD_BYTES
from parakh.files import overlaps, service, tasks, workbooks
from parakh.files.schemas import (
    OverlapDecisionInput,
    ProductFileResponse,
    ProductResponse,
    RowErrorResponse,
)
from parakh.files.workbooks import XLSX_MEDIA_TYPE
from parakh.members.dependencies import CurrentAdmin, CurrentMember

XLS_MEDIA_TYPE = "application/vnd.ms-excel"

router = APIRouter(prefix="/files", tags=["files"])


@router.post("", status_code=201, max_body_size=service.MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES)
def upload_file(
    admin: CurrentAdmin,
    session: DatabaseSession,
    file: UploadFile,
    file_name: Annotated[str | None, Form(alias="fileName")] = None,
    replaces_file_id: Annotated[UUID | None, Form(alias="replacesFileId")] = None,
) -> ProductFileResponse:
    """Store a workbook and start its import. `fileName` overrides the name of the file part."""
    product_file = service.create_file(
        session,
        member=admin,
        file_name=file_name or file.filename or "",
        content=file.file.read(),
        replaces_file_id=replaces_file_id,
    )
    enqueue_job(session, tasks.import_file, product_file.id)
    return ProductFileResponse.model_validate(product_file)


@router.get("")
def list_files(
    member: CurrentMember, page: PageQuery, session: DatabaseSession
) -> Page[ProductFileResponse]:
    return service.list_files(session, brand_id=member.brand_id, page=page)


@router.get("/template", **describe_file_response(XLSX_MEDIA_TYPE))
def download_file_template(_: CurrentMember) -> StreamingResponse:
    return create_file_response(
        workbooks.build_template(), media_type=XLSX_MEDIA_TYPE, file_name="Parakh template.xlsx"
    )


@router.get("/{file_id}")
def get_file(file_id: UUID, member: CurrentMember, session: DatabaseSession) -> ProductFileResponse:
    file = service.get_file(session, brand_id=member.brand_id, file_id=file_id)
    return ProductFileResponse.model_validate(file)


@router.delete("/{file_id}", status_code=204)
def delete_file(file_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    service.delete_file(session, brand_id=admin.brand_id, file_id=file_id)


@router.post("/{file_id}/overlap-decision")
def resolve_file_overlaps(
    file_id: UUID, body: OverlapDecisionInput, admin: CurrentAdmin, session: DatabaseSession
) -> ProductFileResponse:
    """Include a file that is left out of reports, deleting or keeping the files that it repeats."""
    file = overlaps.resolve_overlaps(
        session, brand_id=admin.brand_id, file_id=file_id, decision=body.decision
    )
    return ProductFileResponse.model_validate(file)


@router.get("/{file_id}/products")
def list_file_products(
    file_id: UUID,
    member: CurrentMember,
    page: PageQuery,
    session: DatabaseSession,
    search: SearchText | None = None,
) -> Page[ProductResponse]:
    file = service.get_file(session, brand_id=member.brand_id, file_id=file_id)
    return service.list_products(session, file=file, search=search, page=page)


@router.get("/{file_id}/errors")
def list_file_errors(
    file_id: UUID, member: CurrentMember, page: PageQuery, session: DatabaseSession
) -> Page[RowErrorResponse]:
    file = service.get_file(session, brand_id=member.brand_id, file_id=file_id)
    return service.list_row_errors(session, file=file, page=page)


@router.get("/{file_id}/errors/workbook", **describe_file_response(XLSX_MEDIA_TYPE))
def download_file_errors(
    file_id: UUID, member: CurrentMember, session: DatabaseSession
) -> StreamingResponse:
    file = service.get_file(session, brand_id=member.brand_id, file_id=file_id)
    return create_file_response(
        workbooks.build_error_workbook(session, file=file),
        media_type=XLSX_MEDIA_TYPE,
        file_name=f"{PurePath(file.file_name).stem} errors.xlsx",
    )


@router.get("/{file_id}/original", **describe_file_response(XLSX_MEDIA_TYPE, XLS_MEDIA_TYPE))
def download_original_file(
    file_id: UUID, member: CurrentMember, session: DatabaseSession
) -> StreamingResponse:
    file = service.get_file(session, brand_id=member.brand_id, file_id=file_id)
    media_type = XLS_MEDIA_TYPE if file.file_name.lower().endswith(".xls") else XLSX_MEDIA_TYPE
    return create_file_response(
        open_object(file.storage_path), media_type=media_type, file_name=file.file_name
    )
