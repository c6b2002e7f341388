from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

START_TIME = datetime(2027, 1, 16, 19, 0, tzinfo=UTC)


@dataclass
class FakeClock:
    now: datetime = START_TIME

    def __call__(self) -> datetime:
        return self.now

    def advance(self, duration: timedelta) -> None:
        self.now += duration
