"""Spatial lookups in the bundled town list and state polygons, which load on first use."""

import csv
import json
import math
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

import numpy as np
import shapely
from shapely.geometry import shape

from parakh.zones.states import State, find_state

KILOMETRES_PER_DEGREE = 111.195

_DATA_DIRECTORY = files("parakh.zones") / "data"


@dataclass(frozen=True, slots=True)
class Town:
    name: str
    region: str
    """The first-level administrative division, in any country."""
    state: State | None
    """None for a town outside India."""
    lat: float
    lng: float


class TownIndex:
    def __init__(self, towns: list[Town]) -> None:
        self.towns = towns
        self._latitudes = np.array([town.lat for town in towns])
        self._longitudes = np.array([town.lng for town in towns])

    def find_nearest(self, *, lat: float, lng: float) -> tuple[Town, float]:
        """Return the nearest town and its equirectangular distance in kilometres."""
        east_offsets = (self._longitudes - lng) * math.cos(math.radians(lat))
        squared_distances = (self._latitudes - lat) ** 2 + east_offsets**2
        index = int(squared_distances.argmin())
        return self.towns[index], math.sqrt(squared_distances[index]) * KILOMETRES_PER_DEGREE


@cache
def load_towns() -> TownIndex:
    with (_DATA_DIRECTORY / "towns.csv").open(encoding="utf-8") as file:
        return TownIndex(
            [
                Town(
                    name=row["name"],
                    region=row["region"],
                    state=find_state(row["region"]) if row["country"] == "IN" else None,
                    lat=float(row["lat"]),
                    lng=float(row["lng"]),
                )
                for row in csv.DictReader(file)
            ]
        )


@cache
def load_state_towns(state: State) -> TownIndex:
    return TownIndex([town for town in load_towns().towns if town.state is state])


@cache
def _load_state_polygons() -> tuple[list[str], shapely.STRtree]:
    features = json.loads((_DATA_DIRECTORY / "states.geojson").read_bytes())["features"]
    state_names = [feature["properties"]["state"] for feature in features]
    return state_names, shapely.STRtree([shape(feature["geometry"]) for feature in features])


def find_containing_state(*, lat: float, lng: float) -> State | None:
    state_names, tree = _load_state_polygons()
    indexes = tree.query(shapely.Point(lng, lat), predicate="intersects")
    return find_state(state_names[indexes[0]]) if len(indexes) else None
