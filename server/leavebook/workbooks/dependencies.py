from typing import Annotated

from fastapi import Depends, Path

from leavebook.auth.dependencies import CurrentAccount
from leavebook.spreadsheet.links import SPREADSHEET_ID_PATTERN
from leavebook.web.dependencies import AppResources
from leavebook.workbooks.access import WorkbookAccess

WorkbookId = Annotated[str, Path(pattern=f"^{SPREADSHEET_ID_PATTERN}$")]


async def get_workbook_access(
    resources: AppResources, account: CurrentAccount, workbook_id: WorkbookId
) -> WorkbookAccess:
    return WorkbookAccess(resources, account, workbook_id)


CurrentAccess = Annotated[WorkbookAccess, Depends(get_workbook_access)]
