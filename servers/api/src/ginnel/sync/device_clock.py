from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.accounts import repository as accounts_repository
from ginnel.accounts.models import Login
from ginnel.core.schemas import MAX_TIMESTAMP_YEAR, MIN_TIMESTAMP_YEAR

# Longer than any request timeout, so that latency is never mistaken for a clock change.
CLOCK_TOLERANCE = timedelta(seconds=60)

_MIN_TIMESTAMP = datetime(MIN_TIMESTAMP_YEAR, 1, 1, tzinfo=UTC)
_MAX_TIMESTAMP = datetime(MAX_TIMESTAMP_YEAR, 12, 31, tzinfo=UTC)


@dataclass(frozen=True)
class DeviceClock:
    """Converts timestamps between one device's clock and the server's."""

    offset: timedelta
    server_now: datetime

    def convert_to_server_time(self, device_time: datetime) -> datetime:
        server_time = _clamp_timestamp(device_time + self.offset)
        # A write dated in the future would otherwise win against every edit until that date.
        return self.server_now if server_time > self.server_now + CLOCK_TOLERANCE else server_time

    def convert_to_device_time(self, server_time: datetime) -> datetime:
        return _clamp_timestamp(server_time - self.offset)


async def calibrate_device_clock(
    session: AsyncSession, login: Login, sent_at: datetime | None, now: datetime
) -> DeviceClock:
    """Return the clock of `login`'s device, re-measured if `sent_at` shows that it has changed.

    `now - sent_at` includes the request's latency. Applied afresh to each request, it would give
    a retried write a new time, and could order a delete after its own undo. The stored offset
    therefore stays until a measurement differs from it by more than `CLOCK_TOLERANCE`.
    """
    offset = login.clock_offset
    if sent_at is not None and abs(now - sent_at - offset) > CLOCK_TOLERANCE:
        offset = timedelta(seconds=round((now - sent_at).total_seconds()))
        await accounts_repository.set_clock_offset(session, login.id, offset)
    return DeviceClock(offset, now)


def _clamp_timestamp(timestamp: datetime) -> datetime:
    """Keep `timestamp` in the API's range, which a clock that is decades wrong can leave."""
    return min(max(timestamp, _MIN_TIMESTAMP), _MAX_TIMESTAMP)
