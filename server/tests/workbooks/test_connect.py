import pytest

from tests.support.api_user import get_error


@pytest.mark.parametrize(
    "link",
    [
        " {id} ",
        "https://docs.google.com/spreadsheets/d/{id}/edit?usp=sharing",
        "docs.google.com/spreadsheets/d/{id}/edit#gid=0",
        "https://docs.google.com/spreadsheets/u/1/d/{id}",
        "https://docs.google.com/a/acme.example/spreadsheets/d/{id}/edit?ouid=1",
        "https://drive.google.com/open?id={id}",
        "https://drive.google.com/file/d/{id}/view?usp=drivesdk",
        "Join us: https://leave.acme.example/join/{id}",
    ],
)
def test_connect_accepts_link(company, link):
    assert company.maya.connect_workbook(link.format(id=company.id)).json()["id"] == company.id


@pytest.mark.parametrize(
    "link",
    ["", "our leave sheet", f"https://docs.google.com/spreadsheets/d/e/2PACX-{'a' * 40}/pubhtml"],
)
def test_connect_rejects_text_without_an_id(company, link):
    assert get_error(company.maya.connect_workbook(link)) == (422, "invalid_url")


def test_unknown_id_is_unavailable(company):
    assert get_error(company.maya.connect_workbook("a" * 44)) == (404, "workbook_unavailable")


def test_unlisted_user_is_refused(company):
    company.spreadsheet.roles["guest@acme.example"] = "writer"

    response = company.sign_in("guest").connect_workbook(company.id)

    assert get_error(response) == (403, "employee_not_found")


@pytest.mark.parametrize(
    ("name", "expected_role"), [("olivia", "owner"), ("priya", "approver"), ("maya", "employee")]
)
def test_role_follows_the_sheet(company, name, expected_role):
    assert company.sign_in(name).connect_workbook(company.id).json()["role"] == expected_role


def test_editor_of_protected_staff_tab_is_an_owner(company):
    [protected_range] = company.spreadsheet.find_sheet("Staff").protected_ranges
    protected_range["editors"]["users"].append("maya@acme.example")

    assert company.maya.connect_workbook(company.id).json()["role"] == "owner"


def test_removing_protection_makes_nobody_an_owner(company):
    company.spreadsheet.find_sheet("Staff").protected_ranges.clear()

    assert company.maya.connect_workbook(company.id).json()["role"] == "employee"
