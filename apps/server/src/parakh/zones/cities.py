"""Recognises the city that a report names."""

from functools import cache

from parakh.zones.geodata import load_towns
from parakh.zones.states import normalize_name

# The town list has one name for each city. Unrecognised, these would give way to the nearest town,
# which on the outskirts is a village.
CITY_ALIASES = {
    "Allahabad": "Prayagraj",
    "Banaras": "Varanasi",
    "Bangalore": "Bengaluru",
    "Baroda": "Vadodara",
    "Belgaum": "Belagavi",
    "Bombay": "Mumbai",
    "Calcutta": "Kolkata",
    "Calicut": "Kozhikode",
    "Cochin": "Kochi",
    "Gurgaon": "Gurugram",
    "Hubli": "Hubballi",
    "Madras": "Chennai",
    "Mangalore": "Mangaluru",
    "Mysore": "Mysuru",
    "Panaji": "Panjim",
    "Pondicherry": "Puducherry",
    "Trichy": "Tiruchirappalli",
    "Trivandrum": "Thiruvananthapuram",
    "Vizag": "Visakhapatnam",
}


def find_city_name(text: str | None) -> str | None:
    """Return the listed spelling of the Indian town that `text` names."""
    return _load_city_names().get(normalize_name(text)) if text else None


@cache
def _load_city_names() -> dict[str, str]:
    names = {town.name: town.name for town in load_towns().towns if town.state} | CITY_ALIASES
    return {normalize_name(name): listed_name for name, listed_name in names.items()}
