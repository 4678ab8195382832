from datetime import UTC, datetime, time, timedelta
from typing import cast

from redis import Redis

from leavebook.notifications.events import get_revision_key
from leavebook.spreadsheet.workbook import Workbook
from leavebook.workbooks.cache import get_fresh_hash_key


class EtagStore:
    """Remembers a user's last ETag with the inputs of its snapshot, for a 304 in one lookup."""

    def __init__(self, redis: Redis, workbook_id: str, user_id: int) -> None:
        self._redis = redis
        self._etag_key = f"workbook:{workbook_id}:etag:{user_id}"
        self._fresh_hash_key = get_fresh_hash_key(workbook_id)
        self._revision_key = get_revision_key(workbook_id)

    def is_current(self, etag: str) -> bool:
        values = self._redis.mget(self._etag_key, self._fresh_hash_key, self._revision_key)
        entry, fresh_hash, revision = cast(list[bytes | None], values)
        return fresh_hash is not None and entry == _build_entry(etag, fresh_hash, revision)

    def get_revision(self) -> bytes | None:
        return cast(bytes | None, self._redis.get(self._revision_key))

    def save_etag(
        self, etag: str, *, workbook: Workbook, content_hash: bytes, revision: bytes | None
    ) -> None:
        # A snapshot also depends on the date, so its ETag expires at the workbook's midnight.
        tomorrow = workbook.get_today() + timedelta(days=1)
        lifetime = datetime.combine(tomorrow, time.min, workbook.time_zone) - datetime.now(UTC)
        entry = _build_entry(etag, content_hash, revision)
        self._redis.set(self._etag_key, entry, px=max(lifetime, timedelta(milliseconds=1)))

    def delete_etag(self) -> None:
        self._redis.delete(self._etag_key)


def _build_entry(etag: str, content_hash: bytes, revision: bytes | None) -> bytes:
    return b" ".join([content_hash, revision or b"", etag.encode()])
