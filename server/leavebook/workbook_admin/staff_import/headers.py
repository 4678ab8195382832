"""Recognizes the headers of common staff exports. A column that is not listed is never read."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from leavebook.spreadsheet.cells import CellValue, Rows, is_blank, is_error
from leavebook.spreadsheet.layout import normalize_name
from leavebook.spreadsheet.table import MAX_TITLE_ROW_COUNT

# In order of preference.
HEADERS_BY_FIELD = {
    "email": (
        *("work email", "business email", "company email", "email", "email address"),
        *("primary email", "mail", "email 1 value", "email 2 value", "email 3 value"),
        *("user principal name", "user name", "correo", "correo electrónico"),
    ),
    "fullName": ("full name", "display name", "employee name", "nombre completo", "họ và tên"),
    "firstName": ("first name", "given name", "forename", "name", "employee", "nombre", "họ tên"),
    "middleName": ("middle name",),
    "lastName": ("last name", "family name", "surname", "apellidos"),
    "mobile": (
        *("mobile", "mobile phone", "mobile number", "cell", "cell phone", "phone", "phone number"),
        *("phone 1 value", "phone 2 value", "telephone", "móvil", "teléfono", "số điện thoại"),
    ),
    "position": (
        *("position", "job title", "employee title", "organization title", "organization 1 title"),
        *("role", "title", "puesto", "cargo", "chức vụ"),
    ),
    "department": (
        *("department", "organization department", "organization 1 department", "team"),
        *("departamento", "phòng ban"),
    ),
    "manager": (
        *("manager email", "approver email", "manager", "manager name", "line manager"),
        *("approver", "approver id", "reports to", "supervisor", "superior", "responsable"),
        "quản lý",
    ),
    "annualAllowance": (
        *("annual allowance", "allowance", "leave allowance", "holiday allowance"),
        *("annual leave", "entitlement", "vacation days", "vacaciones", "ngày phép"),
    ),
    "carryOver": ("carry over", "carried over"),
    "workWeek": ("work week",),
    "status": ("active", "status"),
}
FIELDS_BY_HEADER = {
    normalize_name(header): field
    for field, headers in HEADERS_BY_FIELD.items()
    for header in headers
}
# Where its preferred column is blank, such a field takes the next. Others must not: beside
# "Job title", a "Title" column holds "Dr".
FIELDS_WITH_FALLBACK = frozenset({"email", "mobile", "manager"})
# Such as "[Required]" or "(days)".
HEADER_REMARK_PATTERN = re.compile(r"\[[^\[\]]*\]|\([^()]*\)")
PRIVATE_LABEL_PATTERN = re.compile(r"home|personal|private", re.IGNORECASE)


@dataclass(frozen=True)
class Header:
    row_number: int
    names: list[str]

    @cached_property
    def names_by_field(self) -> dict[str, list[str]]:
        names_by_field: dict[str, list[str]] = {}
        for name, field in FIELDS_BY_HEADER.items():
            if name in self.names:
                names_by_field.setdefault(field, []).append(name)
        return names_by_field

    def read_record(self, row: Sequence[CellValue]) -> dict[str, CellValue]:
        """Return the fields that `row` fills in."""
        values = dict(zip(self.names, row, strict=False))
        record: dict[str, CellValue] = {}
        for field, names in self.names_by_field.items():
            for name in names if field in FIELDS_WITH_FALLBACK else names[:1]:
                if name in values and not _is_ignored(name, values):
                    record.setdefault(field, values[name])
        return record


def find_header(rows: Rows) -> Header:
    """Return the row near the top that names the most fields."""
    candidates = [
        Header(row_number, [_normalize_header(str(value)) for value in row])
        for row_number, row in enumerate(rows[: MAX_TITLE_ROW_COUNT + 1], start=1)
    ]
    return max(candidates, key=lambda header: len(header.names_by_field), default=Header(1, []))


def _normalize_header(text: str) -> str:
    # "Email (personal)" keeps its remark, so that it matches no field.
    is_private = PRIVATE_LABEL_PATTERN.search(text)
    return normalize_name(text if is_private else HEADER_REMARK_PATTERN.sub("", text))


def _is_ignored(name: str, values: dict[str, CellValue]) -> bool:
    # Google Contacts pairs "E-mail 1 - Value" with "E-mail 1 - Label".
    label = values.get(name.removesuffix("value") + "label", "")
    is_private = PRIVATE_LABEL_PATTERN.search(str(label)) is not None
    return is_private or is_blank(values[name]) or is_error(values[name])
