"""How each column of the template looks: header, width, help note, format and validation."""

from dataclasses import dataclass
from typing import Any

from leavebook.domain.entities import MAX_ALLOWANCE_DAYS, LeaveType
from leavebook.spreadsheet.edits import DATE_FORMAT, DATE_TIME_FORMAT, TEXT_FORMAT
from leavebook.spreadsheet.layout import HOLIDAYS, REQUESTS, SETTINGS, STAFF

SUMMARY_TITLE = "Summary"


@dataclass(frozen=True)
class Column:
    header: str
    width_pixels: int
    help_note: str
    number_format: dict[str, str] | None = None
    validation: dict[str, Any] | None = None


def build_condition(condition_type: str, *values: str) -> dict[str, Any]:
    """Return a `BooleanCondition` of the Sheets API."""
    return {"type": condition_type, "values": [{"userEnteredValue": value} for value in values]}


IS_DATE = build_condition("DATE_IS_VALID")
IS_EMPLOYEE_ID = build_condition("ONE_OF_RANGE", "=Staff!$A$2:$A")
IS_TYPE = build_condition("ONE_OF_LIST", *LeaveType)
IS_STATUS = build_condition("ONE_OF_LIST", "Pending", "Approved", "Rejected", "Cancelled")
IS_ALLOWANCE = build_condition("NUMBER_BETWEEN", "0", str(MAX_ALLOWANCE_DAYS))
IS_DAY_COUNT = build_condition("NUMBER_GREATER_THAN_EQ", "0")

STAFF_COLUMNS = (
    Column("Employee ID", 150, "Short and unique, such as maya.lindqvist.", TEXT_FORMAT),
    Column("Full name", 190, "The name that colleagues see in the app.", TEXT_FORMAT),
    Column("Email", 250, "The Google account that this person signs in with.", TEXT_FORMAT),
    Column("Mobile", 150, "Colleagues can call or text it from the app.", TEXT_FORMAT),
    Column("Position", 180, "Shown and searched in the directory.", TEXT_FORMAT),
    Column("Department", 140, "Groups people in the calendar.", TEXT_FORMAT),
    Column("Approver ID", 150, "Who decides their requests.", TEXT_FORMAT, IS_EMPLOYEE_ID),
    Column("Annual allowance", 140, "Days a year. Halves are fine.", validation=IS_ALLOWANCE),
    Column("Carry over", 100, "Extra days for the year that starts on Year start in Settings."),
    Column("Active", 80, "Type FALSE or no when someone leaves. Blank means active."),
    Column("Work week", 140, "For part-time staff only, such as Mon,Tue,Thu.", TEXT_FORMAT),
)
REQUEST_COLUMNS = (
    Column("Request ID", 110, "The app fills this in. Leave it blank in your rows.", TEXT_FORMAT),
    Column("Employee ID", 160, "Who is asking, from the Staff tab.", TEXT_FORMAT, IS_EMPLOYEE_ID),
    Column("Start date", 110, "The first day off.", DATE_FORMAT, IS_DATE),
    Column("End date", 110, "The last day off.", DATE_FORMAT, IS_DATE),
    Column("Days", 70, "Blank counts the working days. 0.5 is a half day.", None, IS_DAY_COUNT),
    Column("Type", 100, "Only Annual leave comes off the allowance.", TEXT_FORMAT, IS_TYPE),
    Column("Note", 240, "Optional. Everyone with this spreadsheet can read it.", TEXT_FORMAT),
    Column("Status", 120, "To decide, choose Approved or Rejected.", TEXT_FORMAT, IS_STATUS),
    Column("Created at", 140, "The app fills this in.", DATE_TIME_FORMAT),
    Column("Decided at", 110, "Optional: the day of the decision.", DATE_FORMAT, IS_DATE),
    Column("Approver note", 240, "Optional. The employee sees it in the app.", TEXT_FORMAT),
    Column("Source", 80, "The app fills this in.", TEXT_FORMAT),
)
HOLIDAY_COLUMNS = (
    Column("Date", 120, "A day that nobody has to take off. One row a day.", DATE_FORMAT, IS_DATE),
    Column("Name", 280, "Shown in the app.", TEXT_FORMAT),
)
SETTINGS_COLUMNS = (
    Column("Work week", 160, "Such as Mon-Fri, Sun-Thu or Mon,Tue,Thu.", TEXT_FORMAT),
    Column("Year start", 130, "The first day of this leave year.", DATE_FORMAT, IS_DATE),
    Column("Template version", 150, "The app uses this. Please leave it as it is."),
)
SUMMARY_COLUMNS = (
    Column("Employee ID", 160, "This tab is calculated. Please don't type in it."),
    Column("Allowance", 110, "From the Staff tab."),
    Column("Taken", 110, "Approved Annual days in this leave year that are over."),
    Column("Scheduled", 110, "Approved Annual days in this leave year that are not over yet."),
    Column("Pending", 110, "Annual days in this leave year that wait for a decision."),
    Column("Remaining", 110, "Allowance plus carry over, less taken and scheduled."),
    Column("Carry over", 110, "Counts only in the year that starts on Year start in Settings."),
    Column("Full name", 200, "From the Staff tab."),
)

COLUMNS_BY_TAB = {
    STAFF.title: STAFF_COLUMNS,
    REQUESTS.title: REQUEST_COLUMNS,
    HOLIDAYS.title: HOLIDAY_COLUMNS,
    SETTINGS.title: SETTINGS_COLUMNS,
    SUMMARY_TITLE: SUMMARY_COLUMNS,
}
