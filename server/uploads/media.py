from urllib.parse import quote

from django.conf import settings


def get_media_path(storage_name: str) -> str:
    return f"/media/{quote(storage_name)}"


def get_media_url(storage_name: str) -> str | None:
    """Return the absolute URL for the value of an image column, or None if the column is empty."""
    return settings.PUBLIC_URL + get_media_path(storage_name) if storage_name else None
