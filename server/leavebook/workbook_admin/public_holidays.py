from functools import lru_cache

import holidays
from babel import Locale

from leavebook.domain.leave_year import get_leave_year
from leavebook.errors import InvalidRequestError
from leavebook.spreadsheet.edits import build_append_edit
from leavebook.spreadsheet.layout import HOLIDAYS
from leavebook.spreadsheet.table import check_row_limit
from leavebook.workbook_admin.ownership import edit_as_owner, open_as_owner
from leavebook.workbook_admin.schemas import Country, NewHoliday, PublicHoliday, Region
from leavebook.workbooks.access import WorkbookAccess


@lru_cache
def list_countries(language: str) -> list[Country]:
    names = Locale(language).territories
    return [
        Country(code=code, name=names.get(code, code), regions=_list_regions(code))
        for code in holidays.list_supported_countries(include_aliases=False)
    ]


def list_public_holidays(
    access: WorkbookAccess, *, country: str, region: str | None, language: str
) -> list[PublicHoliday]:
    """Return the holidays of this leave year and the next, observed days included."""
    workbook = open_as_owner(access)
    year_start, today = workbook.organization.settings.year_start, workbook.get_today()
    first_date = get_leave_year(year_start, today).start_date
    last_date = get_leave_year(year_start, today, offset=1).end_date
    try:
        names_by_date = holidays.country_holidays(
            country,
            subdiv=region,
            years=range(first_date.year, last_date.year + 1),
            language=_choose_translation(country, language),
        )
    except NotImplementedError as error:
        raise InvalidRequestError(f"No holidays for country {country}, region {region}") from error
    dates_in_sheet = {holiday.date for holiday in workbook.organization.holidays}
    return [
        PublicHoliday(date=day, name=name, is_in_sheet=day in dates_in_sheet)
        for day, name in sorted(names_by_date.items())
        if first_date <= day <= last_date
    ]


def add_holidays(access: WorkbookAccess, requested_holidays: list[NewHoliday]) -> list[NewHoliday]:
    """Append the holidays whose dates the sheet lacks, and return them."""
    with edit_as_owner(access) as (workbook, edits):
        dates_in_sheet = {holiday.date for holiday in workbook.organization.holidays}
        new_holidays = {
            holiday.date: holiday
            for holiday in requested_holidays
            if holiday.date not in dates_in_sheet
        }
        if new_holidays:
            tab = workbook.tabs[HOLIDAYS.title]
            check_row_limit(HOLIDAYS, tab.row_count + len(new_holidays))
            edits.append(build_append_edit(tab, map(dict, new_holidays.values())))
    return list(new_holidays.values())


def _list_regions(country: str) -> list[Region]:
    aliases_by_code = holidays.country_holidays(country).get_subdivision_aliases()
    # The aliases mix abbreviations with names, so the longest is taken.
    return [
        Region(code=code, name=max([code, *aliases], key=len))
        for code, aliases in aliases_by_code.items()
    ]


def _choose_translation(country: str, language: str) -> str | None:
    """Prefer names in `language`, in the country's own variant of it; else the country's names."""
    calendar = holidays.country_holidays(country)
    locales = [calendar.default_language or "", *calendar.supported_languages]
    return next(
        (locale for locale in locales if locale.startswith(language)), calendar.default_language
    )
