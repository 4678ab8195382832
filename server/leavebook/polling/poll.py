import logging

from sqlalchemy import func, select

from leavebook.auth.models import User
from leavebook.errors import LeavebookError, UnauthenticatedError, WorkbookUnavailableError
from leavebook.notifications.events import publish_change
from leavebook.notifications.tracking import RequestTracker
from leavebook.resources import Resources
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.client import WorkbookClient
from leavebook.workbooks.locks import lock_workbook
from leavebook.workbooks.memberships import load_registration, revoke_membership
from leavebook.workbooks.models import Membership

logger = logging.getLogger(__name__)


def poll_workbook(resources: Resources, workbook_id: str) -> None:
    """Read the sheet, which publishes any change, and queue the mails that are due."""
    try:
        with lock_workbook(resources, workbook_id, "poll"):
            if workbook := _read_as_any_member(resources, workbook_id):
                _queue_mails(resources, workbook)
    except LeavebookError as error:
        logger.warning("Poll of workbook %s failed: %s", workbook_id, error.message)


def _read_as_any_member(resources: Resources, workbook_id: str) -> Workbook | None:
    with resources.database() as session:
        user_ids = session.scalars(
            select(Membership.user_id)
            .join(User)
            .where(Membership.workbook_id == workbook_id, User.encrypted_google_token.is_not(None))
            # Spreads the reads over the members' per-user quotas.
            .order_by(func.rand())
        ).all()
    for user_id in user_ids:
        try:
            return WorkbookClient(resources, workbook_id, user_id).read_fresh_values().workbook
        except (UnauthenticatedError, WorkbookUnavailableError):
            revoke_membership(resources, workbook_id, user_id)
    return None


def _queue_mails(resources: Resources, workbook: Workbook) -> None:
    workbook_id = workbook.metadata.id
    creator_email = load_registration(resources, workbook_id, user_id=None).creator_email
    with resources.database.begin() as session:
        tracker = RequestTracker(session, workbook, creator_email)
        decided_requests = tracker.process_poll()
    if decided_requests:
        # Their decision dates are new in the snapshot.
        employee_ids = {request.employee_id for request in decided_requests}
        publish_change(resources.redis, workbook_id, employee_ids)
