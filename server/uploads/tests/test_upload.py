import re
import struct
from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image

from testing.clients import get_outcome
from uploads.tests.images import encode_image, upload_image

ROTATE_CLOCKWISE = 6
FRAME_HEADER_START = b"\xff\xc0\x00\x11\x08"


def upload_and_download(client, content):
    return client.get(upload_image(client, content).json()["url"]).getvalue()


def encode_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif.tobytes()


def encode_image_with_declared_edge(edge_pixels):
    before, marker, after = encode_image().partition(FRAME_HEADER_START)
    return before + marker + struct.pack(">HH", edge_pixels, edge_pixels) + after[4:]


def test_upload_gets_random_name(staff_client):
    assert re.fullmatch(r"http://testserver/media/[0-9a-f]{32}\.jpg", upload_image(staff_client).json()["url"])


def test_orientation_is_applied(staff_client):
    content = encode_image((40, 20), exif=encode_exif(ExifTags.Base.Orientation, ROTATE_CLOCKWISE))

    assert Image.open(BytesIO(upload_and_download(staff_client, content))).size == (20, 40)


def test_metadata_and_trailing_data_are_removed(staff_client):
    exif = encode_exif(ExifTags.Base.Artist, "private")
    content = encode_image(exif=exif, comment="private", xmp=b"private") + b"private"

    assert b"private" not in upload_and_download(staff_client, content)


def test_long_edge_is_reduced_to_1600_pixels(staff_client):
    assert Image.open(BytesIO(upload_and_download(staff_client, encode_image((3200, 100))))).size == (1600, 50)


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_image_is_stored_as_rgb(staff_client, mode):
    assert Image.open(BytesIO(upload_and_download(staff_client, encode_image(mode=mode)))).mode == "RGB"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg></svg>", encode_image(image_format="GIF"), encode_image()[:100], encode_image((200, 200))[:5000]],
    ids=["empty", "text", "gif", "truncated header", "truncated pixels"],
)
def test_file_that_is_no_complete_jpeg_is_refused(staff_client, content):
    assert get_outcome(upload_image(staff_client, content)) == (400, "invalid_image")


@pytest.mark.parametrize("edge_pixels", [5001, 65_000])
def test_excessive_pixel_count_is_refused(staff_client, edge_pixels):
    content = encode_image_with_declared_edge(edge_pixels)

    assert get_outcome(upload_image(staff_client, content)) == (400, "too_many_pixels")


@pytest.mark.parametrize(("size_bytes", "expected_status"), [(1_999_999, 201), (2_000_000, 413)])
def test_file_must_be_under_2_mb(staff_client, size_bytes, expected_status):
    assert upload_image(staff_client, encode_image().ljust(size_bytes, b"\0")).status_code == expected_status


def test_missing_file_names_field(staff_client):
    assert staff_client.post("/media", {}, format="multipart").json()["fields"].keys() == {"file"}


def test_uploads_are_limited_per_account(settings, staff_client, owner_client):
    settings.RATE_LIMITS = {"upload": (1, timedelta(hours=1))}

    statuses = [upload_image(client).status_code for client in (staff_client, staff_client, owner_client)]

    assert statuses == [201, 429, 201]
