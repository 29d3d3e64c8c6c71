"""Production settings. An environment variable without a default is required at start-up."""

from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ

from config.log_config import LOG_CONFIG

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY: str = env.str("SECRET_KEY")
MARKETPLACE_API_KEY: str = env.str("MARKETPLACE_API_KEY")
MARKETPLACE_WEBHOOK_URL: str = env.str("MARKETPLACE_WEBHOOK_URL", default="")
MARKETPLACE_WEBHOOK_SECRET: str = env.str("MARKETPLACE_WEBHOOK_SECRET") if MARKETPLACE_WEBHOOK_URL else ""
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL: str = env.str("REDIS_URL")
REDIS_KEY_PREFIX: str = env.str("REDIS_KEY_PREFIX", default="tafaddal")
REQUEST_THREAD_COUNT: int = env.int("REQUEST_THREAD_COUNT", default=4)

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "common",
    "mail",
    "uploads",
    "accounts",
    "workspaces",
    "activity",
    "team",
    "menu",
    "menu_files",
    "webhooks",
    "orders",
    "reports",
    "closure",
    "marketplace",
]

# HTTP

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
# A 2,000,000-byte upload plus its multipart framing.
MAX_REQUEST_BODY_BYTES = 2_100_000

# Health probes reach a process through loopback, without TLS.
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname, "localhost", "127.0.0.1"]
SECURE_REDIRECT_EXEMPT = [r"^health$", r"^ready$"]
SECURE_SSL_REDIRECT = PUBLIC_URL.startswith("https://")
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60 if SECURE_SSL_REDIRECT else 0
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
# W003 asks for CSRF middleware. No route sets or reads a cookie, so a cross-site request carries no authority.
SILENCED_SYSTEM_CHECKS = ["security.W003"]

# Storage

DATABASES: dict[str, dict[str, Any]] = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["ENGINE"] = "common.database"
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
# The wait for a connection after which a request gets a 503.
DATABASE_TIMEOUT_SECONDS = 2
DATABASES["default"].setdefault("OPTIONS", {}).update(
    connect_timeout=DATABASE_TIMEOUT_SECONDS,
    pool={
        "min_size": 1,
        # One connection for each request thread, and one for the thread that authorizes streams.
        "max_size": REQUEST_THREAD_COUNT + 1,
        "timeout": DATABASE_TIMEOUT_SECONDS,
        # Ends the pool's exponential backoff early. The next request then starts a new attempt without delay.
        "reconnect_timeout": DATABASE_TIMEOUT_SECONDS,
    },
)
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

MEDIA_ROOT: str = env.str("MEDIA_ROOT")

# Accounts

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["accounts.hashers.SingleThreadArgon2Hasher"]
SESSION_LIFETIME = timedelta(days=30)
SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": SESSION_LIFETIME}

RATE_LIMIT_KEY_PREFIX = f"{REDIS_KEY_PREFIX}:rate-limits"
# The maximum count and its window. A per-IP limit must fit a restaurant's whole staff on one Wi-Fi.
RATE_LIMITS = {
    "registration_per_ip": (60, timedelta(hours=1)),
    "failed_sign_in": (10, timedelta(minutes=15)),
    "reset_mail_per_ip": (60, timedelta(hours=1)),
    "reset_mail": (5, timedelta(hours=1)),
    "invite_mail": (200, timedelta(hours=1)),
    "upload": (300, timedelta(hours=1)),
}

# Mail

globals().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 15
DEFAULT_FROM_EMAIL: str = env.str("EMAIL_FROM", default=f"Tafaddal Partner <no-reply@{urlsplit(PUBLIC_URL).hostname}>")

# Language and time

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("ar", "العربية")]
TIME_ZONE = "Asia/Qatar"
USE_TZ = True

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["accounts.authentication.HasVerifiedEmail"],
    "DEFAULT_PARSER_CLASSES": ["common.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["common.json.JsonRenderer"],
    "DEFAULT_SCHEMA_CLASS": "config.openapi.OperationSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "common.exception_handler.handle_exception",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Tafaddal Partner API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    # A PATCH serializer declares its optional fields; the status PATCH has required ones.
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "ActivityKind": "workspaces.models.ActivityKind",
        "BranchOpenState": "workspaces.hours.BranchOpenState",
        "BusyExtraMinutes": "workspaces.models.BusyExtraMinutes",
        "DelayMinutes": "orders.models.DelayMinutes",
        "DevicePlatform": "accounts.models.DevicePlatform",
        "Locale": "accounts.models.Locale",
        "OrderStatus": "orders.models.OrderStatus",
        "PauseMinutes": "workspaces.models.PauseMinutes",
        "PaymentStatus": "orders.models.PaymentStatus",
        "Role": "workspaces.models.Role",
        "WorkspaceStatus": "workspaces.models.WorkspaceStatus",
    },
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enums", "config.openapi.add_stream_operation"],
}

# Live updates and background work

STREAM_PING_SECONDS: float = 15
STREAM_LIFETIME_SECONDS: float = 300
# One account may be signed in on every device of a restaurant.
MAX_STREAMS_PER_USER: int = env.int("MAX_STREAMS_PER_USER", default=100)

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the layer's 5-second blocking read.
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 2, "socket_timeout": 10}],
            "prefix": f"{REDIS_KEY_PREFIX}:channels",
            # All streams of a process share one queue.
            "capacity": 10_000,
            "group_expiry": int(2 * STREAM_LIFETIME_SECONDS),
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:celery:", "socket_connect_timeout": 2}
CELERY_TASK_IGNORE_RESULT = True

LOGGING = LOG_CONFIG
