"""Shares the spreadsheet with its staff, in a Celery job whose progress is kept in Redis."""

from datetime import timedelta

from leavebook.auth.google_credentials import GoogleCredentials
from leavebook.errors import LeavebookError, PermissionDeniedError
from leavebook.resources import Resources
from leavebook.workbook_admin.join import build_join_url
from leavebook.workbook_admin.ownership import open_as_owner
from leavebook.workbook_admin.schemas import InvitationPreview, InvitationProgress
from leavebook.workbooks.access import WorkbookAccess

TASK_NAME = "share_workbook"
# Renewed with each address, so a job whose worker died stops blocking the next one.
PROGRESS_LIFETIME = timedelta(minutes=5)


def preview_invitations(access: WorkbookAccess) -> InvitationPreview:
    staff = open_as_owner(access).organization.active_staff
    emails = [
        employee.email for employee in staff if employee.email not in ("", access.account.email)
    ]
    try:
        editor_emails = access.resources.drive.list_editor_emails(
            access.client.credentials, access.workbook_id
        )
    except PermissionDeniedError:
        editor_emails = None
    uninvited_emails = [email for email in emails if email not in (editor_emails or ())]
    return InvitationPreview(
        can_share=editor_emails is not None,
        uninvited_emails=uninvited_emails,
        invited_count=len(emails) - len(uninvited_emails),
        join_url=build_join_url(access.resources.settings, access.workbook_id),
    )


def start_invitations(access: WorkbookAccess) -> InvitationProgress:
    """Queue a job for the active staff who cannot edit the sheet yet, unless one is running."""
    resources, workbook_id = access.resources, access.workbook_id
    with access.lock_for_writing():
        progress = _load_progress(resources, workbook_id)
        preview = preview_invitations(access)
        if not preview.can_share:
            raise PermissionDeniedError("Drive does not let Leavebook share this file")
        if progress.is_running:
            return progress
        progress = _create_progress(total_count=len(preview.uninvited_emails))
        _save_progress(resources, workbook_id, progress)
        if progress.is_running:
            arguments = (workbook_id, access.account.id, preview.uninvited_emails)
            resources.task_queue.send_task(
                TASK_NAME, arguments, expires=PROGRESS_LIFETIME.total_seconds()
            )
    return progress


def get_progress(access: WorkbookAccess) -> InvitationProgress:
    open_as_owner(access, bypass_cache=False)
    return _load_progress(access.resources, access.workbook_id)


def share_workbook(
    resources: Resources, *, workbook_id: str, user_id: int, emails: list[str]
) -> None:
    """Share with one address at a time: concurrent permission changes overwrite each other."""
    credentials = GoogleCredentials(resources, user_id)
    message = f"Ask for days off in Leavebook: {build_join_url(resources.settings, workbook_id)}"
    progress = _create_progress(total_count=len(emails))
    for email in emails:
        try:
            resources.drive.add_editor(credentials, workbook_id, email, message)
            progress.shared_count += 1
        except LeavebookError:
            progress.failed_emails.append(email)
        _save_progress(resources, workbook_id, progress)
    progress.is_running = False
    _save_progress(resources, workbook_id, progress)


def _create_progress(*, total_count: int) -> InvitationProgress:
    return InvitationProgress(
        is_running=total_count > 0, total_count=total_count, shared_count=0, failed_emails=[]
    )


def _load_progress(resources: Resources, workbook_id: str) -> InvitationProgress:
    stored = resources.redis.get(_get_progress_key(workbook_id))
    return (
        InvitationProgress.model_validate_json(stored)
        if stored
        else _create_progress(total_count=0)
    )


def _save_progress(resources: Resources, workbook_id: str, progress: InvitationProgress) -> None:
    resources.redis.set(
        _get_progress_key(workbook_id), progress.model_dump_json(), ex=PROGRESS_LIFETIME
    )


def _get_progress_key(workbook_id: str) -> str:
    return f"workbook:{workbook_id}:invitations"
