from functools import partial
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction

from common.errors import BodyTooLargeError
from common.rate_limits import consume_rate_limit
from uploads.images import normalize_image
from uploads.models import Upload

FILE_SIZE_LIMIT_BYTES = 2_000_000


def store_image(*, file: "UploadedFile[bytes]", uploader_id: UUID) -> str:
    """Return the storage name of the normalized image."""
    if (file.size or 0) >= FILE_SIZE_LIMIT_BYTES:
        raise BodyTooLargeError
    consume_rate_limit("upload", subject=str(uploader_id))
    storage_name = default_storage.save(f"{uuid4().hex}.jpg", ContentFile(normalize_image(file)))
    Upload.objects.create(storage_name=storage_name, uploader_id=uploader_id)
    return storage_name


def delete_own_image(*, storage_name: str, uploader_id: UUID) -> None:
    """Delete the file after the commit, unless someone else uploaded it."""
    deleted_count, _ = Upload.objects.filter(storage_name=storage_name, uploader_id=uploader_id).delete()
    if deleted_count:
        transaction.on_commit(partial(default_storage.delete, storage_name))
