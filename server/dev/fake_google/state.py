"""Everything that fake Google knows. It lives in memory and is gone after a restart."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from itertools import zip_longest
from typing import Annotated, Any, Literal

from fastapi import Depends, Request

from leavebook.web.schemas import Schema

Operation = Literal["read", "write", "mail", "share", "token"]
FaultMode = Literal[
    "error", "quota", "drop_after_commit", "delay", "delay_after_commit", "api_disabled"
]


class Fault(Schema):
    operation: Operation
    mode: FaultMode
    call_count: int = 1
    delay_seconds: float = 0
    # Calls that succeed before the fault starts.
    skip_count: int = 0


class Login(Schema):
    email: str
    name: str
    description: str = ""


class Formula(str):
    """A cell's formula, as opposed to text that starts with `=`."""


@dataclass
class Sheet:
    sheet_id: int
    title: str
    rows: list[list[Any]] = field(default_factory=list)
    protected_ranges: list[dict[str, Any]] = field(default_factory=list)

    def get_value(self, row_index: int, column_index: int) -> Any:
        row = self.rows[row_index] if row_index < len(self.rows) else []
        return row[column_index] if column_index < len(row) else ""

    def set_value(self, row_index: int, column_index: int, value: Any) -> None:
        self.rows.extend([] for _ in range(row_index + 1 - len(self.rows)))
        row = self.rows[row_index]
        row.extend([""] * (column_index + 1 - len(row)))
        row[column_index] = value


@dataclass
class Spreadsheet:
    id: str
    owner_email: str
    properties: dict[str, Any]
    sheets: list[Sheet]
    roles: dict[str, str]
    applied_edits: list[dict[str, Any]] = field(default_factory=list)
    read_count: int = 0
    write_count: int = 0

    def find_sheet(self, title: str) -> Sheet | None:
        return next((sheet for sheet in self.sheets if sheet.title.lower() == title.lower()), None)

    def get_sheet(self, sheet_id: int) -> Sheet:
        return {sheet.sheet_id: sheet for sheet in self.sheets}[sheet_id]


@dataclass
class GoogleState:
    logins: dict[str, Login] = field(default_factory=dict)
    authorization_codes: dict[str, dict[str, str]] = field(default_factory=dict)
    revoked_emails: set[str] = field(default_factory=set)
    unverified_emails: set[str] = field(default_factory=set)
    spreadsheets: dict[str, Spreadsheet] = field(default_factory=dict)
    mails: list[dict[str, Any]] = field(default_factory=list)
    faults: list[Fault] = field(default_factory=list)
    # Each runs once, before the next write: another person's edit at the worst moment.
    before_write_callbacks: list[Callable[[], object]] = field(default_factory=list)
    busy_seconds: float = 0

    def take_fault(self, operation: Operation | None) -> Fault | None:
        for fault in self.faults:
            if fault.operation != operation or fault.call_count == 0:
                continue
            if fault.skip_count == 0:
                fault.call_count -= 1
                return fault
            fault.skip_count -= 1
        return None


def trim_rows(rows: Iterable[Iterable[Any]]) -> list[list[Any]]:
    """Drop trailing empty cells and rows, as Google does."""
    trimmed_rows = [list(row) for row in rows]
    for row in trimmed_rows:
        while row and row[-1] == "":
            row.pop()
    while trimmed_rows and not trimmed_rows[-1]:
        trimmed_rows.pop()
    return trimmed_rows


def transpose_rows(rows: list[list[Any]]) -> list[list[Any]]:
    """Return the columns of `rows`, trimmed in the same way."""
    return trim_rows(zip_longest(*rows, fillvalue=""))


async def get_state(request: Request) -> GoogleState:
    state: GoogleState = request.app.state.google
    return state


State = Annotated[GoogleState, Depends(get_state)]
