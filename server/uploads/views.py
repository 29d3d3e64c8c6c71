from typing import cast
from uuid import UUID

from django.core.exceptions import SuspiciousFileOperation
from django.core.files.storage import default_storage
from django.http import FileResponse, Http404, HttpRequest
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from common.serializers import validate_input
from uploads.media import get_media_url
from uploads.serializers import UploadSerializer
from uploads.services import store_image

# Each block crosses from the request thread to the event loop, so Django's 4 KB default is slow.
RESPONSE_BLOCK_BYTES = 256 * 1024


class UploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(operation_id="uploadImage", request=UploadSerializer, responses={201: UploadSerializer})
    def post(self, request: Request) -> Response:
        """Store a JPEG. 400 `invalid_image` or `too_many_pixels`; 413 from 2,000,000 bytes."""
        file = validate_input(UploadSerializer, request.data)["file"]
        storage_name = store_image(file=file, uploader_id=cast("UUID", request.user.pk))
        return Response({"url": get_media_url(storage_name)}, status=201)


@require_safe
def serve_media(request: HttpRequest, name: str) -> FileResponse:
    try:
        file = default_storage.open(name)
    except (OSError, ValueError, SuspiciousFileOperation) as error:
        raise Http404 from error
    # A storage name is never reused for different content.
    response = FileResponse(file, headers={"Cache-Control": "public, max-age=31536000, immutable"})
    response.block_size = RESPONSE_BLOCK_BYTES
    return response
