from pathlib import Path
from uuid import uuid4

from django.core.files.storage import default_storage

IMAGE_DIRECTORY = Path(__file__).parent / "images"


def store_image(relative_path: str) -> str:
    """Copy a file of IMAGE_DIRECTORY to the media storage, and return its storage name."""
    with (IMAGE_DIRECTORY / relative_path).open("rb") as file:
        return default_storage.save(f"{uuid4().hex}.jpg", file)
