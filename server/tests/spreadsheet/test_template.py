import pytest

from dev.fake_google.discovery import validate_body
from dev.fake_google.errors import GoogleError
from tests.support.api_user import ApiUser


def list_edits(company, name):
    return [edit[name] for edit in company.spreadsheet.applied_edits if name in edit]


def test_template_has_five_tabs(company):
    titles = [sheet.title for sheet in company.spreadsheet.sheets]

    assert titles == ["Staff", "Requests", "Holidays", "Settings", "Summary"]


def test_creator_is_first_staff_row(company):
    assert company.get_rows("Staff")[1][:8] == [
        "olivia",
        "Olivia",
        "olivia@acme.example",
        "",
        "",
        "",
        "",
        20,
    ]


def test_leave_year_starts_on_first_of_january(company):
    assert company.owner.get_snapshot()["settings"]["yearStart"] == "2027-01-01"


def test_new_workbook_has_no_diagnostics(company):
    assert company.owner.list_diagnostics() == []


def test_everything_but_request_rows_is_protected(company):
    ranges = [edit["protectedRange"]["range"] for edit in list_edits(company, "addProtectedRange")]

    assert ranges == [
        {"sheetId": 0},
        {"sheetId": 1, "startRowIndex": 0, "endRowIndex": 1},
        {"sheetId": 2},
        {"sheetId": 3},
        {"sheetId": 4},
    ]


def test_requests_has_dropdowns_for_employee_type_and_status(company):
    column_indexes = [
        edit["range"]["startColumnIndex"]
        for edit in list_edits(company, "setDataValidation")
        if edit["range"]["sheetId"] == 1 and edit["rule"]["condition"]["type"].startswith("ONE_OF")
    ]

    assert column_indexes == [1, 5, 7]


@pytest.mark.parametrize(
    ("locale", "expected_locale"),
    [("es-ES", "es_ES"), ("de-LI", "de"), ("he-IL", "en_US"), ("?", "en_US")],
)
def test_spreadsheet_gets_the_nearest_supported_locale(api, google, locale, expected_locale):
    workbook = ApiUser(api, "olivia").create_workbook(locale=locale).json()

    assert google.spreadsheets[workbook["id"]].properties["locale"] == expected_locale


def test_fake_google_rejects_a_field_missing_from_the_discovery_document():
    with pytest.raises(GoogleError):
        validate_body("sheets", "Spreadsheet", {"properties": {"tittle": "Acme"}})
