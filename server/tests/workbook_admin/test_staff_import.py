import io
import json
from pathlib import Path

import openpyxl
import pytest

from tests.support.api_user import get_error

FILES_DIRECTORY = Path(__file__).parent / "files"
EXPECTED_PEOPLE = json.loads((FILES_DIRECTORY / "expected.json").read_text(encoding="utf-8"))
CSV_TEXT = "Name,Email,Allowance\nZoë Müller,zoe@acme.example,25\n"


def import_file(company, content, **parameters):
    content = content.encode() if isinstance(content, str) else content
    return company.owner.post("/staff/import", files={"file": content}, params=parameters)


def list_new_values(company, column):
    return company.list_values("Staff", column)[4:]


def build_xlsx(*sheets):
    workbook = openpyxl.Workbook()
    for rows in sheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    content = io.BytesIO()
    workbook.save(content)
    return content.getvalue()


@pytest.mark.parametrize("path", sorted(FILES_DIRECTORY.glob("*.csv")), ids=lambda path: path.name)
def test_export_gives_the_expected_people(company, path):
    import_file(company, path.read_bytes())

    for column in ("fullName", "email", "mobile", "position", "department"):
        assert list_new_values(company, column) == [person[column] for person in EXPECTED_PEOPLE]


@pytest.mark.parametrize("name", ["google-workspace.csv", "excel-semicolon-windows-1252.csv"])
def test_managers_resolve_by_email_or_name(company, name):
    import_file(company, (FILES_DIRECTORY / name).read_bytes())

    assert list_new_values(company, "approverId") == ["", "renee", "renee"]


@pytest.mark.parametrize(
    "content",
    [
        CSV_TEXT.replace(",", "\t").encode("utf-16"),
        CSV_TEXT.replace(",", ";").replace("\n", "\r\n").encode("cp1252"),
        CSV_TEXT.replace(",", " | ").replace("\n", "\r"),
        f"sep=,\nOur people; 2027\n\n{CSV_TEXT}\n,,\n",
        "E-MAIL,first name,SURNAME,Allowance (days)\nZOE@ACME.EXAMPLE,Zoë,Müller,25.0",
        build_xlsx(
            [["Read me"]],
            [[], ["Name", "Email", "Allowance"], ["Zoë Müller", "zoe@acme.example", 25]],
        ),
    ],
    ids=["utf-16", "cp1252", "pipes", "title rows", "other headers", "xlsx"],
)
def test_file_variant_gives_the_same_row(company, content):
    import_file(company, content)

    assert company.get_rows("Staff")[5:] == [
        ["zoe", "Zoë Müller", "zoe@acme.example", "", "", "", "", 25, 0, True]
    ]


def test_private_columns_never_reach_the_sheet(company):
    headers = (
        "Email (personal),E-mail 1 - Label,E-mail 1 - Value,E-mail 2 - Value,Password,Birthday"
    )

    import_file(
        company,
        f"{headers}\nsecret@a.example,* Home,secret@b.example,zoe@acme.example,secret,secret",
    )

    assert list_new_values(company, "email") == ["zoe@acme.example"]
    assert "secret" not in str(company.get_rows("Staff"))


def test_honorific_does_not_fill_a_blank_job_title(company):
    import_file(company, "Title,Email,Job title\nDr,zoe@acme.example,")

    assert list_new_values(company, "position") == [""]


def test_preview_writes_nothing(company):
    response = import_file(company, CSV_TEXT, dryRun=True)

    assert len(response.json()["addedEmployees"]) == 1
    assert list_new_values(company, "email") == []


def test_repeated_import_writes_nothing(company):
    content = (FILES_DIRECTORY / "google-workspace.csv").read_bytes()
    import_file(company, content)
    company.spreadsheet.write_count = 0

    import_file(company, content)

    assert company.spreadsheet.write_count == 0


def test_blank_cell_erases_nothing(company):
    import_file(company, "Email,Name,Position,Manager,Allowance\nMAYA@acme.example,,Designer,,")

    assert company.get_rows("Staff")[3][:8] == [
        "maya",
        "Maya",
        "maya@acme.example",
        "",
        "Designer",
        "",
        "priya",
        20,
    ]


def test_new_person_gets_the_default_allowance(company):
    import_file(company, "Email\nzoe@acme.example", defaultAllowance=22.5)

    assert list_new_values(company, "annualAllowance") == [22.5]


def test_new_id_does_not_collide(company):
    import_file(company, "Email\nmaya@other.example\nmaya@third.example")

    assert list_new_values(company, "employeeId") == ["maya2", "maya3"]


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Tom,,20", "missing_email"),
        ("Tom,tom at acme,20", "invalid_email"),
        ("Zoe again,zoe@acme.example,20", "duplicate_email"),
        ("Tom,tom@acme.example,400", "invalid_allowance"),
        ("Tom,tom@acme.example,22,5", "too_many_cells"),
    ],
)
def test_skipped_row_names_the_cause(company, row, expected_code):
    [skipped_row] = import_file(company, CSV_TEXT + row).json()["skippedRows"]

    assert (skipped_row["rowNumber"], skipped_row["code"]) == (3, expected_code)


def test_suspended_account_is_skipped(company):
    response = import_file(company, "Email,Status [READ ONLY]\nzoe@acme.example,Suspended")

    assert response.json()["skippedRows"][0]["code"] == "inactive"


def test_ambiguous_manager_is_not_guessed(company):
    company.add_staff("priya2", fullName="Priya")

    response = import_file(company, "Name,Email,Manager\nZoe,zoe@acme.example,Priya")

    assert response.json()["unresolvedManagers"][0]["code"] == "ambiguous_manager"


@pytest.mark.parametrize(
    ("content", "expected_reason"),
    [
        ("Name,Phone\nZoe,123", "missing_email_column"),
        ("Name,Email\n", "empty"),
        ("Email,Email\na@acme.example,b@acme.example", "duplicate_column"),
        ('Name,Email\n"Zoe,zoe@acme.example\nTom,tom@acme.example', "unreadable"),
        (bytes(range(256)) * 4, "unreadable"),
        ("Email\n" + "a@acme.example\n" * 5_001, "too_many_people"),
    ],
    ids=["no email", "no rows", "column twice", "open quote", "binary", "5001 people"],
)
def test_unusable_file_names_the_cause(company, content, expected_reason):
    response = import_file(company, content)

    assert get_error(response) == (422, "invalid_file")
    assert response.json()["details"]["reason"] == expected_reason


@pytest.mark.parametrize("byte_count", [5 * 1024 * 1024 + 1, 6 * 1024 * 1024])
def test_file_over_five_megabytes_is_refused(company, byte_count):
    assert get_error(import_file(company, b"x" * byte_count)) == (413, "file_too_large")
