from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Query, UploadFile

from leavebook.auth.dependencies import get_current_account, limit_write_rate
from leavebook.domain.entities import DEFAULT_ALLOWANCE_DAYS
from leavebook.workbook_admin import invitations, new_year, public_holidays
from leavebook.workbook_admin.ownership import open_as_owner
from leavebook.workbook_admin.schemas import (
    Country,
    DayCount,
    HolidaysBody,
    HolidaysResponse,
    InvitationPreview,
    InvitationProgress,
    NewYearOptions,
    NewYearPreview,
    PublicHoliday,
    StaffImportResponse,
)
from leavebook.workbook_admin.staff_import.service import MAX_FILE_BYTES, import_upload
from leavebook.workbooks.dependencies import CurrentAccess

MULTIPART_OVERHEAD_BYTES = 16 * 1024

Language = Literal["en", "es", "vi"]

router = APIRouter(tags=["workbook admin"])


@router.post(
    "/workbooks/{workbook_id}/staff/import",
    dependencies=[Depends(limit_write_rate)],
    max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def import_staff(
    access: CurrentAccess,
    file: UploadFile,
    dry_run: Annotated[bool, Query(alias="dryRun")] = False,
    default_allowance: Annotated[
        DayCount, Query(alias="defaultAllowance")
    ] = DEFAULT_ALLOWANCE_DAYS,
) -> StaffImportResponse:
    return await import_upload(access, file, dry_run=dry_run, default_allowance=default_allowance)


@router.get("/holiday-countries", dependencies=[Depends(get_current_account)])
def list_holiday_countries(language: Language = "en") -> list[Country]:
    return public_holidays.list_countries(language)


@router.get("/workbooks/{workbook_id}/public-holidays")
def list_public_holidays(
    access: CurrentAccess,
    country: Annotated[str, Query(pattern="^[A-Z]{2}$")],
    region: str | None = None,
    language: Language = "en",
) -> list[PublicHoliday]:
    return public_holidays.list_public_holidays(
        access, country=country, region=region, language=language
    )


@router.post("/workbooks/{workbook_id}/holidays", dependencies=[Depends(limit_write_rate)])
def add_holidays(access: CurrentAccess, body: HolidaysBody) -> HolidaysResponse:
    return HolidaysResponse(added_holidays=public_holidays.add_holidays(access, body.holidays))


@router.get("/workbooks/{workbook_id}/invitations")
def preview_invitations(access: CurrentAccess) -> InvitationPreview:
    return invitations.preview_invitations(access)


@router.post(
    "/workbooks/{workbook_id}/invitations",
    status_code=202,
    dependencies=[Depends(limit_write_rate)],
)
def start_invitations(access: CurrentAccess) -> InvitationProgress:
    return invitations.start_invitations(access)


@router.get("/workbooks/{workbook_id}/invitations/progress")
def get_invitation_progress(access: CurrentAccess) -> InvitationProgress:
    return invitations.get_progress(access)


@router.get("/workbooks/{workbook_id}/new-year")
def preview_new_year(
    access: CurrentAccess, options: Annotated[NewYearOptions, Query()]
) -> NewYearPreview:
    return new_year.preview_new_year(open_as_owner(access), options)


@router.post(
    "/workbooks/{workbook_id}/new-year", status_code=204, dependencies=[Depends(limit_write_rate)]
)
def start_new_year(access: CurrentAccess, body: NewYearOptions) -> None:
    new_year.start_new_year(access, body)
