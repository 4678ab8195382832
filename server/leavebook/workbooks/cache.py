"""The cell values of each workbook in Redis, shared by all of its users and all processes."""

import hashlib
from dataclasses import dataclass
from datetime import timedelta
from threading import Lock
from typing import cast

from cachetools import TTLCache
from pydantic import TypeAdapter
from redis import Redis
from redis.client import Pipeline

from leavebook.integrations.google_sheets import decode_values
from leavebook.spreadsheet.metadata import SpreadsheetMetadata
from leavebook.spreadsheet.parser import parse_workbook
from leavebook.spreadsheet.workbook import Workbook

FRESH_DURATION = timedelta(seconds=30)
# Stale values are never served. They are kept to tell what the next read has changed.
RETENTION_DURATION = timedelta(minutes=10)
MAX_PARSED_ROW_COUNT = 130_000

metadata_adapter = TypeAdapter(SpreadsheetMetadata)


@dataclass(frozen=True)
class Content:
    """One read of a spreadsheet. Most reads find no change, and are hashed but never decoded."""

    metadata: SpreadsheetMetadata
    values_json: bytes


@dataclass(frozen=True)
class WorkbookVersion:
    content_hash: bytes
    workbook: Workbook


# This process's latest parse of each workbook, by workbook ID.
_parsed_versions: TTLCache[str, WorkbookVersion] = TTLCache(
    maxsize=MAX_PARSED_ROW_COUNT,
    ttl=RETENTION_DURATION.total_seconds(),
    getsizeof=lambda version: sum(tab.row_count for tab in version.workbook.tabs.values()),
)
_parsed_versions_lock = Lock()


def get_fresh_hash_key(workbook_id: str) -> str:
    return f"workbook:{workbook_id}:fresh_values_hash"


def parse_content(content_hash: bytes, content: Content) -> WorkbookVersion:
    """Parse `content`, unless this process has already parsed the same values."""
    metadata = content.metadata
    if version := _find_parsed_version(metadata.id, content_hash):
        return version
    columns_by_tab = dict(zip(metadata.tabs, decode_values(content.values_json), strict=False))
    version = WorkbookVersion(content_hash, parse_workbook(metadata, columns_by_tab))
    with _parsed_versions_lock:
        _parsed_versions[metadata.id] = version
    return version


class WorkbookCache:
    def __init__(self, redis: Redis, workbook_id: str) -> None:
        self._redis = redis
        self._workbook_id = workbook_id
        self._content_key = f"workbook:{workbook_id}:values"
        self._fresh_hash_key = get_fresh_hash_key(workbook_id)

    def get_timestamp(self) -> int:
        """Return Redis's clock in microseconds, which orders reads across machines."""
        seconds, microseconds = self._redis.time()
        return seconds * 1_000_000 + microseconds

    def load_fresh(self) -> WorkbookVersion | None:
        fresh_hash = cast(bytes | None, self._redis.get(self._fresh_hash_key))
        if fresh_hash is None:
            return None
        return _find_parsed_version(self._workbook_id, fresh_hash) or self.load_latest()

    def load_latest(self) -> WorkbookVersion | None:
        [content_hash] = self._load_fields("hash")
        if version := _find_parsed_version(self._workbook_id, content_hash):
            return version
        content_hash, metadata_json, values_json = self._load_fields("hash", "metadata", "values")
        if content_hash is None or metadata_json is None or values_json is None:
            return None
        metadata = metadata_adapter.validate_json(metadata_json)
        return parse_content(content_hash, Content(metadata, values_json))

    def load_metadata(self) -> SpreadsheetMetadata | None:
        [metadata_json] = self._load_fields("metadata")
        return metadata_adapter.validate_json(metadata_json) if metadata_json else None

    def store_content(self, content: Content, *, read_started_at: int) -> bytes:
        """Store `content`, unless a read that started later is stored. Return its hash."""
        metadata_json = metadata_adapter.dump_json(content.metadata)
        content_hash = hashlib.sha256(metadata_json + content.values_json).hexdigest().encode()

        def store_if_newest(pipeline: Pipeline) -> None:
            [stored_timestamp] = self._load_fields("read_started_at")
            if int(stored_timestamp or 0) > read_started_at:
                return
            pipeline.multi()
            pipeline.hset(
                self._content_key,
                mapping={
                    "read_started_at": read_started_at,
                    "hash": content_hash,
                    "metadata": metadata_json,
                    "values": content.values_json,
                },
            )
            pipeline.expire(self._content_key, RETENTION_DURATION)
            pipeline.set(self._fresh_hash_key, content_hash, ex=FRESH_DURATION)

        self._redis.transaction(store_if_newest, self._content_key)
        return content_hash

    def _load_fields(self, *names: str) -> list[bytes | None]:
        return cast(list[bytes | None], self._redis.hmget(self._content_key, names))


def _find_parsed_version(workbook_id: str, content_hash: bytes | None) -> WorkbookVersion | None:
    with _parsed_versions_lock:
        version = _parsed_versions.get(workbook_id)
    return version if version and version.content_hash == content_hash else None
