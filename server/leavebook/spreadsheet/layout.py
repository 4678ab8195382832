"""The tabs and columns of a workbook, in the template's order."""

from dataclasses import dataclass

TEMPLATE_VERSION = 1


@dataclass(frozen=True)
class TabLayout:
    title: str
    required_columns: tuple[str, ...]
    optional_columns: tuple[str, ...] = ()
    max_row_count: int = 5_000

    @property
    def columns(self) -> tuple[str, ...]:
        return self.required_columns + self.optional_columns


STAFF = TabLayout(
    title="Staff",
    required_columns=(
        "employeeId",
        "fullName",
        "email",
        "mobile",
        "position",
        "department",
        "approverId",
        "annualAllowance",
        "carryOver",
        "active",
    ),
    optional_columns=("workWeek",),
)
REQUESTS = TabLayout(
    title="Requests",
    required_columns=(
        "requestId",
        "employeeId",
        "startDate",
        "endDate",
        "days",
        "type",
        "note",
        "status",
        "createdAt",
        "decidedAt",
        "approverNote",
        "source",
    ),
    max_row_count=50_000,
)
HOLIDAYS = TabLayout(title="Holidays", required_columns=("date", "name"))
SETTINGS = TabLayout(
    title="Settings",
    required_columns=("workWeek", "yearStart"),
    optional_columns=("templateVersion",),
)
DATA_TABS = (STAFF, REQUESTS, HOLIDAYS, SETTINGS)


def normalize_name(name: str) -> str:
    """Reduce a header or tab title to its lower-case letters and digits."""
    return "".join(filter(str.isalnum, name.lower()))
