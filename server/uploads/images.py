from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from uploads.errors import InvalidImageError, TooManyPixelsError

MAX_PIXEL_COUNT = 25_000_000
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 85


def normalize_image(file: IO[bytes]) -> bytes:
    """Re-encode a JPEG upright, within MAX_EDGE_PIXELS and without metadata."""
    try:
        image = _decode_image(file)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, SyntaxError, TypeError, ValueError) as error:
        raise InvalidImageError from error
    # Pillow would write the source's comment from `info`.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(file: IO[bytes]) -> Image.Image:
    # `open` reads only the header, so the pixel count is checked before memory is allocated.
    image = Image.open(file, formats=["JPEG"])
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise TooManyPixelsError
    image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    return ImageOps.exif_transpose(image).convert("RGB")
