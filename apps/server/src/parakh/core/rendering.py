"""Jinja templates, named by their path under the package."""

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from parakh.core.date_range import format_date_range
from parakh.core.formatting import format_count, format_date, format_date_time, format_rupees

_environment = Environment(
    loader=PackageLoader("parakh", "."),
    autoescape=select_autoescape(["html", "svg"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_environment.filters.update(
    format_count=format_count,
    format_date=format_date,
    format_date_range=format_date_range,
    format_date_time=format_date_time,
    format_rupees=format_rupees,
)


def render_template(template_name: str, /, **context: object) -> str:
    return _environment.get_template(template_name).render(context)
