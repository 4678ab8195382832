from collections.abc import Iterator
from contextlib import contextmanager, suppress
from threading import Event, Thread
from typing import Literal

from redis import RedisError
from redis.lock import Lock

from leavebook.errors import ProviderUnavailableError
from leavebook.resources import Resources

MAX_WAIT_SECONDS = 15
RETRY_INTERVAL_SECONDS = 0.02
# The holder keeps renewing a short lease, so a process that dies blocks the others only briefly.
LEASE_SECONDS = 6
RENEWAL_INTERVAL_SECONDS = 2


@contextmanager
def lock_workbook(
    resources: Resources, workbook_id: str, purpose: Literal["read", "write", "poll"]
) -> Iterator[None]:
    """Let one thread of all processes work on a workbook."""
    lock = resources.redis.lock(
        f"workbook:{workbook_id}:{purpose}_lock",
        timeout=LEASE_SECONDS,
        blocking_timeout=MAX_WAIT_SECONDS,
        sleep=RETRY_INTERVAL_SECONDS,
        thread_local=False,
    )
    if not lock.acquire():
        raise ProviderUnavailableError(
            f"Timed out waiting for the {purpose} lock of workbook {workbook_id}",
            retry_after_seconds=2,
        )
    released = Event()
    Thread(target=_renew_lease, args=(lock, released), daemon=True).start()
    try:
        yield
    finally:
        released.set()
        # An expired or unreachable lock must not turn finished work into a failure.
        with suppress(RedisError):
            lock.release()


def _renew_lease(lock: Lock, released: Event) -> None:
    while not released.wait(RENEWAL_INTERVAL_SECONDS):
        with suppress(RedisError):
            lock.reacquire()
