from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from parakh.core.schemas import Money, Schema
from parakh.zones.models import Zone
from parakh.zones.risk import RiskLevel

Share = Annotated[float, Field(description="A fraction from 0 to 1.")]
Rate = Annotated[
    float | None,
    Field(description="Reports per 100,000 units sold. Null below `minimumUnits`."),
]


class DatedSchema(Schema):
    first_day: date = Field(serialization_alias="from")
    last_day: date = Field(serialization_alias="to")


class Comparison(DatedSchema):
    total: Money
    change_percent: float
    is_partial: bool = Field(description="The range is cut to the days that have elapsed.")


class Summary(DatedSchema):
    comparison: Comparison | None = Field(description="Null when the previous period is empty.")
    latest_data_date: date | None = Field(
        description="Set when the total is zero: the latest day, up to today, that has data."
    )


class SalesSlice(Schema):
    label: str
    value: Money
    share: Share
    record_count: int
    is_grouped: bool = Field(description='The chart draws this category as part of "Other".')


class LeftOutFile(Schema):
    id: UUID
    file_name: str


class SalesSummary(Summary):
    type: Literal["sales"] = "sales"
    total: Money
    units_sold: int
    slices: list[SalesSlice] = Field(description="Every category, largest first.")
    left_out_files: list[LeftOutFile] = Field(
        description="Files that repeat another file and wait for an admin's choice."
    )


class ZoneSlice(Schema):
    label: Zone
    value: int


class ZoneFigures(Schema):
    zone: Zone
    report_count: int
    share: Share
    risk_level: RiskLevel
    units_sold: int
    rate: Rate


class ProductFigures(Schema):
    sku: str
    name: str | None = Field(description="Null when the SKU is in none of the brand's files.")
    report_count: int
    units_sold: int
    rate: Rate


class CounterfeitSummary(Summary):
    type: Literal["counterfeit"] = "counterfeit"
    total: int = Field(description="Reports inside India.")
    outside_india_count: int
    slices: list[ZoneSlice] = Field(description="The zones that have reports, largest first.")
    zones: list[ZoneFigures] = Field(description="All six zones, most reports first.")
    products: list[ProductFigures] = Field(description="The most reported products.")
    state_coverage: Share | None = Field(
        description="The share of the period's sales rows that have a state. Null without sales."
    )
    partial_sales_dates: DatedSchema | None = Field(
        description="The first and last day with sales, unless they span the period's elapsed days."
    )
    minimum_units: int


ReportSummary = Annotated[SalesSummary | CounterfeitSummary, Field(discriminator="type")]
