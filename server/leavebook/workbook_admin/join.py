"""The page behind a shared link or QR code. Messaging apps and cameras only open web links."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader

from leavebook.config import Settings
from leavebook.workbooks.dependencies import WorkbookId

templates = Environment(loader=PackageLoader("leavebook.workbook_admin"), autoescape=True)

router = APIRouter(include_in_schema=False)


def build_join_url(settings: Settings, workbook_id: str) -> str:
    return f"{settings.public_url}/join/{workbook_id}"


@router.get("/join/{workbook_id}", response_class=HTMLResponse)
def show_join_page(workbook_id: WorkbookId) -> str:
    return templates.get_template("join.html").render(app_url=f"leavebook://join/{workbook_id}")
