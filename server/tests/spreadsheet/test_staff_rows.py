import pytest

from tests.support.api_user import get_error

MAYA_ROW_NUMBER = 4


def get_maya(company):
    return next(
        person
        for person in company.maya.get_snapshot()["staff"]
        if person["email"] == "maya@acme.example"
    )


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"employeeId": 7.0, "mobile": 7700900123}, {"employeeId": "7", "mobile": "7700900123"}),
        (
            {"employeeId": "007", "mobile": "07700900123"},
            {"employeeId": "007", "mobile": "07700900123"},
        ),
        ({"email": " Maya@Acme.Example "}, {"email": "maya@acme.example"}),
        ({"approverId": " PRIYA "}, {"approverId": "priya"}),
        ({"annualAllowance": "22,5"}, {"annualAllowance": 22.5}),
        ({"workWeek": "mon, tue, thu"}, {"workWeek": "Mon,Tue,Thu"}),
    ],
)
def test_staff_value_is_read_as_meant(company, values, expected_fields):
    company.edit_row("Staff", MAYA_ROW_NUMBER, **values)

    assert get_maya(company).items() >= expected_fields.items()


@pytest.mark.parametrize("value", ["", True, "TRUE", "yes", 1])
def test_value_means_active(company, value):
    company.edit_row("Staff", MAYA_ROW_NUMBER, active=value)

    assert company.maya.list_diagnostics() == []


@pytest.mark.parametrize("value", [False, "FALSE", "no", 0])
def test_value_means_inactive(company, value):
    company.edit_row("Staff", MAYA_ROW_NUMBER, active=value)

    assert get_error(company.maya.refresh_snapshot()) == (403, "employee_not_found")


@pytest.mark.parametrize(
    ("values", "expected_diagnostic"),
    [
        ({"employeeId": ""}, ("missing_employee_id", "Staff!A4")),
        ({"employeeId": "Priya"}, ("duplicate_employee_id", "Staff!A4")),
        ({"email": "priya@acme.example"}, ("duplicate_email", "Staff!C4")),
        ({"email": "maya at acme"}, ("invalid_email", "Staff!C4")),
        ({"mobile": "#ERROR! (Formula parse error.)"}, ("error_cell", "Staff!D4")),
        ({"approverId": "nobody"}, ("unknown_approver", "Staff!G4")),
        ({"approverId": "maya"}, ("circular_approver", "Staff!G4")),
        ({"annualAllowance": 366}, ("allowance_out_of_range", "Staff!H4")),
        ({"annualAllowance": "22,5"}, ("number_as_text", "Staff!H4")),
        ({"carryOver": "1,234"}, ("invalid_number", "Staff!I4")),
        ({"active": "maybe"}, ("invalid_active", "Staff!J4")),
        ({"workWeek": "mornings"}, ("invalid_work_week", "Staff!K4")),
    ],
)
def test_staff_problem_is_reported(company, values, expected_diagnostic):
    company.edit_row("Staff", MAYA_ROW_NUMBER, **values)

    assert company.owner.list_diagnostics() == [expected_diagnostic]


def test_approver_who_left_is_reported(company):
    company.add_staff("tom", active=False)
    company.edit_row("Staff", MAYA_ROW_NUMBER, approverId="tom")

    assert company.owner.list_diagnostics() == [("inactive_approver", "Staff!G4")]


def test_only_members_of_an_approver_cycle_are_reported(company):
    company.edit_row("Staff", 3, approverId="maya")

    assert company.owner.list_diagnostics() == [
        ("circular_approver", "Staff!G3"),
        ("circular_approver", "Staff!G4"),
    ]


def test_first_active_duplicate_counts(company):
    company.edit_row("Staff", MAYA_ROW_NUMBER, active=False)
    company.add_staff("maya", annualAllowance=25)
    company.add_staff("maya", annualAllowance=30)

    assert get_maya(company)["annualAllowance"] == 25


def test_row_with_only_an_unticked_checkbox_is_blank(company):
    company.edit_row("Staff", 9, active=False)

    assert company.owner.list_diagnostics() == []
