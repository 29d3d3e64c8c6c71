"""The production settings, plus the demo data, the customer simulator and CORS for the browser preview."""

from config.settings import *  # noqa: F403
from config.settings import INSTALLED_APPS, MIDDLEWARE

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "demo", "simulator"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
ROOT_URLCONF = "dev_urls"

CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "accept-language", "content-type", "cache-control", "x-requested-with"]
CORS_EXPOSE_HEADERS = ["Date", "Retry-After", "Content-Disposition"]
