"""Chooses the workbooks to poll, within half of Google's read quota."""

import math
from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from redis import Redis
from sqlalchemy import exists, select

from leavebook.config import Settings
from leavebook.polling.presence import list_open_workbook_ids
from leavebook.resources import Resources
from leavebook.workbooks.models import ConnectedWorkbook, Membership

QUOTA_SHARE = 0.5
# Open workbooks take at most this much of the polling budget, so idle ones still get their mail.
MAX_OPEN_SHARE = 0.9
# An idle workbook's tab titles have left the cache, so its poll also reads the metadata.
READS_PER_IDLE_POLL = 2
MAX_UNUSED_DURATION = timedelta(days=30)


@dataclass(frozen=True)
class PollRates:
    # Between two polls of one open workbook.
    open_interval_seconds: float
    # Between the polls of any two idle workbooks.
    idle_spacing_seconds: float


def calculate_poll_rates(settings: Settings, open_count: int) -> PollRates:
    reads_per_second = settings.google_reads_per_minute * QUOTA_SHARE / 60
    open_interval_seconds = max(
        settings.open_poll_interval_seconds, open_count / (reads_per_second * MAX_OPEN_SHARE)
    )
    idle_reads_per_second = reads_per_second - open_count / open_interval_seconds
    return PollRates(open_interval_seconds, READS_PER_IDLE_POLL / idle_reads_per_second)


def claim_due_workbooks(resources: Resources) -> list[str]:
    """Return the IDs to poll now. Concurrent schedulers never get the same one."""
    redis = resources.redis
    open_ids = list_open_workbook_ids(redis)
    rates = calculate_poll_rates(resources.settings, len(open_ids))
    due_ids = [
        workbook_id
        for workbook_id in open_ids
        if _claim_interval(redis, f"workbook:{workbook_id}:polled", rates.open_interval_seconds)
    ]
    if _claim_interval(redis, "idle_polled", rates.idle_spacing_seconds):
        due_ids += _claim_idle_workbook(resources, open_ids)
    return due_ids


def _claim_interval(redis: Redis, key: str, interval_seconds: float) -> bool:
    """Return True at most once in `interval_seconds`."""
    return bool(redis.set(key, 1, nx=True, px=math.ceil(interval_seconds * 1000)))


def _claim_idle_workbook(resources: Resources, open_ids: Collection[str]) -> list[str]:
    now = datetime.now(UTC)
    idle_interval = timedelta(seconds=resources.settings.idle_poll_interval_seconds)
    is_in_use = exists().where(
        Membership.workbook_id == ConnectedWorkbook.id,
        Membership.last_used_on >= (now - MAX_UNUSED_DURATION).date(),
    )
    with resources.database.begin() as session:
        workbook = session.scalar(
            select(ConnectedWorkbook)
            .where(ConnectedWorkbook.polled_at <= now - idle_interval)
            .where(ConnectedWorkbook.id.not_in(open_ids), is_in_use)
            .order_by(ConnectedWorkbook.polled_at)
            .limit(1)
            .with_for_update()
        )
        if workbook is None:
            return []
        workbook.polled_at = now
    return [workbook.id]
