from typing import Any

from rest_framework import serializers

from uploads.media import get_media_url


class MediaUrlField(serializers.URLField):
    """Presents an image column as an absolute URL, or null when it is empty."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, read_only=True, **kwargs)

    def to_representation(self, value: str) -> Any:
        return get_media_url(value)
