import time
from collections.abc import Callable

MINUTE_MS = 60_000
HOUR_MS = 60 * MINUTE_MS
DAY_MS = 24 * HOUR_MS

Clock = Callable[[], int]


def get_current_time() -> int:
    """Return the current time in epoch milliseconds."""
    return time.time_ns() // 1_000_000
