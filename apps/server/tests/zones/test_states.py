from collections import Counter

import pytest

from parakh.zones.models import Zone
from parakh.zones.states import STATES, find_state, normalize_name

STATE_NAMES_BY_ZONE = {
    Zone.NORTH: "Delhi, Punjab, Haryana, Himachal Pradesh, Jammu and Kashmir, Ladakh, Chandigarh, "
    "Uttarakhand, Uttar Pradesh, Rajasthan",
    Zone.SOUTH: "Karnataka, Kerala, Tamil Nadu, Andhra Pradesh, Telangana, Puducherry, "
    "Lakshadweep, Andaman and Nicobar Islands",
    Zone.EAST: "West Bengal, Odisha, Bihar, Jharkhand",
    Zone.WEST: "Maharashtra, Gujarat, Goa, Dadra and Nagar Haveli and Daman and Diu",
    Zone.CENTRAL: "Madhya Pradesh, Chhattisgarh",
    Zone.NORTH_EAST: "Arunachal Pradesh, Assam, Manipur, Meghalaya, Mizoram, Nagaland, Sikkim, "
    "Tripura",
}


@pytest.mark.parametrize("zone", Zone)
def test_zone_holds_exactly_its_states(zone):
    state_names = {state.name for state in STATES if state.zone is zone}

    assert state_names == set(STATE_NAMES_BY_ZONE[zone].split(", "))


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("  tamil   NADU ", "Tamil Nadu"),
        ("Tamilnadu", "Tamil Nadu"),
        ("Jammu & Kashmir", "Jammu and Kashmir"),
        ("J&K", "Jammu and Kashmir"),
        ("Andaman & Nicobar", "Andaman and Nicobar Islands"),
        ("Orissa", "Odisha"),
        ("Pondicherry", "Puducherry"),
        ("Uttaranchal", "Uttarakhand"),
        ("N.C.T. of Delhi", "Delhi"),
        ("U.P.", "Uttar Pradesh"),
        ("ka", "Karnataka"),
    ],
)
def test_variant_spelling_finds_canonical_state(text, expected_name):
    assert find_state(text).name == expected_name


@pytest.mark.parametrize("text", [None, "", " - ", "Sindh", "North"])
def test_unrecognised_text_finds_no_state(text):
    assert find_state(text) is None


def test_no_name_or_alias_is_ambiguous():
    counts = Counter(
        normalize_name(name) for state in STATES for name in (state.name, *state.aliases)
    )

    assert [name for name, count in counts.items() if count > 1] == []
