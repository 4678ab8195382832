"""Tells every API process, over Redis, whose view of a workbook has changed."""

import secrets
from collections.abc import Iterable
from datetime import timedelta

import orjson
from redis import Redis

# Longer than any ETag that depends on the revision is kept.
REVISION_LIFETIME = timedelta(days=2)


def get_workbook_channel(workbook_id: str) -> str:
    return f"workbook:{workbook_id}:events"


def get_revision_key(workbook_id: str) -> str:
    """Return the key of a value that changes with each event, which invalidates stored ETags."""
    return f"workbook:{workbook_id}:revision"


def publish_change(redis: Redis, workbook_id: str, employee_ids: Iterable[str]) -> None:
    redis.set(get_revision_key(workbook_id), secrets.token_hex(8), ex=REVISION_LIFETIME)
    redis.publish(get_workbook_channel(workbook_id), orjson.dumps(list(employee_ids)))


def has_subscribers(redis: Redis, workbook_id: str) -> bool:
    [(_, subscriber_count)] = redis.pubsub_numsub(get_workbook_channel(workbook_id))
    return subscriber_count > 0


def is_addressed_to(message_data: bytes, employee_id: str) -> bool:
    return employee_id in orjson.loads(message_data)
