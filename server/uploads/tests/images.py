from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.effect_noise(size, 60).convert(mode).save(output, image_format, **options)
    return output.getvalue()


def build_upload_body(content=None):
    return {"file": SimpleUploadedFile("photo.jpg", encode_image() if content is None else content, "image/jpeg")}


def upload_image(client, content=None):
    return client.post("/media", build_upload_body(content), format="multipart")
