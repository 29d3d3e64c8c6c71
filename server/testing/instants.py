from datetime import timedelta

from django.utils import timezone

from common.time import format_instant


def format_minutes_from_now(minutes):
    return format_instant(timezone.now() + timedelta(minutes=minutes))
