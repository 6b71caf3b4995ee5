import re
from contextlib import suppress
from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from parakh.files.importer.errors import CellError
from parakh.files.importer.numbers import MAX_PRICE, MAX_UNITS, parse_price, parse_units

PRICES = st.decimals(min_value=0, max_value=MAX_PRICE, places=4)
UNITS = st.integers(min_value=0, max_value=MAX_UNITS)
CELL_VALUES = st.one_of(
    st.text(), st.text("0123456789,.-+eE₹ ()"), st.floats(), st.integers(), st.dates(), st.none()
)


def format_with_indian_grouping(number):
    whole, point, fraction = str(number).partition(".")
    return re.sub(r"(\d)(?=(\d\d)*\d{3}$)", r"\1,", whole) + point + fraction


GROUPINGS = st.sampled_from([str, "{:,}".format, format_with_indian_grouping])


@seed(1)
@given(PRICES, GROUPINGS, st.sampled_from(["{}", "₹{}", "Rs. {}/-", "INR {}", "{} rs", " {}\xa0"]))
def test_text_price_keeps_its_exact_value(price, group_digits, template):
    assert parse_price(template.format(group_digits(price))) == price


@seed(2)
@given(PRICES)
def test_numeric_price_loses_nothing_to_floating_point(price):
    assert parse_price(float(price)) == price


@seed(3)
@given(
    PRICES.filter(bool),
    st.sampled_from(["-{}", "{}-", "({})", "(-){}", "₹-{}", "-₹{}", "\u2212{}"]),
)
def test_negative_price_is_rejected_in_every_notation(price, template):
    with pytest.raises(CellError, match="negative"):
        parse_price(template.format(price))


@seed(4)
@given(UNITS, GROUPINGS, st.sampled_from(["{}", "{}.000", "{} Nos", "{} pcs.", "{} Btl"]))
def test_text_units_keep_their_value(units, group_digits, template):
    assert parse_units(template.format(group_digits(units))) == units


@seed(5)
@given(st.integers(0, 1_000_000), st.integers(1, 999))
def test_fractional_units_are_rejected(whole, thousandths):
    with pytest.raises(CellError, match="whole number"):
        parse_units(whole + thousandths / 1000)


@seed(6)
@given(CELL_VALUES, st.sampled_from([(parse_price, MAX_PRICE), (parse_units, MAX_UNITS)]))
def test_any_value_is_in_range_or_a_cell_error(value, parser_and_maximum):
    parse_value, maximum = parser_and_maximum
    with suppress(CellError):
        assert 0 <= parse_value(value) <= maximum


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        (0, "0"),
        (74.20999999999999, "74.21"),
        ("10.00005", "10.0001"),
        ("रु. १,२३४.५०", "1234.5"),
        ("௧௨௩", "123"),
        ("1 234.50", "1234.5"),
        ("1.2E+03", "1200"),
        ("₹.500/-", "500"),
        ("INR.500", "500"),
        ("रु\u0966 ५००", "500"),
        ("1,185.50/Nos", "1185.5"),
    ],
)
def test_price_spelling(value, expected):
    assert parse_price(value) == Decimal(expected)


@pytest.mark.parametrize(
    "value",
    [
        *("12,50", "1.234,50", "0,500", "$5", "5%", "2 lakh", "12rs50", "12 Rs.500", "900/Box"),
        *(True, date(2026, 4, 1)),
    ],
)
def test_price_that_would_need_a_guess_is_rejected(value):
    with pytest.raises(CellError, match="not an amount"):
        parse_price(value)


def test_units_from_a_formula_are_rounded_as_excel_displays_them():
    assert parse_units(23.999999999999996) == 24
