"""Conversions between unformatted cell values and Python values."""

import re
from contextlib import suppress
from datetime import date, datetime, time, timedelta
from functools import lru_cache

CellValue = str | int | float | bool
Rows = list[list[CellValue]]
Columns = list[list[CellValue]]

SERIAL_EPOCH = datetime.fromisoformat("1899-12-30")
MIN_YEAR, MAX_YEAR = 2000, 2099
MIN_SERIAL = (date(MIN_YEAR, 1, 1) - SERIAL_EPOCH.date()).days
MAX_SERIAL = (date(MAX_YEAR, 12, 31) - SERIAL_EPOCH.date()).days
ONE_SECOND = timedelta(seconds=1)
SECONDS_PER_DAY = 86_400
MAX_DATE_TEXT_LENGTH = 40
MAX_NUMBER = 999_999

ERROR_PATTERN = re.compile(r"#(N/A|REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|ERROR!)( \(.*\))?", re.S)
NUMBER_PATTERN = re.compile(r"-?\d{1,6}([.,]\d{1,2})?")
EMAIL_PATTERN = re.compile(r"[\w'%+-]+(\.[\w'%+-]+)*@[\w-]+(\.[\w-]+)+", re.ASCII)
ISO_DATE_PATTERN = re.compile(r"\d{4}-\d\d-\d\d([T ]\d\d:\d\d.*)?", re.ASCII)
# A weekday name, an ordinal suffix or a time of day.
IGNORED_DATE_PARTS_PATTERN = re.compile(
    r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(?<=\d)(st|nd|rd|th)\b|[T ]\d{1,2}:\d\d.*", re.I
)
DATE_FORMATS = (
    *("%Y %m %d", "%d %m %Y", "%m %d %Y"),
    *("%y %m %d", "%d %m %y", "%m %d %y"),
    *("%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y", "%d %b %y"),
)


def get_cell(values: list[CellValue], index: int) -> CellValue:
    """Google omits the trailing empty cells of a row or column."""
    return values[index] if index < len(values) else ""


def parse_text(value: CellValue) -> str:
    """Return the trimmed text of a cell. The number 7 gives "7", never "7.0"."""
    if isinstance(value, str):
        return value.strip()
    if isinstance(value, bool):
        return str(value).upper()
    return str(value).removesuffix(".0")


@lru_cache(maxsize=16_384, typed=True)
def normalize_key(value: CellValue) -> str:
    """Return the form in which IDs and known values are compared."""
    return " ".join(parse_text(value).lower().split())


def is_blank(value: CellValue) -> bool:
    return isinstance(value, str) and not value.strip()


def is_error(value: CellValue) -> bool:
    return isinstance(value, str) and ERROR_PATTERN.fullmatch(value) is not None


def is_email(text: str) -> bool:
    return EMAIL_PATTERN.fullmatch(text) is not None


def is_iso_date(text: str) -> bool:
    return ISO_DATE_PATTERN.fullmatch(text.strip()) is not None


def parse_number(value: CellValue) -> float | None:
    """Read a number cell, or text with one numeric reading (`22,5`, but not `1,234`)."""
    if isinstance(value, str):
        text = value.strip()
        return float(text.replace(",", ".")) if NUMBER_PATTERN.fullmatch(text) else None
    return None if isinstance(value, bool) or abs(value) > MAX_NUMBER else value


@lru_cache(maxsize=16_384, typed=True)
def list_date_readings(value: CellValue) -> tuple[date, ...]:
    """Return every date from 2000 to 2099 that `value` can mean."""
    if not isinstance(value, str):
        is_in_range = MIN_SERIAL <= value < MAX_SERIAL + 1
        return (SERIAL_EPOCH.date() + timedelta(days=int(value)),) if is_in_range else ()
    if len(value.strip()) > MAX_DATE_TEXT_LENGTH:
        return ()
    text = " ".join(re.findall(r"\w+", IGNORED_DATE_PARTS_PATTERN.sub("", value.strip())))
    readings = set()
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            readings.add(datetime.strptime(text, date_format).date())  # noqa: DTZ007
    return tuple(day for day in readings if MIN_YEAR <= day.year <= MAX_YEAR)


@lru_cache(maxsize=16_384, typed=True)
def parse_date(value: CellValue) -> date | None:
    """Return the date of a cell that has exactly one reading."""
    readings = list_date_readings(value)
    return readings[0] if len(readings) == 1 else None


def parse_datetime(value: CellValue) -> datetime | None:
    """Return the naive time of a date cell. Text gives the start of its day."""
    if isinstance(value, str):
        day = parse_date(value)
        return datetime.combine(day, time.min) if day else None
    if MIN_SERIAL <= value < MAX_SERIAL + 1:
        return SERIAL_EPOCH + ONE_SECOND * round(value * SECONDS_PER_DAY)
    return None


def convert_to_serial(value: date) -> float:
    """Return the serial number of a date, or of a datetime's wall-clock time."""
    if isinstance(value, datetime):
        return (value.replace(tzinfo=None, microsecond=0) - SERIAL_EPOCH) / timedelta(days=1)
    return (value - SERIAL_EPOCH.date()).days
