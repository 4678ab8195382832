from datetime import UTC, datetime

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from leavebook.auth.models import User
from leavebook.database import insert_if_absent
from leavebook.notifications.tracking import RequestTracker
from leavebook.resources import Resources
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.etags import EtagStore
from leavebook.workbooks.models import ConnectedWorkbook, Membership


def register_created_workbook(session: Session, workbook_id: str, creator_id: int) -> None:
    session.merge(
        ConnectedWorkbook(id=workbook_id, creator_id=creator_id, polled_at=datetime.now(UTC))
    )


def save_membership(
    session: Session, workbook: Workbook, *, user_id: int, can_edit_staff: bool
) -> None:
    workbook_id = workbook.metadata.id
    now = datetime.now(UTC)
    stored = session.get(Membership, (workbook_id, user_id))
    if stored and (stored.can_edit_staff, stored.last_used_on) == (can_edit_staff, now.date()):
        return
    if insert_if_absent(session, ConnectedWorkbook, id=workbook_id, polled_at=now):
        RequestTracker(session, workbook, creator_email=None).record_baseline()
    values = {"can_edit_staff": can_edit_staff, "last_used_on": now.date()}
    session.execute(
        insert(Membership)
        .values(workbook_id=workbook_id, user_id=user_id, **values)
        .on_duplicate_key_update(values)
    )


def find_membership(resources: Resources, workbook_id: str, user_id: int) -> Membership | None:
    with resources.database() as session:
        return session.get(Membership, (workbook_id, user_id))


def revoke_membership(resources: Resources, workbook_id: str, user_id: int) -> None:
    """Forget a refused user, whose next conditional request would otherwise get a 304."""
    EtagStore(resources.redis, workbook_id, user_id).delete_etag()
    with resources.database.begin() as session:
        session.execute(delete(Membership).filter_by(workbook_id=workbook_id, user_id=user_id))


def get_creator_email(session: Session, workbook_id: str) -> str | None:
    """Return the email of the user who created the workbook in the app, if one did."""
    return session.scalar(
        select(User.email).join(ConnectedWorkbook).where(ConnectedWorkbook.id == workbook_id)
    )
