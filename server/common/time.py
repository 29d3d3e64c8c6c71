from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

import orjson

QATAR_TIMEZONE = ZoneInfo("Asia/Qatar")


def get_qatar_date(instant: datetime) -> date:
    return instant.astimezone(QATAR_TIMEZONE).date()


def get_qatar_day_start(instant: datetime) -> datetime:
    return datetime.combine(get_qatar_date(instant), time.min, QATAR_TIMEZONE)


def get_qatar_day_range(day: date) -> tuple[datetime, datetime]:
    """Return the first and the last instant of `day`, both inclusive."""
    return datetime.combine(day, time.min, QATAR_TIMEZONE), datetime.combine(day, time.max, QATAR_TIMEZONE)


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def format_instant(instant: datetime) -> str:
    """Format as `2027-01-14T20:59:00.000Z`. The fixed width lets clients order instants as strings."""
    # orjson is faster than `isoformat`, but writes either six fractional digits or none.
    whole_seconds = orjson.dumps(instant.astimezone(UTC))[1:20].decode()
    return f"{whole_seconds}.{instant.microsecond // 1000:03}Z"
