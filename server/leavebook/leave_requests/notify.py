from datetime import datetime

from leavebook.domain.entities import LeaveRequest
from leavebook.errors import RequestNotFoundError
from leavebook.leave_requests.lookup import find_own_request
from leavebook.notifications.delivery import MailId, send_mail
from leavebook.notifications.events import publish_change
from leavebook.notifications.tracking import RequestTracker
from leavebook.resources import Resources
from leavebook.workbooks.access import Viewer, WorkbookAccess


def queue_notice(resources: Resources, viewer: Viewer, request: LeaveRequest) -> MailId:
    with resources.database.begin() as session:
        tracker = RequestTracker(session, viewer.workbook, viewer.creator_email)
        mail_id = tracker.queue_notice(request)
    # A notice without a recipient has failed from now on, which the snapshot shows.
    publish_change(resources.redis, viewer.workbook.metadata.id, employee_ids=[])
    return mail_id


def notify_approver(access: WorkbookAccess, request_id: str) -> datetime | None:
    """Mail the approver now, once. Return the time of sending, or None if it failed."""
    for bypass_cache in (False, True):
        viewer = access.open_verified(bypass_cache=bypass_cache)
        if request := find_own_request(viewer, request_id):
            return send_mail(access.resources, queue_notice(access.resources, viewer, request))
    raise RequestNotFoundError(f"No row has the requestId {request_id}")
