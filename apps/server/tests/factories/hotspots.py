from datetime import timedelta

from parakh.core.clock import get_india_midnight, get_india_today
from parakh.zones.geodata import KILOMETRES_PER_DEGREE
from parakh.zones.models import Zone
from tests.factories.alerts import LOCATIONS, create_alert


def build_period(day_count=30, *, days_ago=0):
    """Return the query parameters of a period that ends `days_ago` days before today."""
    last_day = get_india_today() - timedelta(days=days_ago)
    return {"from": str(last_day - timedelta(days=day_count - 1)), "to": str(last_day)}


def build_report_values(*, days_ago=0, north_km=0, zone=Zone.SOUTH, **overrides):
    """Return overrides for a report `north_km` from its zone's city, at the start of a day."""
    return {
        "zone": zone,
        "lat": LOCATIONS[zone]["lat"] + north_km / KILOMETRES_PER_DEGREE,
        "reported_at": get_india_midnight(get_india_today() - timedelta(days=days_ago)),
        **overrides,
    }


def create_report(session, brand, **options):
    return create_alert(session, brand, **build_report_values(**options))


def create_reports(session, brand, ages=(2, 1, 0), **options):
    """Create a report for each age in days. They are anonymous, so three make a hotspot."""
    return [create_report(session, brand, days_ago=age, **options) for age in ages]


def create_hotspot(session, brand, **options):
    """Return the earliest report of a new hotspot."""
    return create_reports(session, brand, **options)[0]
