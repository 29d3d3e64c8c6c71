from typing import Any

from rest_framework import serializers

from common.i18n import Message
from common.serializers import Serializer
from uploads.media import find_storage_name, get_media_url

UNKNOWN_IMAGE = Message(en="Upload the image again.", ar="ارفع الصورة مرة أخرى.")


class MediaUrlField(serializers.URLField):
    """Presents an image column as an absolute URL, or null when it is empty."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_null=True, read_only=True, **kwargs)

    def to_representation(self, value: str) -> Any:
        return get_media_url(value)


class MediaUrlInputField(serializers.CharField):
    """Turns a URL that `POST /media` issued into its storage name, and null into an empty image column."""

    def __init__(self, *, required: bool = False, **kwargs: Any) -> None:
        super().__init__(allow_null=True, required=required, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> str:
        url = super().run_validation(data)
        if url is None:
            return ""
        storage_name = find_storage_name(url)
        if storage_name is None:
            raise serializers.ValidationError(str(UNKNOWN_IMAGE))
        return storage_name


class UploadSerializer(Serializer):
    file = serializers.FileField(write_only=True, allow_empty_file=True)
    url = serializers.URLField(read_only=True)
