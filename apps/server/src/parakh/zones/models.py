"""The six zones of India."""

from enum import StrEnum

OUTSIDE_INDIA_LABEL = "Outside India"


class Zone(StrEnum):
    NORTH = "North"
    SOUTH = "South"
    EAST = "East"
    WEST = "West"
    CENTRAL = "Central"
    NORTH_EAST = "NorthEast"

    @property
    def label(self) -> str:
        """The zone's name in user-facing text."""
        return "North-East" if self is Zone.NORTH_EAST else self.value


def format_zone(zone: Zone | None) -> str:
    return zone.label if zone else OUTSIDE_INDIA_LABEL
