"""Work weeks, as sets of `date.weekday()` values and as the text that people type."""

import re

WorkWeek = frozenset[int]

DAY_NAMES = ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")
DAY_CODES = "ABCDEFG"

# Applied in order to lower-case text, these reduce "Monday to Wed, Fri" to "A-CE".
# The Summary formulas are generated from the same table, so both accept the same text.
WORK_WEEK_SUBSTITUTIONS = {
    "monday": "A",
    "mon": "A",
    "tuesday": "B",
    "tues": "B",
    "tue": "B",
    "wednesday": "C",
    "wed": "C",
    "thursday": "D",
    "thurs": "D",
    "thur": "D",
    "thu": "D",
    "friday": "E",
    "fri": "E",
    "saturday": "F",
    "sat": "F",
    "sunday": "G",
    "sun": "G",
    "to": "-",
    "\N{EN DASH}": "-",
    "\N{EM DASH}": "-",
    "and": "",
    ",": "",
    ";": "",
    "/": "",
    " ": "",
}


def parse_work_week(text: str) -> WorkWeek | None:
    """Read days and ranges such as `Sun-Thu` or `Mon,Tue,Thu`; return None for other text."""
    codes = " ".join(text.lower().split())
    for word, code in WORK_WEEK_SUBSTITUTIONS.items():
        codes = codes.replace(word, code)
    if not re.fullmatch(r"[A-G](-?[A-G])*", codes) or re.search(r"-.-", codes):
        return None
    weekdays: set[int] = set()
    for first_code, last_code in re.findall(r"([A-G])(?:-([A-G]))?", codes):
        first_day = DAY_CODES.index(first_code)
        day_count = (DAY_CODES.index(last_code or first_code) - first_day) % 7 + 1
        weekdays.update((first_day + offset) % 7 for offset in range(day_count))
    return frozenset(weekdays)


def format_work_week(work_week: WorkWeek) -> str:
    """Return the canonical text: one range (`Mon-Fri`) or a list (`Mon,Tue,Thu`)."""
    first_days = [day for day in work_week if (day - 1) % 7 not in work_week]
    if len(first_days) == 1 and len(work_week) > 1:
        last_day = (first_days[0] + len(work_week) - 1) % 7
        return f"{DAY_NAMES[first_days[0]]}-{DAY_NAMES[last_day]}"
    return ",".join(DAY_NAMES[day] for day in sorted(work_week))
