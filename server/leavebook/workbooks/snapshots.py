"""Answers conditional snapshot requests with as few Google reads as possible."""

import hashlib
from dataclasses import dataclass

import orjson

from leavebook.workbooks.access import Viewer, WorkbookAccess
from leavebook.workbooks.views import build_snapshot


@dataclass(frozen=True)
class SnapshotReply:
    etag: str
    # None when the caller already has this snapshot.
    body: bytes | None = None


def get_snapshot(
    access: WorkbookAccess, *, known_etag: str | None, bypass_cache: bool
) -> SnapshotReply:
    if known_etag and not bypass_cache and _is_unchanged(access, known_etag):
        return SnapshotReply(known_etag)
    reply = _build_reply(access, access.open_verified(bypass_cache=bypass_cache))
    return SnapshotReply(reply.etag) if reply.etag == known_etag else reply


def _is_unchanged(access: WorkbookAccess, known_etag: str) -> bool:
    if access.etags.is_current(known_etag):
        return True
    # Most changes to a sheet, such as a colleague's new request, are invisible to this viewer.
    return _build_reply(access, access.open_unverified()).etag == known_etag


def _build_reply(access: WorkbookAccess, viewer: Viewer) -> SnapshotReply:
    # Read before the snapshot is built, so that an event in between invalidates the saved ETag.
    revision = access.etags.get_revision()
    body = orjson.dumps(build_snapshot(access.resources, viewer), option=orjson.OPT_UTC_Z)
    etag = f'"{hashlib.sha256(body).hexdigest()[:32]}"'
    access.etags.save_etag(
        etag, workbook=viewer.workbook, content_hash=viewer.content_hash, revision=revision
    )
    return SnapshotReply(etag, body)
