"""The feed of live offers that the consumer app shows."""

from hashlib import sha256
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Response

from parakh.api_keys.dependencies import CurrentApiKey
from parakh.core.config import build_public_url
from parakh.core.database import DatabaseSession
from parakh.core.downloads import describe_file_response
from parakh.core.errors import InvalidInputError, NotFoundError
from parakh.core.pagination import Page, PageQuery
from parakh.offers import images, queries
from parakh.offers.models import Offer
from parakh.offers.schemas import FeedOffer
from parakh.zones.models import Zone
from parakh.zones.states import find_state

# A cache must revalidate each time, so that a withdrawal shows on the next request.
_CACHE_CONTROL = "private, no-cache"

IfNoneMatch = Annotated[str, Header(max_length=2000)]

router = APIRouter(prefix="/consumer-api/offers", tags=["consumer-api"])


@router.get(
    "",
    response_model=Page[FeedOffer],
    responses={304: {"description": "The feed matches If-None-Match."}},
)
def list_feed_offers(
    api_key: CurrentApiKey,
    page: PageQuery,
    session: DatabaseSession,
    zone: Zone | None = None,
    state: Annotated[str | None, Query(max_length=100)] = None,
    if_none_match: IfNoneMatch = "",
) -> Response:
    """Live offers for the zone or state; with neither, only those for all zones."""
    feed = queries.list_live_offers(
        session,
        brand_id=api_key.brand_id,
        zone=_resolve_zone(zone, state),
        page=page,
        create_item=_create_feed_offer,
    )
    body = feed.model_dump_json(by_alias=True).encode()
    response = Response(body, media_type="application/json")
    return _apply_etag(response, sha256(body).hexdigest(), if_none_match)


@router.get("/{offer_id}/image", **describe_file_response(images.IMAGE_MEDIA_TYPE))
def get_feed_offer_image(
    offer_id: UUID, session: DatabaseSession, if_none_match: IfNoneMatch = ""
) -> Response:
    """Needs no key, and answers 404 unless the offer is live."""
    offer = queries.get_live_offer(session, offer_id=offer_id)
    if offer.image_id is None:
        raise NotFoundError("The image of offer", offer_id)
    content = images.read_image(brand_id=offer.brand_id, image_id=offer.image_id)
    response = Response(content, media_type=images.IMAGE_MEDIA_TYPE)
    return _apply_etag(response, offer.image_id.hex, if_none_match)


def _resolve_zone(zone: Zone | None, state_name: str | None) -> Zone | None:
    if not state_name:
        return zone
    state = find_state(state_name)
    if state is None:
        message = f"state {state_name!r} is not an Indian state or union territory."
        raise InvalidInputError("unknown_state", message, field="state")
    if zone not in (None, state.zone):
        message = f"state {state.name} is in zone {state.zone}, not {zone}."
        raise InvalidInputError("zone_mismatch", message, field="zone")
    return state.zone


def _create_feed_offer(offer: Offer) -> FeedOffer:
    feed_offer = FeedOffer.model_validate(offer)
    if offer.image_id:
        feed_offer.image_url = build_public_url(f"{router.prefix}/{offer.id}/image")
    return feed_offer


def _apply_etag(response: Response, version: str, if_none_match: str) -> Response:
    """Return `response` with an ETag, or 304 when `if_none_match` names that ETag."""
    etag = f'"{version}"'
    # A proxy that compresses the body turns the ETag into a weak one.
    cached_etags = {tag.strip().removeprefix("W/") for tag in if_none_match.split(",")}
    if cached_etags & {etag, "*"}:
        response = Response(status_code=304)
    response.headers.update({"ETag": etag, "Cache-Control": _CACHE_CONTROL})
    return response
