from datetime import UTC, date, datetime
from typing import NamedTuple

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from leavebook.auth.models import User
from leavebook.database import insert_if_absent
from leavebook.notifications.tracking import RequestTracker
from leavebook.resources import Resources
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.etags import EtagStore
from leavebook.workbooks.models import ConnectedWorkbook, Membership

# Nearly every API call runs this statement, so it is built once.
SELECT_REGISTRATION = (
    select(User.email, Membership.can_edit_staff, Membership.last_used_on)
    .select_from(ConnectedWorkbook)
    .outerjoin(User)
    .outerjoin(
        Membership,
        (Membership.workbook_id == ConnectedWorkbook.id)
        & (Membership.user_id == bindparam("user_id")),
    )
    .where(ConnectedWorkbook.id == bindparam("workbook_id"))
)


class Registration(NamedTuple):
    """Who created a workbook in the app, and one user's membership. Either may be missing."""

    creator_email: str | None = None
    can_edit_staff: bool | None = None
    last_used_on: date | None = None

    def is_current(self, can_edit_staff: bool) -> bool:
        today = datetime.now(UTC).date()
        return self.can_edit_staff == can_edit_staff and self.last_used_on == today


def register_created_workbook(session: Session, workbook_id: str, creator_id: int) -> None:
    session.merge(
        ConnectedWorkbook(id=workbook_id, creator_id=creator_id, polled_at=datetime.now(UTC))
    )


def load_registration(resources: Resources, workbook_id: str, user_id: int | None) -> Registration:
    parameters = {"workbook_id": workbook_id, "user_id": user_id}
    with resources.engine.connect() as connection:
        return Registration(*connection.execute(SELECT_REGISTRATION, parameters).first() or ())


def save_membership(
    resources: Resources, workbook: Workbook, *, user_id: int, can_edit_staff: bool
) -> None:
    workbook_id = workbook.metadata.id
    now = datetime.now(UTC)
    values = {"can_edit_staff": can_edit_staff, "last_used_on": now.date()}
    with resources.database.begin() as session:
        if insert_if_absent(session, ConnectedWorkbook, id=workbook_id, polled_at=now):
            RequestTracker(session, workbook, creator_email=None).record_baseline()
        session.execute(
            insert(Membership)
            .values(workbook_id=workbook_id, user_id=user_id, **values)
            .on_duplicate_key_update(values)
        )


def revoke_membership(resources: Resources, workbook_id: str, user_id: int) -> None:
    """Forget a refused user, whose next conditional request would otherwise get a 304."""
    EtagStore(resources.redis, workbook_id, user_id).delete_etag()
    with resources.database.begin() as session:
        session.execute(delete(Membership).filter_by(workbook_id=workbook_id, user_id=user_id))
