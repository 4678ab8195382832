from collections.abc import Iterable
from contextlib import suppress
from typing import Any

from leavebook.auth.google_credentials import GoogleCredentials
from leavebook.errors import (
    LayoutError,
    ProviderUnavailableError,
    RowLimitExceededError,
    WorkbookReadOnlyError,
    WorkbookUnavailableError,
)
from leavebook.integrations.google_sheets import RejectedCallError
from leavebook.notifications.events import has_subscribers, publish_change
from leavebook.resources import Resources
from leavebook.spreadsheet.edits import Edit
from leavebook.spreadsheet.links import build_spreadsheet_url, quote_tab_title
from leavebook.spreadsheet.metadata import (
    METADATA_FIELDS,
    SpreadsheetMetadata,
    can_edit_protected_staff,
    parse_metadata,
)
from leavebook.workbooks.cache import Content, WorkbookCache, WorkbookVersion, parse_content
from leavebook.workbooks.changes import list_affected_employee_ids
from leavebook.workbooks.locks import lock_workbook


class WorkbookClient:
    """Reads and writes one spreadsheet with one user's token, for one API call or one poll."""

    def __init__(self, resources: Resources, workbook_id: str, user_id: int) -> None:
        self.workbook_id = workbook_id
        self.credentials = GoogleCredentials(resources, user_id)
        self._resources = resources
        self._cache = WorkbookCache(resources.redis, workbook_id)
        self._spreadsheet_resource: dict[str, Any] | None = None

    def check_access(self) -> None:
        """Raise WorkbookUnavailableError unless Google lets this user read the spreadsheet."""
        self._get_spreadsheet_resource()

    def can_edit_staff(self) -> bool:
        return can_edit_protected_staff(self._get_spreadsheet_resource())

    def read_cached(self) -> WorkbookVersion:
        """Return the cached values while they are fresh. This does not check the user's access."""
        if version := self._cache.load_fresh():
            return version
        # When the cache expires, one caller reads from Google and the others wait for its result.
        with lock_workbook(self._resources, self.workbook_id, "read"):
            return self._cache.load_fresh() or self.read_fresh()

    def read_fresh(self) -> WorkbookVersion:
        url = build_spreadsheet_url(self._resources.settings.google_docs_url, self.workbook_id)
        resource = self._get_spreadsheet_resource()
        try:
            return self._read_values(
                parse_metadata(resource, spreadsheet_id=self.workbook_id, url=url)
            )
        except RejectedCallError as error:
            raise ProviderUnavailableError(
                "A tab was renamed or deleted during the read"
            ) from error

    def read_fresh_values(self) -> WorkbookVersion:
        """Read with one call to Google instead of two, while the cached tab titles still work."""
        if metadata := self._cache.load_metadata():
            with suppress(RejectedCallError, LayoutError):
                return self._read_values(metadata)
        return self.read_fresh()

    def apply_edits(
        self, edits: Iterable[Edit], *, response_range: str | None = None
    ) -> dict[str, Any]:
        """Write to a spreadsheet that this user has just read."""
        try:
            return self._resources.sheets.update_spreadsheet(
                self.credentials, self.workbook_id, edits, response_range=response_range
            )
        except (WorkbookUnavailableError, RejectedCallError) as error:
            # Google gives a viewer the same 403 as a stranger, and a 400 for a protected cell.
            raise WorkbookReadOnlyError(error.message) from error

    def _get_spreadsheet_resource(self) -> dict[str, Any]:
        if self._spreadsheet_resource is None:
            try:
                self._spreadsheet_resource = self._resources.sheets.get_spreadsheet(
                    self.credentials, self.workbook_id, fields=METADATA_FIELDS
                )
            except RejectedCallError as error:
                raise LayoutError(error.message, reason="not_a_spreadsheet") from error
        return self._spreadsheet_resource

    def _read_values(self, metadata: SpreadsheetMetadata) -> WorkbookVersion:
        read_started_at = self._cache.get_timestamp()
        ranges = [quote_tab_title(tab.title) for tab in metadata.tabs.values()]
        values_json = self._resources.sheets.get_values(self.credentials, self.workbook_id, ranges)
        content = Content(metadata, values_json)

        previous = self._load_version_seen_by_subscribers()
        content_hash = self._cache.store_content(content, read_started_at=read_started_at)
        current = parse_content(content_hash, content)
        if previous and previous.content_hash != content_hash:
            employee_ids = list_affected_employee_ids(
                previous.workbook.organization, current.workbook.organization
            )
            publish_change(self._resources.redis, self.workbook_id, employee_ids)
        return current

    def _load_version_seen_by_subscribers(self) -> WorkbookVersion | None:
        if has_subscribers(self._resources.redis, self.workbook_id):
            with suppress(LayoutError, RowLimitExceededError):
                return self._cache.load_latest()
        return None
