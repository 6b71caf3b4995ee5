"""The PDF of a pack."""

from collections import Counter, defaultdict
from collections.abc import Iterable

from parakh.alerts.photos import PhotoVariant, build_photo_path
from parakh.core.clock import to_india_date
from parakh.core.date_range import DateRange
from parakh.core.images import decode_image, encode_jpeg
from parakh.core.pdf import create_data_url, render_pdf
from parakh.core.rendering import render_template
from parakh.core.storage import read_object
from parakh.evidence.exhibits import Exhibit
from parakh.evidence.models import EvidenceExport
from parakh.evidence.plot import build_plot
from parakh.hotspots.schemas import ValueCount
from parakh.hotspots.value_counts import count_top_values, normalize_value

# About 200 dpi at its printed size. With display-size copies, 200 photos take 500 MiB to lay out.
_PRINTED_PHOTO_SIZE = 480
_TOP_VALUE_COUNT = 5


def render_document(export: EvidenceExport, exhibits: list[Exhibit]) -> bytes:
    reports = [exhibit.report for exhibit in exhibits]
    exhibits_by_location = defaultdict(list)
    for exhibit in exhibits:
        shop_key = normalize_value(exhibit.shop_name or "")
        exhibits_by_location[exhibit.location_name, shop_key].append(exhibit)

    html = render_template(
        "evidence/templates/pack.html",
        brand_name=export.brand.name,
        created_at=export.created_at,
        export=export,
        exhibits=exhibits,
        city=next(iter(_count_values(report.city for report in reports)), None),
        city_count=len({report.city for report in reports}),
        period=DateRange(
            to_india_date(reports[0].reported_at), to_india_date(reports[-1].reported_at)
        ),
        status_counts=Counter(report.status for report in reports).most_common(),
        top_values={
            "Product": _count_values(exhibit.product_label for exhibit in exhibits),
            "Batch": _count_values(report.batch for report in reports),
            "Shop": _count_values(exhibit.shop_name for exhibit in exhibits),
        },
        locations=sorted(exhibits_by_location.values(), key=len, reverse=True),
        plot=build_plot(exhibits),
        photo_urls={
            exhibit.number: _create_photo_url(exhibit)
            for exhibit in exhibits
            if exhibit.photo_file_name
        },
    )
    return render_pdf(html)


def _count_values(values: Iterable[str | None]) -> list[ValueCount]:
    return count_top_values(values, limit=_TOP_VALUE_COUNT)


def _create_photo_url(exhibit: Exhibit) -> str:
    image = decode_image(read_object(build_photo_path(exhibit.report, PhotoVariant.DISPLAY)))
    content = encode_jpeg(image, max_size=_PRINTED_PHOTO_SIZE)
    return create_data_url(content, media_type="image/jpeg")
