from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.serializers import validate_input
from menu_files.access import require_menu_editor
from menu_files.columns import Value, get_product_values
from menu_files.payloads import build_import_payload
from menu_files.reader import read_table
from menu_files.selectors import list_menu_products
from menu_files.serializers import (
    MenuFileQuerySerializer,
    MenuImportQuerySerializer,
    MenuImportSerializer,
    MenuUploadSerializer,
)
from menu_files.services import apply_import, plan_import
from menu_files.writer import MEDIA_TYPES, TEMPLATE_ROWS, FileFormat, write_menu_file

FILE_RESPONSES = {(200, media_type): OpenApiTypes.BINARY for media_type in MEDIA_TYPES.values()}


class DownloadView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # A file's media type in `Accept` matches no renderer, and the JSON renderer is needed for errors only.
        return super().perform_content_negotiation(request, force=True)


class MenuExportView(DownloadView):
    @extend_schema(operation_id="exportMenu", parameters=[MenuFileQuerySerializer], responses=FILE_RESPONSES)
    def get(self, request: AuthenticatedRequest, id: UUID) -> HttpResponse:
        """Download the products in menu order, without variants and images."""
        require_menu_editor(user=request.user, workspace_id=id)
        rows = (get_product_values(product).values() for product in list_menu_products(id))
        return _build_file_response(request, rows, file_stem="menu")


class MenuTemplateView(DownloadView):
    @extend_schema(operation_id="getMenuTemplate", parameters=[MenuFileQuerySerializer], responses=FILE_RESPONSES)
    def get(self, request: AuthenticatedRequest, id: UUID) -> HttpResponse:
        """Download the header row and two example products."""
        require_menu_editor(user=request.user, workspace_id=id)
        return _build_file_response(request, TEMPLATE_ROWS, file_stem="menu-template")


class MenuImportView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="importMenu",
        parameters=[MenuImportQuerySerializer],
        request=MenuUploadSerializer,
        responses=MenuImportSerializer,
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Preview or apply a file. Applying fails with 400 `import_has_errors` if any row has an error.

        An unreadable file is 400 with a code for its cause, and a file over 2,000,000 bytes is 413.
        """
        require_menu_editor(user=request.user, workspace_id=id)
        dry_run = validate_input(MenuImportQuerySerializer, request.query_params.dict())["dry_run"]
        table = read_table(validate_input(MenuUploadSerializer, request.data)["file"].read())
        if dry_run:
            plan = plan_import(workspace_id=id, table=table)
        else:
            plan = apply_import(user=request.user, workspace_id=id, table=table)
        return Response(build_import_payload(plan, applied=not dry_run))


def _build_file_response(
    request: AuthenticatedRequest, rows: Iterable[Iterable[Value]], *, file_stem: str
) -> HttpResponse:
    file_format = FileFormat(validate_input(MenuFileQuerySerializer, request.query_params)["format"])
    disposition = content_disposition_header(True, f"{file_stem}.{file_format}")
    headers = {"Content-Disposition": disposition, "Cache-Control": "no-store"}
    return HttpResponse(write_menu_file(rows, file_format), content_type=MEDIA_TYPES[file_format], headers=headers)
