from dataclasses import dataclass
from typing import Any

from leavebook.spreadsheet.layout import DATA_TABS, STAFF, normalize_name

METADATA_FIELDS = (
    "properties(title,timeZone),"
    "sheets(properties(sheetId,title),protectedRanges(requestingUserCanEdit,warningOnly))"
)


@dataclass(frozen=True)
class TabProperties:
    sheet_id: int
    title: str


@dataclass(frozen=True)
class SpreadsheetMetadata:
    """What is the same for every user. `tabs` is keyed by the template's tab titles."""

    id: str
    url: str
    title: str
    time_zone: str
    tabs: dict[str, TabProperties]


def parse_metadata(
    resource: dict[str, Any], *, spreadsheet_id: str, url: str
) -> SpreadsheetMetadata:
    """Read Google's `Spreadsheet` resource."""
    tabs = {
        layout.title: TabProperties(
            sheet_id=sheet["properties"].get("sheetId", 0), title=sheet["properties"]["title"]
        )
        for layout in DATA_TABS
        if (sheet := _find_sheet(resource, layout.title))
    }
    return SpreadsheetMetadata(
        id=spreadsheet_id,
        url=url,
        title=resource["properties"].get("title", ""),
        time_zone=resource["properties"].get("timeZone", "UTC"),
        tabs=tabs,
    )


def can_edit_protected_staff(resource: dict[str, Any]) -> bool:
    """Tell whether Staff is protected and the user who read `resource` may edit all of it."""
    staff_sheet = _find_sheet(resource, STAFF.title) or {}
    permissions = [
        protected_range.get("requestingUserCanEdit", False)
        for protected_range in staff_sheet.get("protectedRanges", [])
        if not protected_range.get("warningOnly")
    ]
    return bool(permissions) and all(permissions)


def _find_sheet(resource: dict[str, Any], title: str) -> dict[str, Any] | None:
    matches: dict[str, dict[str, Any]] = {
        sheet["properties"]["title"]: sheet
        for sheet in resource["sheets"]
        if normalize_name(sheet["properties"]["title"]) == normalize_name(title)
    }
    return matches.get(title) or next(iter(matches.values()), None)
