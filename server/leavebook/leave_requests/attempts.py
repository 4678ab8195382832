"""Claims in MySQL that make an append happen once, on a store without transactions."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update

from leavebook.auth.models import User
from leavebook.database import insert_if_absent
from leavebook.errors import ProviderUnavailableError, RequestNotFoundError
from leavebook.leave_requests.models import AppendAttempt
from leavebook.workbooks.access import WorkbookAccess

# Google's own request timeout: a write whose reply we never got can commit until then.
COMMIT_WINDOW = timedelta(seconds=180)
RETRY_AFTER_SECONDS = 5


class AppendAttempts:
    """One user's attempts on one workbook. Construct it before reading the sheet."""

    def __init__(self, access: WorkbookAccess) -> None:
        self._database = access.resources.database
        self._user_id = access.account.id
        self._scope = {"workbook_id": access.workbook_id, "user_id": access.account.id}
        with self._database() as session:
            query = select(AppendAttempt.request_id).filter_by(**self._scope, is_done=True)
            self._ids_done_before_read = set(session.scalars(query))

    def claim_request(self, request_id: str, *, ids_in_sheet: Collection[str]) -> None:
        """Claim `request_id`, unless the read that validated it can have missed another append."""
        if request_id in self._ids_done_before_read:
            raise RequestNotFoundError(
                f"Request {request_id} was stored, then removed from the sheet"
            )
        now = datetime.now(UTC)
        with self._database.begin() as session:
            # Serializes this user's claims.
            session.get(User, self._user_id, with_for_update=True)
            session.execute(
                delete(AppendAttempt)
                .filter_by(**self._scope, is_done=False)
                .where(AppendAttempt.started_at < now - COMMIT_WINDOW)
            )
            claimed_ids = session.scalars(select(AppendAttempt.request_id).filter_by(**self._scope))
            unconfirmed_ids = set(claimed_ids).difference(self._ids_done_before_read, ids_in_sheet)
            if unconfirmed_ids or not insert_if_absent(
                session, AppendAttempt, **self._scope, request_id=request_id, started_at=now
            ):
                raise ProviderUnavailableError(
                    "An earlier append by this user may still commit",
                    retry_after_seconds=RETRY_AFTER_SECONDS,
                )

    def release_claim(self, request_id: str) -> None:
        with self._database.begin() as session:
            session.execute(delete(AppendAttempt).filter_by(**self._scope, request_id=request_id))

    def mark_done(self, request_id: str) -> None:
        with self._database.begin() as session:
            session.execute(
                update(AppendAttempt)
                .filter_by(**self._scope, request_id=request_id)
                .values(is_done=True)
            )
