from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from parakh.core.database import DatabaseSession, get_brand_record
from parakh.core.downloads import describe_file_response
from parakh.core.images import MAX_IMAGE_BYTES
from parakh.core.pagination import Page, PageQuery
from parakh.core.uploads import MULTIPART_OVERHEAD_BYTES
from parakh.members.dependencies import CurrentAdmin, CurrentMember
from parakh.offers import images, queries, service
from parakh.offers.models import Offer, OfferImage, OfferStatus
from parakh.offers.schemas import (
    NewOfferInput,
    OfferImageResponse,
    OfferInput,
    OfferResponse,
    OfferSummary,
)
from parakh.zones.models import Zone

router = APIRouter(tags=["offers"])


@router.get("/offers")
def list_offers(
    member: CurrentMember,
    page: PageQuery,
    session: DatabaseSession,
    status: OfferStatus | None = None,
) -> Page[OfferResponse]:
    return queries.list_offers(session, brand_id=member.brand_id, status=status, page=page)


@router.get("/offers/summary")
def get_offer_summary(member: CurrentMember, session: DatabaseSession) -> OfferSummary:
    return queries.get_offer_summary(session, brand_id=member.brand_id)


@router.get("/offers/live")
def list_live_offers(
    member: CurrentMember, page: PageQuery, session: DatabaseSession, zone: Zone | None = None
) -> Page[OfferResponse]:
    """The offers that a consumer in `zone` sees; without a zone, those for all zones."""
    return queries.list_live_offers(
        session,
        brand_id=member.brand_id,
        zone=zone,
        page=page,
        create_item=OfferResponse.model_validate,
    )


@router.post("/offers", status_code=201)
def create_offer(
    body: NewOfferInput, admin: CurrentAdmin, session: DatabaseSession
) -> OfferResponse:
    offer = service.create_offer(session, brand_id=admin.brand_id, content=body)
    return OfferResponse.model_validate(offer)


@router.get("/offers/{offer_id}")
def get_offer(offer_id: UUID, member: CurrentMember, session: DatabaseSession) -> OfferResponse:
    offer = get_brand_record(session, Offer, brand_id=member.brand_id, record_id=offer_id)
    return OfferResponse.model_validate(offer)


@router.put("/offers/{offer_id}")
def update_offer(
    offer_id: UUID, body: OfferInput, admin: CurrentAdmin, session: DatabaseSession
) -> OfferResponse:
    offer = service.update_offer(session, brand_id=admin.brand_id, offer_id=offer_id, content=body)
    return OfferResponse.model_validate(offer)


@router.delete("/offers/{offer_id}", status_code=204)
def delete_offer(offer_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> None:
    service.delete_offer(session, brand_id=admin.brand_id, offer_id=offer_id)


@router.post("/offers/{offer_id}/publish")
def publish_offer(offer_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> OfferResponse:
    offer = service.publish_offer(session, brand_id=admin.brand_id, offer_id=offer_id)
    return OfferResponse.model_validate(offer)


@router.post("/offers/{offer_id}/withdraw")
def withdraw_offer(offer_id: UUID, admin: CurrentAdmin, session: DatabaseSession) -> OfferResponse:
    offer = service.withdraw_offer(session, brand_id=admin.brand_id, offer_id=offer_id)
    return OfferResponse.model_validate(offer)


@router.post(
    "/offer-images", status_code=201, max_body_size=MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
)
def upload_offer_image(
    file: UploadFile, admin: CurrentAdmin, session: DatabaseSession
) -> OfferImageResponse:
    image = images.create_image(session, brand_id=admin.brand_id, content=file.file.read())
    return OfferImageResponse.model_validate(image)


@router.get("/offer-images/{offer_image_id}", **describe_file_response(images.IMAGE_MEDIA_TYPE))
def get_offer_image(
    offer_image_id: UUID, member: CurrentMember, session: DatabaseSession
) -> Response:
    image = get_brand_record(
        session, OfferImage, brand_id=member.brand_id, record_id=offer_image_id
    )
    return Response(
        images.read_image(brand_id=image.brand_id, image_id=image.id),
        media_type=images.IMAGE_MEDIA_TYPE,
        headers={"Cache-Control": "private, max-age=31536000, immutable"},
    )
