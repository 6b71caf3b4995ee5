import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from parakh.zones.cities import CITY_ALIASES
from parakh.zones.geodata import find_containing_state, load_state_towns, load_towns
from parakh.zones.locations import Location, locate_point
from parakh.zones.models import Zone
from parakh.zones.states import STATES, find_state

BENGALURU = {"lat": 12.9716, "lng": 77.5946}
LAHORE = {"lat": 31.5497, "lng": 74.3436}


def test_coordinates_alone_give_city_state_and_zone():
    assert locate_point(**BENGALURU) == Location("Bengaluru", "Karnataka", Zone.SOUTH)


@pytest.mark.parametrize(
    ("lat", "lng", "expected_state"),
    [
        pytest.param(9.9312, 76.2673, "Kerala", id="Kochi"),
        pytest.param(15.4909, 73.8278, "Goa", id="Panaji"),
        pytest.param(18.9067, 72.8147, "Maharashtra", id="Colaba"),
        pytest.param(11.6234, 92.7265, "Andaman and Nicobar Islands", id="Port Blair"),
        pytest.param(10.5669, 72.642, "Lakshadweep", id="Kavaratti"),
        pytest.param(8.2833, 73.05, "Lakshadweep", id="Minicoy"),
        pytest.param(20.7144, 70.9874, "Dadra and Nagar Haveli and Daman and Diu", id="Diu"),
        pytest.param(34.0837, 74.7973, "Jammu and Kashmir", id="Srinagar"),
        pytest.param(34.1526, 77.5771, "Ladakh", id="Leh"),
        pytest.param(35.2, 79.3, "Ladakh", id="Aksai Chin"),
        pytest.param(27.5861, 91.8594, "Arunachal Pradesh", id="Tawang"),
        pytest.param(27.3314, 88.6138, "Sikkim", id="Gangtok"),
        pytest.param(31.634, 74.8723, "Punjab", id="Amritsar"),
        pytest.param(23.8315, 91.2868, "Tripura", id="Agartala"),
        pytest.param(27.3, 70.6, "Rajasthan", id="Thar Desert"),
    ],
)
def test_point_in_india_gets_its_state(lat, lng, expected_state):
    assert locate_point(lat=lat, lng=lng).state == expected_state


@pytest.mark.parametrize(
    ("lat", "lng"),
    [
        pytest.param(27.7172, 85.324, id="Kathmandu"),
        pytest.param(27.0104, 84.877, id="Birgunj"),
        pytest.param(23.8103, 90.4125, id="Dhaka"),
        pytest.param(9.6615, 80.0255, id="Jaffna"),
        pytest.param(25.2048, 55.2708, id="Dubai"),
    ],
)
def test_point_in_another_country_has_no_zone(lat, lng):
    assert locate_point(lat=lat, lng=lng).zone is None


def test_open_sea_has_no_location():
    assert locate_point(lat=15, lng=68) == Location(None, None, None)


def test_point_off_the_coast_takes_the_town_within_25_km():
    point = {"lat": 13.05, "lng": 80.42}

    assert find_containing_state(**point) is None
    assert locate_point(**point).state == "Tamil Nadu"


def test_indian_state_name_at_foreign_coordinates_has_no_zone():
    assert locate_point(**LAHORE, state="Punjab") == Location("Lahore", "Punjab", None)


def test_foreign_city_and_state_are_kept_as_given():
    location = locate_point(lat=25.2048, lng=55.2708, city="Deira", state="Dubai")

    assert location == Location("Deira", "Dubai", None)


def test_recognised_state_decides_the_zone_inside_india():
    location = locate_point(**BENGALURU, state="maharashtra")

    assert (location.state, location.zone) == ("Maharashtra", Zone.WEST)


def test_unrecognised_state_comes_from_the_coordinates():
    assert locate_point(**BENGALURU, state="Unknown").state == "Karnataka"


def test_recognised_city_is_kept_in_its_listed_spelling():
    assert locate_point(**BENGALURU, city=" YELAHANKA").city == "Yelahanka"


def test_unrecognised_city_comes_from_the_coordinates():
    assert locate_point(**BENGALURU, city="Bangalore Urban").city == "Bengaluru"


def test_former_city_name_is_recognised_on_the_outskirts():
    assert locate_point(lat=12.97, lng=77.75, city="Bangalore").city == "Bengaluru"


def test_every_city_alias_names_a_listed_town():
    assert set(CITY_ALIASES.values()) <= {town.name for town in load_towns().towns}


def test_foreign_city_at_indian_coordinates_comes_from_the_coordinates():
    assert locate_point(**BENGALURU, city="Lahore").city == "Bengaluru"


def test_foreign_region_name_is_omitted_inside_the_outline_of_india():
    assert locate_point(lat=35.92, lng=74.31) == Location("Gilgit", None, None)


def test_remote_point_takes_a_town_of_its_own_state():
    ladakh_town_names = {town.name for town in load_state_towns(find_state("Ladakh")).towns}

    assert locate_point(lat=36.3, lng=75.2).city in ladakh_town_names


def test_every_state_has_towns():
    assert [state.name for state in STATES if not load_state_towns(state).towns] == []


@settings(deadline=None)
@given(lat=st.floats(5, 38), lng=st.floats(66, 99))
def test_point_with_a_zone_has_a_city_and_a_state(lat, lng):
    location = locate_point(lat=lat, lng=lng)

    assert location.zone is None or (location.city and location.state)
