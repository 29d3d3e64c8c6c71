from typing import Any
from uuid import UUID

from django.http import StreamingHttpResponse
from django.utils import timezone, translation
from django.utils.http import content_disposition_header
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from common.serializers import validate_input
from common.time import get_qatar_date
from reports import selectors
from reports.access import get_report_scope
from reports.order_export import generate_order_csv
from reports.serializers import (
    BranchQuerySerializer,
    PeriodQuerySerializer,
    SalesReportSerializer,
    TodaySalesSerializer,
)


class SalesReportView(APIView):
    @extend_schema(operation_id="getSalesReport", parameters=[PeriodQuerySerializer], responses=SalesReportSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Report on the orders that finished in the period. Sales count picked-up orders only."""
        query = validate_input(PeriodQuerySerializer, request.query_params)
        scope = get_report_scope(user=request.user, workspace_id=id, branch_id=query.get("branch_id"))
        return Response(SalesReportSerializer(selectors.get_sales_report(scope=scope, period=query["period"])).data)


class TodaySalesView(APIView):
    @extend_schema(operation_id="getTodaySales", parameters=[BranchQuerySerializer], responses=TodaySalesSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        """Sum the orders that were picked up today in Qatar."""
        query = validate_input(BranchQuerySerializer, request.query_params)
        scope = get_report_scope(user=request.user, workspace_id=id, branch_id=query.get("branch_id"))
        sales = selectors.get_today_sales(scope=scope, today=get_qatar_date(timezone.now()))
        return Response(TodaySalesSerializer(sales).data)


class OrderExportView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # `Accept: text/csv` matches no renderer, and the JSON renderer is needed for errors only.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(operation_id="exportOrders", parameters=[PeriodQuerySerializer], responses={(200, "text/csv"): str})
    def get(self, request: AuthenticatedRequest, id: UUID) -> StreamingHttpResponse:
        """Download the period's orders as CSV, in the language of Accept-Language."""
        query = validate_input(PeriodQuerySerializer, request.query_params)
        scope = get_report_scope(user=request.user, workspace_id=id, branch_id=query.get("branch_id"))
        period = query["period"]
        disposition = content_disposition_header(True, f"orders-{period.first_day}-to-{period.last_day}.csv")
        return StreamingHttpResponse(
            generate_order_csv(scope=scope, period=period, language=translation.get_language_from_request(request)),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": disposition, "Cache-Control": "no-store"},
        )
