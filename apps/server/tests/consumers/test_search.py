import json
from base64 import urlsafe_b64encode
from unicodedata import normalize
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from parakh.consumers import search
from parakh.consumers.models import Consumer
from tests.consumers.pages import list_names
from tests.factories.consumers import create_consumer

SPECIAL_TEXT = st.text("ab%_\\'/:*&|!(क", min_size=1, max_size=6)


@pytest.fixture(params=[search.SCAN_ROW_COUNT, 2], ids=["default_scan", "short_scan"])
def scan_row_count(request, monkeypatch):
    """The short scan makes a few rows behave like a large table."""
    monkeypatch.setattr(search, "SCAN_ROW_COUNT", request.param)


def create_named_consumers(session, brand, names):
    for name in names:
        create_consumer(session, brand, name=name)


def test_list_is_paged_by_name_ignoring_case(session, brand, analyst_client):
    create_named_consumers(session, brand, ["Chitra", "bala", "Asha", "Asha", "Dev"])

    assert list_names(analyst_client, limit=2) == ["Asha", "Asha", "bala", "Chitra", "Dev"]


@pytest.mark.parametrize(
    "term",
    [
        "ramkumar iyer",
        "KUMAR",
        "  ramkumar   i ",
        "y",
        "rk88@",
        "RK88@example.com",
        "chenn",
        "3210",
        "98765 43210",
        "+91 98765-43210",
        "098765",
    ],
)
def test_search_matches_part_of_name_email_phone_or_city(session, brand, admin_client, term):
    create_consumer(session, brand, name="Asha Verma", phone="+919000000000", city="Pune")
    create_consumer(
        session,
        brand,
        name="Ramkumar Iyer",
        email="rk88@example.com",
        phone="+919876543210",
        city="Chennai",
    )

    assert list_names(admin_client, search=term) == ["Ramkumar Iyer"]


@pytest.mark.parametrize(
    ("term", "expected"),
    [("%", "100% Pure"), ("_", "snake_case"), ("'", "D'Souza"), ("नी", "सुनीता"), ("ÉM", "Émile")],
)
def test_search_matches_characters_literally(session, brand, admin_client, term, expected):
    create_named_consumers(session, brand, ["100% Pure", "snake_case", "D'Souza", "सुनीता", "Émile"])

    assert list_names(admin_client, search=term) == [expected]


def test_search_does_not_match_across_fields(session, brand, admin_client):
    create_consumer(session, brand, name="Asha", email="verma@example.com")

    assert list_names(admin_client, search="asha\nverma") == []


@pytest.mark.usefixtures("scan_row_count")
@pytest.mark.parametrize("limit", [1, 2, 3, 50])
def test_names_that_start_with_term_come_first(session, brand, admin_client, limit):
    expected = ["Ram", "Ramesh", "Abhiram", "Balram", "Sitaram", "Vikram"]
    create_named_consumers(session, brand, [*expected, "Asha", "Dev", "Rao", "Zoya"])

    assert list_names(admin_client, search="ram", limit=limit) == expected


def test_search_excludes_other_brands(session, other_brand, admin_client):
    create_named_consumers(session, other_brand, ["Ram", "Vikram"])

    assert list_names(admin_client, search="ram") == []


def test_search_follows_an_edit(session, brand, admin_client):
    consumer = create_consumer(session, brand, city="Pune")

    admin_client.patch(f"/consumers/{consumer.id}", json={"city": "Surat"})

    assert list_names(admin_client, search="pune") == []
    assert list_names(admin_client, search="surat") == [consumer.name]


@pytest.mark.usefixtures("scan_row_count")
@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(names=st.lists(SPECIAL_TEXT, min_size=1, max_size=8), data=st.data())
def test_search_finds_exactly_the_names_with_term(session, brand, admin_client, names, data):
    name = data.draw(st.sampled_from(names))
    term = name[data.draw(st.integers(0, len(name) - 1)) :][: data.draw(st.integers(1, 6))]
    session.execute(delete(Consumer))
    create_named_consumers(session, brand, names)

    found = list_names(admin_client, search=term, limit=2)

    assert sorted(found) == sorted(name for name in names if term in name)


@pytest.mark.parametrize("filters", [{"search": "a"}, {"upcomingOccasions": True}])
@pytest.mark.parametrize("position", [[10**30, "a"], [0, "a\x00"], ["a"]])
def test_altered_cursor_is_refused(admin_client, filters, position):
    cursor = urlsafe_b64encode(json.dumps([*position, str(uuid4())]).encode()).decode()

    response = admin_client.get("/consumers", params=filters | {"cursor": cursor})

    assert response.json()["code"] == "invalid_cursor"


@pytest.mark.parametrize(("stored_form", "typed_form"), [("NFC", "NFD"), ("NFD", "NFC")])
def test_search_matches_either_unicode_form(admin_client, stored_form, typed_form):
    admin_client.post("/consumers", json={"name": normalize(stored_form, "பொன்னி")})

    assert list_names(admin_client, search=normalize(typed_form, "பொன்")) == ["பொன்னி"]
