from typing import Any

from rest_framework import serializers

from common.serializers import LocalizedTextSerializer, MoneyField, Serializer
from orders.models import TOTAL_MAX_DIGITS
from reports import errors
from reports.periods import EARLIEST_DAY, MAX_PERIOD_DAYS, Period


def _build_sales_field() -> MoneyField:
    return MoneyField(source="sales_qar", max_digits=TOTAL_MAX_DIGITS)


class BranchQuerySerializer(Serializer):
    branchId = serializers.UUIDField(source="branch_id", required=False, help_text="Default: all of the caller's.")


class PeriodQuerySerializer(BranchQuerySerializer):
    def get_fields(self) -> dict[str, Any]:
        # Declared here because `from` is a Python keyword.
        return {
            "from": serializers.DateField(help_text="The first Qatar date."),
            "to": serializers.DateField(help_text=f"The last Qatar date. At most {MAX_PERIOD_DAYS} days in all."),
            **super().get_fields(),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        period = Period(attrs.pop("from"), attrs.pop("to"))
        if period.first_day < EARLIEST_DAY:
            raise serializers.ValidationError({"from": str(errors.PERIOD_TOO_EARLY)})
        if period.last_day < period.first_day:
            raise serializers.ValidationError({"to": str(errors.PERIOD_REVERSED)})
        if period.day_count > MAX_PERIOD_DAYS:
            raise serializers.ValidationError({"to": str(errors.PERIOD_TOO_LONG)})
        return {**attrs, "period": period}


class PeriodSalesSerializer(Serializer):
    totalQar = _build_sales_field()
    orderCount = serializers.IntegerField(source="order_count")
    averageOrderQar = MoneyField(source="average_qar", max_digits=TOTAL_MAX_DIGITS)

    def get_fields(self) -> dict[str, Any]:
        return {
            "from": serializers.DateField(source="period.first_day"),
            "to": serializers.DateField(source="period.last_day"),
            **super().get_fields(),
        }


class DaySalesSerializer(Serializer):
    date = serializers.DateField(source="day")
    totalQar = _build_sales_field()
    orderCount = serializers.IntegerField(source="order_count")


class HourOrderCountSerializer(Serializer):
    hour = serializers.IntegerField()
    orderCount = serializers.IntegerField(source="order_count")


class ProductSalesSerializer(Serializer):
    productId = serializers.UUIDField(source="product_id")
    name = LocalizedTextSerializer()
    quantity = serializers.IntegerField()
    totalQar = _build_sales_field()


class SalesReportSerializer(PeriodSalesSerializer):
    previous = PeriodSalesSerializer(help_text="The equally long period that ends on the day before `from`.")
    days = DaySalesSerializer(many=True, help_text="Every date of the period.")
    hours = HourOrderCountSerializer(many=True, help_text="Pickups in each Qatar hour, 0 to 23.")
    topProducts = ProductSalesSerializer(source="top_products", many=True, help_text="At most 10, by quantity.")
    medianAcceptSeconds = serializers.IntegerField(source="median_accept_seconds", allow_null=True)
    onTimeRate = serializers.FloatField(
        source="on_time_rate", allow_null=True, help_text="The share, 0 to 1, that was ready by `pickupAt`."
    )
    rejectedCount = serializers.IntegerField(source="rejected_count")
    cancelledCount = serializers.IntegerField(source="cancelled_count")
    noShowCount = serializers.IntegerField(source="no_show_count")


class HourSalesSerializer(Serializer):
    hour = serializers.IntegerField()
    totalQar = _build_sales_field()


class TodaySalesSerializer(Serializer):
    totalQar = _build_sales_field()
    orderCount = serializers.IntegerField(source="order_count")
    hours = HourSalesSerializer(many=True, help_text="Sales in each Qatar hour, 0 to 23.")
