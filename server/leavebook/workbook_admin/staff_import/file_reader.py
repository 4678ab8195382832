import csv
import io
import zipfile
from contextlib import closing
from pathlib import Path
from xml.etree.ElementTree import ParseError

import charset_normalizer
import openpyxl

from leavebook.errors import FileTooLargeError, InvalidFileError
from leavebook.spreadsheet.cells import CellValue, Rows
from leavebook.spreadsheet.table import MAX_TITLE_ROW_COUNT
from leavebook.workbook_admin.staff_import.headers import find_header

# Unrestricted, the detector misreads short Windows-1252 files.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
DELIMITERS = ",;\t|"
MAX_UNCOMPRESSED_BYTES = 30 * 1024 * 1024
MAX_CELL_COUNT = 2_000_000


def read_rows(path: Path) -> Rows:
    try:
        return _read_xlsx(path) if zipfile.is_zipfile(path) else _read_csv(path)
    except (csv.Error, zipfile.BadZipFile, ParseError, KeyError, OSError, ValueError) as error:
        raise InvalidFileError(
            f"The file is not valid CSV or XLSX: {error}", reason="unreadable"
        ) from error


def _read_csv(path: Path) -> Rows:
    text = charset_normalizer.from_path(path, cp_isolation=ENCODINGS).best()
    if text is None:
        raise ValueError(f"the encoding is none of {ENCODINGS}")
    lines = io.StringIO(str(text), newline=None).readlines()

    def count_header_fields(delimiter: str) -> int:
        first_rows: Rows = [
            list(line.split(delimiter)) for line in lines[: MAX_TITLE_ROW_COUNT + 1]
        ]
        return _count_header_fields(first_rows)

    delimiter = max(DELIMITERS, key=count_header_fields)
    # Without `strict`, an unclosed quote would swallow the rest of the file into one cell.
    return [
        list(row)
        for row in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    ]


def _read_xlsx(path: Path) -> Rows:
    """Read the worksheet whose header names the most fields."""
    with zipfile.ZipFile(path) as archive:
        if sum(entry.file_size for entry in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
            raise FileTooLargeError(f"The file unpacks to more than {MAX_UNCOMPRESSED_BYTES} bytes")
    tables: list[Rows] = []
    cell_count = 0
    with (
        path.open("rb") as file,
        closing(openpyxl.load_workbook(file, read_only=True, data_only=True)) as workbook,
    ):
        for worksheet in workbook.worksheets:
            # Some exporters record wrong dimensions, which would hide rows.
            worksheet.reset_dimensions()
            tables.append([])
            for row in worksheet.values:
                cell_count += len(row) + 1
                if cell_count > MAX_CELL_COUNT:
                    raise FileTooLargeError(f"The file has more than {MAX_CELL_COUNT} cells")
                tables[-1].append([_convert_cell(value) for value in row])
    return max(tables, key=_count_header_fields)


def _convert_cell(value: object) -> CellValue:
    if value is None:
        return ""
    return value if isinstance(value, int | float) else str(value)


def _count_header_fields(rows: Rows) -> int:
    return len(find_header(rows).names_by_field)
