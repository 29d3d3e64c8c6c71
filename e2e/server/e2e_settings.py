"""The development settings, plus the routes through which browser tests create their data."""

from dev_settings import *  # noqa: F403

ROOT_URLCONF = "e2e_urls"
