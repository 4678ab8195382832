from collections.abc import Iterator
from operator import attrgetter
from pathlib import Path

import aiofiles
from fastapi import UploadFile
from fastapi.concurrency import run_in_threadpool

from leavebook.errors import FileTooLargeError, LayoutError
from leavebook.spreadsheet.edits import Edit, build_append_edit, build_cell_edit
from leavebook.spreadsheet.layout import STAFF
from leavebook.spreadsheet.table import check_row_limit
from leavebook.spreadsheet.workbook import Tab, Workbook
from leavebook.workbook_admin.ownership import edit_as_owner, open_as_owner
from leavebook.workbook_admin.schemas import ImportedEmployee, StaffImportResponse
from leavebook.workbook_admin.staff_import.file_reader import read_rows
from leavebook.workbook_admin.staff_import.people import parse_people
from leavebook.workbook_admin.staff_import.plan import ImportPlan, RowChange, plan_import
from leavebook.workbooks.access import WorkbookAccess

MAX_FILE_BYTES = 5 * 1024 * 1024
CHUNK_BYTES = 256 * 1024


async def import_upload(
    access: WorkbookAccess, upload: UploadFile, *, dry_run: bool, default_allowance: float
) -> StaffImportResponse:
    if (upload.size or 0) > MAX_FILE_BYTES:
        raise FileTooLargeError(f"The file exceeds {MAX_FILE_BYTES} bytes")
    async with aiofiles.tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "upload")
        async with aiofiles.open(path, "wb") as file:
            while chunk := await upload.read(CHUNK_BYTES):
                await file.write(chunk)
        import_file = _preview_file if dry_run else _apply_file
        plan = await run_in_threadpool(import_file, access, path, default_allowance)
    return StaffImportResponse(
        added_employees=[
            _describe_change(change) for change in plan.changes if not change.row_number
        ],
        updated_employees=[
            _describe_change(change) for change in plan.changes if change.row_number
        ],
        skipped_rows=sorted(plan.skipped_rows, key=attrgetter("row_number")),
        unresolved_managers=plan.unresolved_managers,
    )


def _preview_file(access: WorkbookAccess, path: Path, default_allowance: float) -> ImportPlan:
    return _plan_file(open_as_owner(access), path, default_allowance)


def _apply_file(access: WorkbookAccess, path: Path, default_allowance: float) -> ImportPlan:
    with edit_as_owner(access) as (workbook, edits):
        plan = _plan_file(workbook, path, default_allowance)
        edits.extend(_build_edits(workbook.tabs[STAFF.title], plan.changes))
    return plan


def _plan_file(workbook: Workbook, path: Path, default_allowance: float) -> ImportPlan:
    people, skipped_rows = parse_people(read_rows(path))
    plan = plan_import(workbook.organization, people, default_allowance)
    plan.skipped_rows += skipped_rows

    tab = workbook.tabs[STAFF.title]
    check_row_limit(STAFF, tab.row_count + sum(not change.row_number for change in plan.changes))
    has_work_weeks = any("workWeek" in person.values for person in people)
    if has_work_weeks and "workWeek" not in tab.column_indexes:
        raise LayoutError(
            "The file has work weeks, but tab Staff has no column workWeek",
            reason="missing_column",
            tab=STAFF.title,
            column="workWeek",
        )
    return plan


def _build_edits(tab: Tab, changes: list[RowChange]) -> Iterator[Edit]:
    for change in changes:
        if change.row_number:
            for column in change.list_changed_columns():
                yield build_cell_edit(tab, change.row_number, column, change.new_values[column])
    if new_rows := [change.new_values for change in changes if not change.row_number]:
        yield build_append_edit(tab, new_rows)


def _describe_change(change: RowChange) -> ImportedEmployee:
    return ImportedEmployee.model_validate(
        {**change.new_values, "changedColumns": change.list_changed_columns()}
    )
