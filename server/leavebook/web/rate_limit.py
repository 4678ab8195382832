import math
import time

from limits import RateLimitItemPerMinute

from leavebook.errors import RateLimitedError
from leavebook.resources import Resources


def enforce_rate_limit(resources: Resources, *, key: str, calls_per_minute: int) -> None:
    """Count one call under `key`, across all API processes."""
    limit = RateLimitItemPerMinute(calls_per_minute)
    if not resources.rate_limiter.hit(limit, key):
        reset_time = resources.rate_limiter.get_window_stats(limit, key).reset_time
        raise RateLimitedError(
            f"More than {calls_per_minute} calls in a minute",
            retry_after_seconds=max(1, math.ceil(reset_time - time.time())),
        )
