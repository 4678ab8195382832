"""Spreadsheet URLs and A1 references."""

import re

from leavebook.errors import InvalidUrlError

SPREADSHEET_ID_PATTERN = r"[A-Za-z0-9_-]{20,100}"
# Only the ID is taken from a link, so its host does not matter. `/join/` is our own invitation.
LINK_PATTERN = re.compile(
    rf"/(?:(?:spreadsheets|file)(?:/u/\d+)?/d/|open\?id=|join/)({SPREADSHEET_ID_PATTERN})"
)


def extract_spreadsheet_id(url_or_id: str) -> str:
    text = url_or_id.strip()
    if "/d/e/" in text or text.startswith("2PACX-"):
        raise InvalidUrlError("urlOrId is a publication link, which has no ID", reason="published")
    if re.fullmatch(SPREADSHEET_ID_PATTERN, text):
        return text
    if match := LINK_PATTERN.search(text):
        return match[1]
    raise InvalidUrlError("urlOrId is neither a Google Sheets link nor a spreadsheet ID")


def format_column_letters(column_index: int) -> str:
    quotient, remainder = divmod(column_index, 26)
    prefix = format_column_letters(quotient - 1) if quotient else ""
    return prefix + chr(ord("A") + remainder)


def format_cell_reference(row_number: int, column_index: int) -> str:
    return f"{format_column_letters(column_index)}{row_number}"


def quote_tab_title(title: str) -> str:
    return "'" + title.replace("'", "''") + "'"


def build_spreadsheet_url(docs_url: str, spreadsheet_id: str) -> str:
    return f"{docs_url}/spreadsheets/d/{spreadsheet_id}/edit"


def build_cell_url(spreadsheet_url: str, sheet_id: int, cell_reference: str) -> str:
    return f"{spreadsheet_url}?gid={sheet_id}#gid={sheet_id}&range={cell_reference}"
