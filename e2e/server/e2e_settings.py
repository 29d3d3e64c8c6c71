"""The development settings, plus the routes through which browser tests create their data."""

from datetime import timedelta

from config.settings import RATE_LIMITS
from dev_settings import *  # noqa: F403

ROOT_URLCONF = "e2e_urls"

# Every browser test connects from loopback.
PER_IP_LIMIT = (10_000, timedelta(hours=1))
RATE_LIMITS = {**RATE_LIMITS, "registration_per_ip": PER_IP_LIMIT, "reset_mail_per_ip": PER_IP_LIMIT}
