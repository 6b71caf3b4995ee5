"""India's states and union territories, and the zone of each."""

import re
from dataclasses import dataclass
from functools import lru_cache

from parakh.zones.models import Zone


@dataclass(frozen=True, slots=True)
class State:
    name: str
    zone: Zone
    aliases: tuple[str, ...]
    """Current and former ISO 3166-2 and vehicle registration codes, and other names."""


STATES = (
    State("Andaman and Nicobar Islands", Zone.SOUTH, ("AN", "Andaman and Nicobar")),
    State("Andhra Pradesh", Zone.SOUTH, ("AP",)),
    State("Arunachal Pradesh", Zone.NORTH_EAST, ("AR",)),
    State("Assam", Zone.NORTH_EAST, ("AS",)),
    State("Bihar", Zone.EAST, ("BR",)),
    State("Chandigarh", Zone.NORTH, ("CH",)),
    State("Chhattisgarh", Zone.CENTRAL, ("CG", "CT", "Chattisgarh", "Chhatisgarh")),
    State(
        "Dadra and Nagar Haveli and Daman and Diu",
        Zone.WEST,
        ("DH", "DN", "DD", "Dadra and Nagar Haveli", "Daman and Diu"),
    ),
    State(
        "Delhi",
        Zone.NORTH,
        ("DL", "New Delhi", "NCT of Delhi", "Delhi NCT", "National Capital Territory of Delhi"),
    ),
    State("Goa", Zone.WEST, ("GA",)),
    State("Gujarat", Zone.WEST, ("GJ",)),
    State("Haryana", Zone.NORTH, ("HR",)),
    State("Himachal Pradesh", Zone.NORTH, ("HP",)),
    State("Jammu and Kashmir", Zone.NORTH, ("JK", "J and K")),
    State("Jharkhand", Zone.EAST, ("JH",)),
    State("Karnataka", Zone.SOUTH, ("KA",)),
    State("Kerala", Zone.SOUTH, ("KL", "Keralam")),
    State("Ladakh", Zone.NORTH, ("LA",)),
    State("Lakshadweep", Zone.SOUTH, ("LD",)),
    State("Madhya Pradesh", Zone.CENTRAL, ("MP",)),
    State("Maharashtra", Zone.WEST, ("MH",)),
    State("Manipur", Zone.NORTH_EAST, ("MN",)),
    State("Meghalaya", Zone.NORTH_EAST, ("ML",)),
    State("Mizoram", Zone.NORTH_EAST, ("MZ",)),
    State("Nagaland", Zone.NORTH_EAST, ("NL",)),
    State("Odisha", Zone.EAST, ("OD", "OR", "Orissa")),
    State("Puducherry", Zone.SOUTH, ("PY", "Pondicherry")),
    State("Punjab", Zone.NORTH, ("PB",)),
    State("Rajasthan", Zone.NORTH, ("RJ",)),
    State("Sikkim", Zone.NORTH_EAST, ("SK",)),
    State("Tamil Nadu", Zone.SOUTH, ("TN",)),
    State("Telangana", Zone.SOUTH, ("TS", "TG")),
    State("Tripura", Zone.NORTH_EAST, ("TR",)),
    State("Uttar Pradesh", Zone.NORTH, ("UP",)),
    State("Uttarakhand", Zone.NORTH, ("UK", "UT", "Uttaranchal")),
    State("West Bengal", Zone.EAST, ("WB",)),
)


def normalize_name(text: str) -> str:
    return re.sub(r"[\W_]", "", text.casefold().replace("&", "and"))


_STATES_BY_NAME = {
    normalize_name(name): state for state in STATES for name in (state.name, *state.aliases)
}


@lru_cache(maxsize=512)
def find_state(text: str | None) -> State | None:
    """Return the state that `text` names, ignoring case, spacing and punctuation."""
    return _STATES_BY_NAME.get(normalize_name(text)) if text else None
