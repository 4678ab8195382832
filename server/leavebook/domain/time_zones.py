import re
from datetime import UTC, timedelta, timezone, tzinfo
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

OFFSET_PATTERN = re.compile(r"GMT([+-])([01]\d):([0-5]\d)")


def parse_time_zone(name: str) -> tzinfo:
    """Read a zone name or an offset such as `GMT-07:00`. Any other value means UTC."""
    if match := OFFSET_PATTERN.fullmatch(name):
        offset = timedelta(hours=int(match[2]), minutes=int(match[3]))
        return timezone(offset if match[1] == "+" else -offset, name)
    try:
        return ZoneInfo(name)
    except (ZoneInfoNotFoundError, ValueError, OSError):
        return UTC
