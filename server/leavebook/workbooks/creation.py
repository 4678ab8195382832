from contextlib import suppress
from datetime import datetime

from babel import parse_locale

from leavebook.auth.google_credentials import GoogleCredentials
from leavebook.auth.schemas import Account
from leavebook.domain.time_zones import parse_time_zone
from leavebook.integrations.google_sheets import RejectedCallError
from leavebook.resources import Resources
from leavebook.spreadsheet.template import builder
from leavebook.workbooks.memberships import register_created_workbook
from leavebook.workbooks.schemas import WorkbookCreateBody


def create_workbook(resources: Resources, account: Account, body: WorkbookCreateBody) -> str:
    """Create a spreadsheet from the template in the user's account, and return its ID."""
    credentials = GoogleCredentials(resources, account.id)
    time_zone = parse_time_zone(body.time_zone)
    spreadsheet = builder.build_spreadsheet(title=body.title, time_zone=str(time_zone))
    workbook_id = resources.sheets.create_spreadsheet(credentials, spreadsheet)
    edits = builder.build_template_edits(
        owner_name=account.name, owner_email=account.email, today=datetime.now(time_zone).date()
    )
    resources.sheets.update_spreadsheet(credentials, workbook_id, edits)
    with resources.database.begin() as session:
        register_created_workbook(session, workbook_id, account.id)

    # Google supports only some locales. If it rejects every candidate, the template's stays.
    for locale in _list_locale_candidates(body.locale):
        with suppress(RejectedCallError):
            locale_edit = builder.build_locale_edit(locale)
            resources.sheets.update_spreadsheet(credentials, workbook_id, [locale_edit])
            break
    return workbook_id


def _list_locale_candidates(language_tag: str) -> list[str]:
    """Turn `de-AT` into `["de_AT", "de"]`."""
    try:
        language, territory, *_ = parse_locale(language_tag.replace("-", "_"))
    except ValueError:
        return []
    return [f"{language}_{territory}", language] if territory else [language]
