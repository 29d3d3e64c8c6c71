from django.core.exceptions import SuspiciousFileOperation
from django.core.files.storage import default_storage
from django.http import FileResponse, Http404, HttpRequest
from django.views.decorators.http import require_safe

# Each block crosses from the request thread to the event loop, so Django's 4 KB default is slow.
RESPONSE_BLOCK_BYTES = 256 * 1024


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
