"""Matches a signed-in user to their Staff row and role in a workbook."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass

from leavebook.auth.schemas import Account
from leavebook.domain.entities import Employee
from leavebook.errors import EmployeeNotFoundError, WorkbookUnavailableError
from leavebook.resources import Resources
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks import memberships
from leavebook.workbooks.cache import WorkbookVersion
from leavebook.workbooks.client import WorkbookClient
from leavebook.workbooks.etags import EtagStore
from leavebook.workbooks.locks import lock_workbook


@dataclass(frozen=True)
class Viewer:
    """A user as one read of a workbook lists them."""

    workbook: Workbook
    content_hash: bytes
    employee: Employee
    is_owner: bool
    creator_email: str | None


class WorkbookAccess:
    """One user's access to one workbook, for one API call."""

    def __init__(self, resources: Resources, account: Account, workbook_id: str) -> None:
        self.resources = resources
        self.account = account
        self.workbook_id = workbook_id
        self.client = WorkbookClient(resources, workbook_id, account.id)
        self.etags = EtagStore(resources.redis, workbook_id, account.id)

    def open_verified(self, *, bypass_cache: bool) -> Viewer:
        """Open the workbook after Google has accepted this user's own token."""
        with self._revoke_on_refusal():
            can_edit_staff = self.client.can_edit_staff()
            version = self.client.read_fresh() if bypass_cache else self.client.read_cached()
            registration = self._load_registration()
            viewer = self._build_viewer(version, registration.creator_email, can_edit_staff)
        if not registration.is_current(can_edit_staff):
            memberships.save_membership(
                self.resources,
                viewer.workbook,
                user_id=self.account.id,
                can_edit_staff=can_edit_staff,
            )
        return viewer

    def open_unverified(self) -> Viewer:
        """Open the workbook on an earlier verification. Its data must not be sent to the user."""
        creator_email, can_edit_staff, _ = self._load_registration()
        if can_edit_staff is None:
            return self.open_verified(bypass_cache=False)
        with self._revoke_on_refusal():
            return self._build_viewer(self.client.read_cached(), creator_email, can_edit_staff)

    def is_member(self) -> bool:
        return self._load_registration().last_used_on is not None

    def lock_for_writing(self) -> AbstractContextManager[None]:
        # Checked first, so that a user without access cannot occupy the lock.
        with self._revoke_on_refusal():
            self.client.check_access()
        return lock_workbook(self.resources, self.workbook_id, "write")

    def _load_registration(self) -> memberships.Registration:
        return memberships.load_registration(self.resources, self.workbook_id, self.account.id)

    def _build_viewer(
        self, version: WorkbookVersion, creator_email: str | None, can_edit_staff: bool
    ) -> Viewer:
        employee = version.workbook.organization.find_employee(self.account.email)
        if employee is None:
            raise EmployeeNotFoundError(f"No active Staff row has the email {self.account.email}")
        return Viewer(
            workbook=version.workbook,
            content_hash=version.content_hash,
            employee=employee,
            is_owner=can_edit_staff or creator_email == self.account.email,
            creator_email=creator_email,
        )

    @contextmanager
    def _revoke_on_refusal(self) -> Iterator[None]:
        try:
            yield
        except (WorkbookUnavailableError, EmployeeNotFoundError):
            memberships.revoke_membership(self.resources, self.workbook_id, self.account.id)
            raise
