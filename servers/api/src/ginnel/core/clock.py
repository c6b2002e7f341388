from collections.abc import Callable
from datetime import UTC, datetime

type Clock = Callable[[], datetime]


def get_utc_now() -> datetime:
    return datetime.now(UTC)
