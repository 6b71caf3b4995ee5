"""What each part of the seed receives."""

from dataclasses import dataclass
from random import Random

from parakh.brands.models import Brand
from parakh.members.models import Member


@dataclass(frozen=True)
class Demo:
    brand: Brand
    admin: Member
    analyst: Member
    api_key: str
    random: Random
