import pytest

from tests.support.api_user import get_error
from tests.support.rows import build_request, build_row


def insert_title_rows(rows):
    return [["Acme leave"], *[[]] * 9, *rows]


def insert_blank_rows(rows):
    return [rows[0], [], [" ", ""], *rows[1:]]


def insert_extra_column(rows):
    return [["Comment", *row] for row in rows]


def insert_blank_column(rows):
    return [[row[0], "", *row[1:]] for row in rows]


def reverse_columns(rows):
    return [row[::-1] for row in rows]


def respell_headers(rows):
    return [[f" {header.upper().replace(' ', '_')} " for header in rows[0]], *rows[1:]]


def rearrange_tabs(company, rearrange):
    for title in ("Staff", "Requests", "Holidays", "Settings"):
        company.replace_tabs({title: rearrange(company.get_rows(title))})


REARRANGEMENTS = [
    insert_title_rows,
    insert_blank_rows,
    insert_extra_column,
    insert_blank_column,
    reverse_columns,
    respell_headers,
]


@pytest.mark.parametrize("rearrange", REARRANGEMENTS)
def test_rearranged_sheet_reads_like_a_clean_one(company, rearrange):
    company.add_request(status="Approved")
    expected_snapshot = company.owner.get_snapshot()

    rearrange_tabs(company, rearrange)

    assert company.owner.get_snapshot() == expected_snapshot


@pytest.mark.parametrize("rearrange", REARRANGEMENTS)
def test_rearranged_sheet_accepts_writes(company, rearrange):
    rearrange_tabs(company, rearrange)

    company.maya.cancel_request(company.maya.submit_request(note="Trip").json())

    [request] = company.maya.list_requests()
    assert (request["note"], request["status"]) == ("Trip", "Cancelled")


def test_tab_titles_ignore_case_and_spaces(company):
    company.spreadsheet.find_sheet("Requests").title = " REQUESTS "

    assert company.maya.submit_request().status_code == 201


def test_work_week_column_is_optional(company):
    company.replace_tabs({"Staff": [row[:10] for row in company.get_rows("Staff")]})

    assert company.maya.submit_request().json()["days"] == 5


def test_missing_tab_is_named(company):
    company.spreadsheet.find_sheet("Holidays").title = "Days off"

    response = company.maya.refresh_snapshot()

    assert get_error(response) == (422, "layout")
    assert response.json()["details"] == {"reason": "missing_tab", "tab": "Holidays"}


def test_emptied_tab_names_its_first_column(company):
    company.replace_tabs({"Holidays": []})

    details = company.maya.refresh_snapshot().json()["details"]

    assert details == {"reason": "missing_column", "tab": "Holidays", "column": "date"}


@pytest.mark.parametrize(
    ("header", "expected_reason"),
    [({"status": "State"}, "missing_column"), ({"source": "Status"}, "duplicate_column")],
)
def test_header_problem_names_the_column(company, header, expected_reason):
    company.edit_row("Requests", 1, **header)

    details = company.maya.refresh_snapshot().json()["details"]

    assert details == {"reason": expected_reason, "tab": "Requests", "column": "status"}


@pytest.mark.parametrize(
    ("values", "expected_cell"),
    [
        ({"workWeek": "weekdays"}, "A2"),
        ({"workWeek": "Mon-Wed-Fri"}, "A2"),
        ({"yearStart": "01/04/2027"}, "B2"),
    ],
)
def test_unreadable_setting_names_the_cell(company, values, expected_cell):
    company.edit_row("Settings", 2, **values)

    response = company.maya.refresh_snapshot()

    assert get_error(response) == (422, "layout")
    assert response.json()["details"]["cell"] == expected_cell


@pytest.mark.parametrize(
    ("text", "expected_work_week"),
    [
        ("Sun-Thu", "Sun-Thu"),
        ("Sat-Wed", "Sat-Wed"),
        ("Mon,Tue,Thu", "Mon,Tue,Thu"),
        ("monday – friday", "Mon-Fri"),
        ("Mon to Wed and Fri", "Mon,Tue,Wed,Fri"),
    ],
)
def test_work_week_is_read_as_typed(company, text, expected_work_week):
    company.edit_row("Settings", 2, workWeek=text)

    assert company.maya.get_snapshot()["settings"]["workWeek"] == expected_work_week


@pytest.mark.parametrize(("tab", "limit"), [("Staff", 5_000), ("Requests", 50_000)])
def test_tab_past_its_row_limit_is_refused(company, tab, limit):
    company.get_rows(tab).extend([["x"]] * (limit + 1))

    response = company.maya.refresh_snapshot()

    assert get_error(response) == (422, "row_limit_exceeded")
    assert response.json()["details"] == {"tab": tab, "limit": limit}


def test_append_never_takes_a_tab_past_its_row_limit(company):
    row = build_row("Requests", build_request(employeeId="ben", status="Cancelled"))
    company.get_rows("Requests").extend([row] * 50_000)

    assert get_error(company.maya.submit_request()) == (422, "row_limit_exceeded")
    assert len(company.get_rows("Requests")) == 50_001
