from datetime import datetime

from common.errors import ApiError
from common.i18n import Message
from common.time import format_instant
from orders.models import Order
from orders.payloads import build_order_payload
from orders.rules import MAX_TOTAL_DELAY_MINUTES

DATE_REQUIRES_DONE = Message(
    en="Only finished orders can be filtered by date.", ar="التصفية بالتاريخ متاحة للطلبات المكتملة فقط."
)
INVALID_CURSOR = Message(en="This page link is not valid.", ar="رابط الصفحة غير صالح.")
INVALID_PIN = Message(en="Enter the 6-digit PIN.", ar="أدخل رمز الاستلام المكوّن من 6 أرقام.")
ONE_CODE_REQUIRED = Message(en="Enter the PIN or scan the QR code.", ar="أدخل رمز الاستلام أو امسح رمز QR.")
REJECT_REASON_REQUIRED = Message(en="Give a reason for rejecting the order.", ar="اذكر سبب الرفض.")


class OrderChangedError(ApiError):
    status_code = 409
    code = "order_changed"
    message = Message(en="Order already changed", ar="تم تحديث الطلب مسبقًا")

    def __init__(self, order: Order) -> None:
        super().__init__(order=build_order_payload(order))


class DelayLimitError(ApiError):
    status_code = 422
    code = "delay_limit_reached"
    message = Message(
        en=f"An order can be delayed by up to {MAX_TOTAL_DELAY_MINUTES} minutes in total.",
        ar=f"يمكن تأخير الطلب {MAX_TOTAL_DELAY_MINUTES} دقيقة كحد أقصى.",
    )


class CodeMismatchError(ApiError):
    status_code = 422
    code = "code_mismatch"
    message = Message(en="Code does not match this order", ar="الرمز لا يطابق هذا الطلب")


class PinLockedError(ApiError):
    status_code = 423
    code = "pin_locked"
    message = Message(
        en="Too many wrong PINs. Scan the QR code or try again later.",
        ar="محاولات خاطئة كثيرة. امسح رمز QR أو حاول لاحقًا.",
    )

    def __init__(self, order: Order, locked_until: datetime) -> None:
        super().__init__(lockedUntil=format_instant(locked_until), order=build_order_payload(order))
