import re
from urllib.parse import quote

from django.conf import settings
from django.core.files.storage import default_storage

STORAGE_NAME_PATTERN = re.compile(r"[0-9a-f]{32}\.jpg")


def get_media_path(storage_name: str) -> str:
    return f"/media/{quote(storage_name)}"


def get_media_url(storage_name: str) -> str | None:
    """Return the absolute URL for the value of an image column, or None if the column is empty."""
    return settings.PUBLIC_URL + get_media_path(storage_name) if storage_name else None


def find_storage_name(url: str) -> str | None:
    """Return the storage name behind a URL that `POST /media` issued, or None for any other URL."""
    storage_name = url.rpartition("/")[2]
    if not STORAGE_NAME_PATTERN.fullmatch(storage_name) or url != get_media_url(storage_name):
        return None
    return storage_name if default_storage.exists(storage_name) else None
