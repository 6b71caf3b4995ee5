import pytest

from parakh.alerts.models import AlertStatus
from parakh.zones.models import Zone
from tests.factories.alerts import build_photo
from tests.factories.files import build_sale, create_product_file
from tests.factories.hotspots import build_period, create_report, create_reports


@pytest.fixture
def list_checks(analyst_client):
    return lambda report: analyst_client.get(f"/alerts/{report.id}/checks").json()["items"]


def test_unknown_sku_is_stated(session, brand, list_checks):
    create_product_file(session, brand, [build_sale(sku="HO-200")])

    report = create_report(session, brand, product_sku="HO-999")

    assert list_checks(report) == [{"kind": "unknownSku", "sku": "HO-999"}]


def test_known_sku_and_batch_match_in_any_case(session, brand, list_checks):
    create_product_file(session, brand, [build_sale(sku="HO-200", batch="B1", state="Kerala")])

    assert list_checks(create_report(session, brand, product_sku="ho-200", batch="b1")) == []


def test_brand_without_files_gets_no_file_checks(session, brand, other_brand, list_checks):
    create_product_file(session, other_brand, [build_sale(batch="B1")])

    assert list_checks(create_report(session, brand, product_sku="HO-999", batch="B9")) == []


def test_unknown_batch_is_stated(session, brand, list_checks):
    create_product_file(session, brand, [build_sale(batch="B1")])

    report = create_report(session, brand, batch="B9")

    assert list_checks(report) == [{"kind": "unknownBatch", "batch": "B9"}]


def test_batch_is_not_checked_without_a_batch_column(session, brand, list_checks):
    create_product_file(session, brand, [build_sale()])

    assert list_checks(create_report(session, brand, batch="B9")) == []


def test_batch_is_not_checked_for_a_product_listed_without_batches(session, brand, list_checks):
    create_product_file(session, brand, [build_sale(sku="SOAP")])
    create_product_file(session, brand, [build_sale(sku="OIL", batch="B1")])

    assert list_checks(create_report(session, brand, product_sku="SOAP", batch="B9")) == []


def test_batch_sold_only_in_other_zones_names_them(session, brand, list_checks):
    sales = [build_sale(batch="B1", state=state) for state in ("Gujarat", "Punjab")]
    create_product_file(session, brand, sales)

    report = create_report(session, brand, batch="B1", zone=Zone.SOUTH)

    expected = {"kind": "batchSoldElsewhere", "batch": "B1", "zones": ["North", "West"]}
    assert list_checks(report) == [expected]


def test_batch_zone_is_not_checked_when_a_sale_has_no_state(session, brand, list_checks):
    sales = [build_sale(batch="B1", state=state) for state in ("Gujarat", None)]
    create_product_file(session, brand, sales)

    assert list_checks(create_report(session, brand, batch="B1", zone=Zone.SOUTH)) == []


def test_repeated_photo_points_to_its_earliest_report(session, brand, list_checks):
    others = create_reports(session, brand, ages=[9, 3], zone=Zone.EAST, photo=build_photo())
    create_report(session, brand, zone=Zone.EAST, photo=build_photo("red"))

    report = create_report(session, brand, photo=build_photo())

    expected = {"kind": "repeatedPhoto", "reportCount": 2, "earliestAlertId": str(others[0].id)}
    assert list_checks(report) == [expected]


def test_other_brands_reports_are_never_mentioned(session, brand, other_brand, list_checks):
    create_report(session, other_brand, photo=build_photo())

    assert list_checks(create_report(session, brand, photo=build_photo())) == []


def test_nearby_reports_are_within_5_km_and_30_days_and_not_dismissed(session, brand, list_checks):
    nearest = create_report(session, brand, north_km=-1, days_ago=29)
    create_report(session, brand, north_km=4.9)
    create_report(session, brand, north_km=5.1)
    create_report(session, brand, lng=77.7)
    create_report(session, brand, days_ago=30)
    create_report(session, brand, status=AlertStatus.DISMISSED)

    assert list_checks(create_report(session, brand)) == [
        {
            "kind": "nearbyReports",
            "reportCount": 2,
            "firstDay": build_period()["from"],
            "lastDay": build_period()["to"],
            "nearestAlertId": str(nearest.id),
            "isHotspot": True,
        }
    ]


def test_nearby_reports_of_one_person_are_no_hotspot(session, brand, list_checks):
    reports = create_reports(session, brand, consumer_external_id="app-1")

    [check] = list_checks(reports[0])

    assert (check["reportCount"], check["isHotspot"]) == (2, False)


def test_old_report_is_compared_with_the_days_around_it(session, brand, list_checks):
    reports = create_reports(session, brand, ages=[100, 110, 90, 0])

    assert list_checks(reports[0])[0]["reportCount"] == 2


def test_checks_change_no_status(session, brand, list_checks, admin_client):
    create_product_file(session, brand, [build_sale(batch="B1")])
    report = create_report(session, brand, product_sku="HO-999", batch="B9")

    assert len(list_checks(report)) == 2

    alert = admin_client.get(f"/alerts/{report.id}").json()
    assert (alert["status"], alert["history"]) == ("new", [])
