from dataclasses import dataclass
from datetime import date, datetime, timedelta

from common.time import get_qatar_day_range

MAX_PERIOD_DAYS = 366
# Keeps the previous period inside the range of `datetime.date`.
EARLIEST_DAY = date(2000, 1, 1)


@dataclass(frozen=True)
class Period:
    """Qatar dates from `first_day` to `last_day`, both inclusive."""

    first_day: date
    last_day: date

    @property
    def day_count(self) -> int:
        return (self.last_day - self.first_day).days + 1

    def list_days(self) -> list[date]:
        return [self.first_day + timedelta(days=offset) for offset in range(self.day_count)]

    def get_instant_range(self) -> tuple[datetime, datetime]:
        return get_qatar_day_range(self.first_day)[0], get_qatar_day_range(self.last_day)[1]

    def get_previous(self) -> "Period":
        length = timedelta(days=self.day_count)
        return Period(self.first_day - length, self.last_day - length)
