"""Evaluates the formulas that the template sends, with IronCalc."""

import random
from datetime import date, timedelta

import pytest

from dev.fake_google.edits import apply_edits
from dev.fake_google.formulas import evaluate_sheet
from dev.fake_google.state import Sheet, Spreadsheet
from leavebook.domain.balance import calculate_balance
from leavebook.domain.leave_year import get_leave_year
from leavebook.spreadsheet.cells import convert_to_serial
from leavebook.spreadsheet.template.builder import SHEET_IDS, build_template_edits
from tests.support.cases import build_case_tabs, list_cases
from tests.support.rows import build_request, build_staff, build_tabs, parse_tabs

TODAY = date(2027, 3, 9)
SUMMARY_FIELDS = ("allowance", "taken", "scheduled", "pending", "remaining", "carryOver")
WORK_WEEKS = ("Mon-Fri", "Sun-Thu", "Sat-Wed", "Mon,Tue,Thu", "monday – friday", "Mon to Wed, Fri")
EMPLOYEE_IDS = ("maya", "ben.carter", "m*", "may?", "a~b", 7, "007", "Linh Đặng", ">5")


def evaluate_summary(rows_by_tab, today=TODAY):
    """Return each employee's visible Summary values, by ID."""
    sheets = [Sheet(sheet_id, title) for title, sheet_id in SHEET_IDS.items()]
    spreadsheet = Spreadsheet("id", "o@acme.example", {}, sheets, roles={})
    edits = build_template_edits(owner_name="O", owner_email=spreadsheet.owner_email, today=today)
    apply_edits(spreadsheet, spreadsheet.owner_email, list(edits))
    for title, rows in rows_by_tab.items():
        spreadsheet.find_sheet(title).rows = rows
    _, *rows = evaluate_sheet(spreadsheet, spreadsheet.find_sheet("Summary"), today)
    return {row[0]: dict(zip(SUMMARY_FIELDS, row[1:7], strict=True)) for row in rows if row[0]}


def calculate_server_summary(organization, today):
    leave_year = get_leave_year(organization.settings.year_start, today)
    summary = {}
    for employee in organization.staff:
        values = vars(
            calculate_balance(organization.get_account(employee), leave_year, today)
        ).copy()
        summary[employee.employee_id] = {"carryOver": values.pop("carry_over"), **values}
    return summary


def generate_date_cell(generator, day):
    serial = convert_to_serial(day)
    return generator.choice([serial, serial, serial + 0.6, f" {day} ", f"{day}T09:30:00"])


def generate_spelling(generator, value):
    return generator.choice([value, value, str(value).upper(), f" {value}\N{NO-BREAK SPACE}"])


def generate_requests(generator, employee_id, today):
    end_date = today - timedelta(days=380)
    for _ in range(generator.randrange(12)):
        start_date = end_date + timedelta(days=generator.randint(1, 110))
        length = generator.randrange(30)
        end_date = start_date + timedelta(days=length)
        status = generator.choice(["Approved", "Approved", "Pending", "", "Rejected", "canceled"])
        yield {
            "employeeId": generate_spelling(generator, employee_id),
            "startDate": generate_date_cell(generator, start_date),
            "endDate": generate_date_cell(generator, end_date),
            "days": generator.choice(["", "", 0, 2.5 if length > 20 else ""]),
            "type": generate_spelling(generator, generator.choice(["Annual"] * 4 + ["Sick"])),
            "status": generate_spelling(generator, status),
        }


def generate_workbook(generator, today):
    employee_ids = generator.sample(EMPLOYEE_IDS, 4)
    holiday_dates = [today + timedelta(days=generator.randint(-380, 380)) for _ in range(20)]
    staff = [
        build_staff(
            employee_id,
            email="",
            annualAllowance=generator.randrange(70) / 2,
            carryOver=generator.choice(["", 0, 2.5, -1]),
            workWeek=generator.choice(("", "", "", *WORK_WEEKS)),
        )
        for employee_id in employee_ids
    ]
    return build_tabs(
        staff,
        requests=[row for key in employee_ids for row in generate_requests(generator, key, today)],
        holidays=[{"date": generate_date_cell(generator, day)} for day in holiday_dates],
        workWeek=generator.choice(WORK_WEEKS),
        yearStart=generate_date_cell(generator, today - timedelta(generator.randint(-30, 600))),
    )


@pytest.mark.parametrize("case", list_cases("balances"))
def test_summary_matches_case_file(case):
    summary = evaluate_summary(build_case_tabs(case), date.fromisoformat(case["today"]))

    assert summary == {"maya": {"allowance": case["allowance"], **case["expected"]}}


@pytest.mark.parametrize("seed", range(200))
def test_summary_equals_server_on_random_workbook(seed):
    generator = random.Random(seed)
    today = TODAY + timedelta(days=generator.randrange(730))
    rows_by_tab = generate_workbook(generator, today)
    workbook = parse_tabs(rows_by_tab)

    assert workbook.diagnostics == []
    assert evaluate_summary(rows_by_tab, today) == calculate_server_summary(
        workbook.organization, today
    )


def test_summary_skips_title_rows_above_staff_header():
    rows_by_tab = build_tabs([build_staff("maya")])
    rows_by_tab["Staff"][:0] = [["Our people"], []]

    assert list(evaluate_summary(rows_by_tab)) == ["maya"]


def test_summary_works_without_work_week_column():
    rows_by_tab = build_tabs([build_staff("maya")], [build_request()])
    rows_by_tab["Staff"] = [row[:-1] for row in rows_by_tab["Staff"]]

    assert evaluate_summary(rows_by_tab)["maya"]["pending"] == 5


def test_summary_counts_working_days_for_negative_days():
    rows_by_tab = build_tabs([build_staff("maya")], [build_request(days=-2)])

    assert evaluate_summary(rows_by_tab)["maya"]["pending"] == 5


@pytest.mark.parametrize(
    "settings",
    [{"workWeek": text} for text in ("weekdays", "", "Mon-", "Mon-Wed-Fri", "1-5")]
    + [{"yearStart": "soon"}],
)
def test_summary_shows_an_error_for_unreadable_settings(settings):
    summary = evaluate_summary(build_tabs([build_staff("maya")], **settings))

    assert summary["maya"]["remaining"] == "Check Settings"
