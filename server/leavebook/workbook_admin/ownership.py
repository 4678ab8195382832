from collections.abc import Iterator
from contextlib import contextmanager

from leavebook.errors import PermissionDeniedError
from leavebook.spreadsheet.edits import Edit
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.access import WorkbookAccess


def open_as_owner(access: WorkbookAccess, *, bypass_cache: bool = True) -> Workbook:
    viewer = access.open_verified(bypass_cache=bypass_cache)
    if not viewer.is_owner:
        raise PermissionDeniedError("Only an owner can manage the workbook")
    return viewer.workbook


@contextmanager
def edit_as_owner(access: WorkbookAccess) -> Iterator[tuple[Workbook, list[Edit]]]:
    """Read under the write lock, then apply the edits that the caller added, in one batch."""
    with access.lock_for_writing():
        edits: list[Edit] = []
        yield open_as_owner(access), edits
        if edits:
            access.client.apply_edits(edits)
            access.client.read_fresh()
