from contextlib import suppress
from datetime import date, datetime, time

import pytest
from hypothesis import given, seed
from hypothesis import strategies as st
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH

from parakh.files.importer.dates import FIRST_YEAR, LAST_YEAR, parse_date
from parakh.files.importer.errors import CellError

DATES = st.dates(date(FIRST_YEAR, 1, 1), date(2089, 12, 31))
DATE_FORMATS = st.sampled_from(
    [
        *("%d/%m/%Y", "%d-%m-%y", "%d.%m.%Y", "%Y-%m-%d", "%Y/%m/%d", "%Y%m%d", "%d%b%Y"),
        *("%d-%b-%y", "%d %B %Y", "%B %d, %Y", "%A, %d %B %Y", "%a %b %d %Y"),
    ]
)
TIME_SUFFIXES = st.sampled_from(["", " 23:59", " 11:59:59 PM", "T00:00:00", ", 6.45 pm"])


@seed(1)
@given(DATES, DATE_FORMATS, TIME_SUFFIXES, st.sampled_from([str, str.upper, str.lower]))
def test_text_date_is_read_in_every_spelling(expected, date_format, time_suffix, change_case):
    text = change_case(expected.strftime(date_format) + time_suffix)

    assert parse_date(text, WINDOWS_EPOCH) == expected


@seed(2)
@given(DATES)
def test_month_first_text_date_is_read_when_asked(expected):
    assert parse_date(f"{expected:%m/%d/%Y}", WINDOWS_EPOCH, True) == expected


@seed(3)
@given(DATES, st.floats(0, 0.9999), st.sampled_from([WINDOWS_EPOCH, MAC_EPOCH]))
def test_serial_number_keeps_its_day_at_any_time_of_day(expected, day_fraction, epoch):
    serial = (expected - epoch.date()).days + day_fraction

    assert parse_date(serial, epoch) == expected


@seed(4)
@given(
    st.one_of(st.text(), st.text("0123456789/-.: TZ+"), st.floats(), st.integers(), st.datetimes())
)
def test_any_value_is_in_range_or_a_cell_error(value):
    with suppress(CellError):
        assert FIRST_YEAR <= parse_date(value, WINDOWS_EPOCH).year <= LAST_YEAR


@pytest.mark.parametrize(
    "value",
    [
        "5th April '26",
        "5 अप्रैल 2026",
        "०५/०४/२०२६",
        20260405,
        "5-Apr-26",
        "05/04/2026 18:30 hrs",
        "05.04.2026 14:30:00",
        "2026-04-05 00:10:00 +0530",
        datetime.fromisoformat("2026-04-05 23:59"),
    ],
)
def test_date_spelling(value):
    assert parse_date(value, WINDOWS_EPOCH) == date(2026, 4, 5)


def test_instant_with_an_offset_gives_the_date_in_india():
    assert parse_date("2026-03-31T20:00:00Z", WINDOWS_EPOCH) == date(2026, 4, 1)


@pytest.mark.parametrize(
    "value", ["31/06/2026", "29-02-2026", "Apr-26", "April 2026", "Apr2026", 2026, 0, time(9, 30)]
)
def test_impossible_or_incomplete_date_is_rejected(value):
    with pytest.raises(CellError):
        parse_date(value, WINDOWS_EPOCH)
