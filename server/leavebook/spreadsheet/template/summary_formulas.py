"""The formulas of the Summary tab. Each is in row 2 and spills down its column.

Columns A to H are visible; the labelled helper columns from I on are hidden. Other tabs are
referenced by whole columns, which survive the insertion or deletion of any row.
"""

from leavebook.spreadsheet.table import MAX_TITLE_ROW_COUNT
from leavebook.spreadsheet.template.expressions import (
    INVALID_DATE,
    INVALID_MASK,
    build_date_serial,
    build_employee_key,
    build_let,
    build_map,
    build_normalized_text,
    build_weekend_mask,
)


def _select_spilled(column: str) -> str:
    return f'FILTER({column}2:{column},{column}2:{column}<>"")'


TODAY = "I2"
YEAR_START_SETTING = "J2"
FIRST_DAY = "K2"
LAST_DAY = "L2"
DEFAULT_MASK = "M2"
STAFF_HEADER_ROW = "N2"
HOLIDAY_DATES = _select_spilled("O")
STAFF_KEYS = _select_spilled("P")
REQUEST_KEYS = _select_spilled("R")
START_DATES = _select_spilled("S")
END_DATES = _select_spilled("T")
TOTAL_KEYS = _select_spilled("U")
NOT_COUNTED = '"not counted"'


def _select_staff(column: str) -> str:
    is_employee = f'(ROW(Staff!A:A)>{STAFF_HEADER_ROW})*(IFERROR(TRIM(Staff!A:A),"")<>"")'
    return f"FILTER(Staff!{column}:{column},{is_employee})"


def _select_requests(column: str) -> str:
    # The header row passes the filter, so the result is never empty.
    return f'FILTER(Requests!{column}:{column},IFERROR(Requests!B:B<>"",FALSE))'


def _build_result(values: str) -> str:
    """Show `values`, a message when Settings is unreadable, or nothing when Staff is empty."""
    has_invalid_settings = f"OR({YEAR_START_SETTING}={INVALID_DATE},{DEFAULT_MASK}={INVALID_MASK})"
    return f'IF(A2="","",IF({has_invalid_settings},"Check Settings",{values}))'


def _build_total(name: str) -> str:
    # SUMIF is not applied per element under ARRAYFORMULA, hence MAP.
    return _build_result(build_map(f'SUMIF(U:U,"{name}:"&staffKey,V:V)', staffKey=STAFF_KEYS))


def _build_remaining() -> str:
    allowance, taken, scheduled, carry_over = map(_select_spilled, "BCDG")
    return _build_result(
        build_map(
            "allowance+carryOver-taken-scheduled",
            allowance=allowance,
            carryOver=carry_over,
            taken=taken,
            scheduled=scheduled,
        )
    )


def _build_anniversary(year: str) -> str:
    return f"DATE({year},MONTH({YEAR_START_SETTING}),DAY({YEAR_START_SETTING}))"


def _build_first_day() -> str:
    this_year = f"YEAR({TODAY})"
    return _build_anniversary(f"{this_year}-IF({TODAY}<{_build_anniversary(this_year)},1,0)")


def _build_staff_header_row() -> str:
    first_cells = build_map(
        build_normalized_text("INDEX(Staff!A:A,rowNumber)"),
        rowNumber=f"SEQUENCE({MAX_TITLE_ROW_COUNT + 1})",
    )
    return f'MATCH("employee*id",{first_cells},0)'


def _build_staff_masks() -> str:
    mask = build_let(
        f"IF(ownMask={INVALID_MASK},{DEFAULT_MASK},ownMask)",
        ownMask=f'IF(workWeek="",{DEFAULT_MASK},{build_weekend_mask("workWeek")})',
    )
    own_masks = build_map(f"IFERROR({mask},{DEFAULT_MASK})", workWeek=_select_staff("K"))
    default_masks = build_map(DEFAULT_MASK, staffKey=STAFF_KEYS)
    # The Work week column is optional: deleting it turns its reference into an error.
    return f'IF(ISNUMBER(MATCH("*work*week*",Staff!K:K,0)),{own_masks},{default_masks})'


def _build_total_keys() -> str:
    is_counted = (
        f'AND({build_normalized_text("leaveType")}="annual",startDate<>{INVALID_DATE},'
        f"startDate<=endDate,startDate<={LAST_DAY},endDate>={FIRST_DAY})"
    )
    total_key = build_let(
        f'IF(statusText="approved",IF(endDate<{TODAY},"taken:","scheduled:")&requestKey,'
        f'IF(OR(statusText="pending",statusText=""),"pending:"&requestKey,{NOT_COUNTED}))',
        statusText=build_normalized_text("status"),
    )
    return build_map(
        f"IF({is_counted},{total_key},{NOT_COUNTED})",
        requestKey=REQUEST_KEYS,
        startDate=START_DATES,
        endDate=END_DATES,
        leaveType=_select_requests("F"),
        status=_select_requests("H"),
    )


def _build_charged_days() -> str:
    def count_working_days(last_date: str) -> str:
        return f"NETWORKDAYS.INTL(startDate,{last_date},weekendMask,holidayDates)"

    def count_days_until(last_date: str) -> str:
        partial_count = f"MIN(dayCount,{count_working_days(last_date)})"
        return f"IF(endDate<={last_date},dayCount,IF(startDate>{last_date},0,{partial_count}))"

    has_entered_days = "IF(ISNUMBER(enteredDays),enteredDays>=0,FALSE)"
    charged_days = build_let(
        f"{count_days_until(LAST_DAY)}-{count_days_until(f'{FIRST_DAY}-1')}",
        weekendMask="INDEX(Q:Q,MATCH(requestKey,P:P,0))",
        dayCount=f"IF({has_entered_days},enteredDays,{count_working_days('endDate')})",
    )
    rows = build_map(
        f"IF(totalKey={NOT_COUNTED},0,IFERROR({charged_days},0))",
        totalKey=TOTAL_KEYS,
        requestKey=REQUEST_KEYS,
        startDate=START_DATES,
        endDate=END_DATES,
        enteredDays=_select_requests("E"),
    )
    return build_let(rows, holidayDates=HOLIDAY_DATES)


def _build_staff_text(column: str) -> str:
    return f'IFERROR({build_map("TRIM(cellValue)", cellValue=_select_staff(column))},"")'


def _build_staff_number(column: str, condition: str = "TRUE") -> str:
    number = f"IF(AND(ISNUMBER(cellValue),{condition}),cellValue,0)"
    return _build_result(build_map(number, cellValue=_select_staff(column)))


def _build_dates(values: str) -> str:
    return build_map(build_date_serial("cellValue"), cellValue=values)


def _build_keys(values: str) -> str:
    return build_map(build_employee_key("cellValue"), cellValue=values)


VISIBLE_FORMULAS = {
    "A": _build_staff_text("A"),
    "B": _build_staff_number("H"),
    "C": _build_total("taken"),
    "D": _build_total("scheduled"),
    "E": _build_total("pending"),
    "F": _build_remaining(),
    "G": _build_staff_number("I", condition=f"{FIRST_DAY}={YEAR_START_SETTING}"),
    "H": _build_staff_text("B"),
}
# Each value is the label in row 1 and the formula in row 2.
HELPER_FORMULAS = {
    "I": ("Today", "TODAY()"),
    "J": ("Year start in Settings", build_date_serial("Settings!B2")),
    "K": ("First day of this leave year", _build_first_day()),
    "L": ("Last day of this leave year", _build_anniversary(f"YEAR({FIRST_DAY})+1") + "-1"),
    "M": ("Weekend mask in Settings", build_weekend_mask("Settings!A2")),
    "N": ("Staff: header row", _build_staff_header_row()),
    "O": ("Holidays: date", f"UNIQUE({_build_dates('Holidays!A:A')})"),
    "P": ("Staff: key", _build_keys(_select_staff("A"))),
    "Q": ("Staff: weekend mask", _build_staff_masks()),
    "R": ("Requests: employee key", _build_keys(_select_requests("B"))),
    "S": ("Requests: start date", _build_dates(_select_requests("C"))),
    "T": ("Requests: end date", _build_dates(_select_requests("D"))),
    "U": ("Requests: counts towards", _build_total_keys()),
    "V": ("Requests: days in this leave year", _build_charged_days()),
}
