"""Which workbooks are open on a phone. Entries expire, so a crashed API process leaves none."""

import time
from typing import cast

from redis import Redis

SOCKETS_KEY = "open_sockets"
HEARTBEAT_INTERVAL_SECONDS = 20
ENTRY_LIFETIME_SECONDS = 3 * HEARTBEAT_INTERVAL_SECONDS


def mark_socket_open(redis: Redis, workbook_id: str, socket_id: str) -> None:
    redis.zadd(SOCKETS_KEY, {f"{workbook_id}/{socket_id}": time.time() + ENTRY_LIFETIME_SECONDS})


def mark_socket_closed(redis: Redis, workbook_id: str, socket_id: str) -> None:
    redis.zrem(SOCKETS_KEY, f"{workbook_id}/{socket_id}")


def list_open_workbook_ids(redis: Redis) -> set[str]:
    redis.zremrangebyscore(SOCKETS_KEY, 0, time.time())
    entries = cast(list[bytes], redis.zrange(SOCKETS_KEY, 0, -1))
    return {entry.decode().partition("/")[0] for entry in entries}
