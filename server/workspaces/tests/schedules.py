from datetime import datetime

from common.time import QATAR_TIMEZONE

THURSDAY, FRIDAY = "4", "5"


def parse_qatar_time(text):
    """Parse "DD HH:MM" in January 2027, when the 14th is a Thursday."""
    return datetime.fromisoformat(f"2027-01-{text}").replace(tzinfo=QATAR_TIMEZONE)


def build_day(opening, closing, *breaks):
    return {"open": opening, "close": closing, "breaks": [{"start": start, "end": end} for start, end in breaks]}


def build_override(start_date, end_date, hours=None):
    return {"startDate": start_date, "endDate": end_date, "hours": hours}
