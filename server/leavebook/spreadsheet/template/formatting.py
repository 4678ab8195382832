"""Edits that style and protect the tabs of a new spreadsheet."""

from collections.abc import Iterator, Sequence
from typing import Any

from leavebook.domain.entities import RequestStatus
from leavebook.spreadsheet.edits import Edit
from leavebook.spreadsheet.template.columns import Column, build_condition

# Each pair is a background color and a text color.
HEADER_COLORS = ("C2410C", "FFFFFF")
STATUS_COLORS = {
    RequestStatus.PENDING: ("FEF3C7", "92400E"),
    RequestStatus.APPROVED: ("DCFCE7", "166534"),
    RequestStatus.REJECTED: ("FEE2E2", "B91C1C"),
    RequestStatus.CANCELLED: ("EDEAE7", "57534E"),
}
HEADER_HEIGHT_PIXELS = 34


def build_header_edits(sheet_id: int, columns: Sequence[Column]) -> Iterator[Edit]:
    header_format = {**_build_color_format(*HEADER_COLORS), "verticalAlignment": "MIDDLE"}
    header_cells = [
        {
            "userEnteredValue": {"stringValue": column.header},
            "userEnteredFormat": header_format,
            "note": column.help_note,
        }
        for column in columns
    ]
    yield {
        "updateCells": {
            "start": {"sheetId": sheet_id, "rowIndex": 0, "columnIndex": 0},
            "rows": [{"values": header_cells}],
            "fields": "userEnteredValue,userEnteredFormat,note",
        }
    }
    yield _build_dimension_edit(sheet_id, "ROWS", range(1), {"pixelSize": HEADER_HEIGHT_PIXELS})


def build_column_edits(sheet_id: int, columns: Sequence[Column]) -> Iterator[Edit]:
    for index, column in enumerate(columns):
        width = {"pixelSize": column.width_pixels}
        yield _build_dimension_edit(sheet_id, "COLUMNS", range(index, index + 1), width)
        data_range = _build_data_range(sheet_id, index)
        if column.number_format:
            yield {
                "repeatCell": {
                    "range": data_range,
                    "cell": {"userEnteredFormat": {"numberFormat": column.number_format}},
                    "fields": "userEnteredFormat.numberFormat",
                }
            }
        if column.validation:
            rule = {"condition": column.validation, "showCustomUi": True, "strict": True}
            yield {"setDataValidation": {"range": data_range, "rule": rule}}


def build_status_color_edits(sheet_id: int, column_index: int) -> Iterator[Edit]:
    for status, colors in STATUS_COLORS.items():
        rule = {
            "ranges": [_build_data_range(sheet_id, column_index)],
            "booleanRule": {
                "condition": build_condition("TEXT_EQ", status),
                "format": _build_color_format(*colors),
            },
        }
        yield {"addConditionalFormatRule": {"rule": rule}}


def build_hide_columns_edit(sheet_id: int, column_indexes: range) -> Edit:
    return _build_dimension_edit(sheet_id, "COLUMNS", column_indexes, {"hiddenByUser": True})


def build_protection_edit(sheet_id: int, owner_email: str, *, is_header_only: bool) -> Edit:
    row_bounds = {"startRowIndex": 0, "endRowIndex": 1} if is_header_only else {}
    protected_range = {
        "range": {"sheetId": sheet_id, **row_bounds},
        "description": "Only the owners of this workbook can change these cells",
        "editors": {"users": [owner_email], "domainUsersCanEdit": False},
    }
    return {"addProtectedRange": {"protectedRange": protected_range}}


def _build_data_range(sheet_id: int, column_index: int) -> dict[str, int]:
    return {
        "sheetId": sheet_id,
        "startRowIndex": 1,
        "startColumnIndex": column_index,
        "endColumnIndex": column_index + 1,
    }


def _build_dimension_edit(
    sheet_id: int, dimension: str, indexes: range, properties: dict[str, Any]
) -> Edit:
    return {
        "updateDimensionProperties": {
            "range": {
                "sheetId": sheet_id,
                "dimension": dimension,
                "startIndex": indexes.start,
                "endIndex": indexes.stop,
            },
            "properties": properties,
            "fields": ",".join(properties),
        }
    }


def _build_color_format(background_color: str, text_color: str) -> dict[str, Any]:
    return {
        "backgroundColorStyle": _build_color_style(background_color),
        "textFormat": {"foregroundColorStyle": _build_color_style(text_color), "bold": True},
    }


def _build_color_style(hex_color: str) -> dict[str, Any]:
    red, green, blue = (channel / 255 for channel in bytes.fromhex(hex_color))
    return {"rgbColor": {"red": red, "green": green, "blue": blue}}
