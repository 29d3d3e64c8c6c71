from common.i18n import Message
from orders.models import OrderStatus, PaymentStatus

HEADERS = [
    Message(en="Order number", ar="رقم الطلب"),
    Message(en="Branch", ar="الفرع"),
    Message(en="Status", ar="الحالة"),
    Message(en="Placed", ar="وقت الطلب"),
    Message(en="Pickup time", ar="وقت الاستلام"),
    Message(en="Finished", ar="وقت الانتهاء"),
    Message(en="Customer", ar="العميل"),
    Message(en="Items", ar="المنتجات"),
    Message(en="Quantity", ar="الكمية"),
    Message(en="Total (QAR)", ar="الإجمالي (QAR)"),
    Message(en="Payment", ar="الدفع"),
    Message(en="Rejection reason", ar="سبب الرفض"),
]

STATUS_LABELS: dict[str, Message] = {
    OrderStatus.NEW: Message(en="New", ar="جديد"),
    OrderStatus.ACCEPTED: Message(en="Accepted", ar="تم القبول"),
    OrderStatus.PREPARING: Message(en="Preparing", ar="قيد التحضير"),
    OrderStatus.READY: Message(en="Ready for pickup", ar="جاهز للاستلام"),
    OrderStatus.PICKED_UP: Message(en="Picked up", ar="تم الاستلام"),
    OrderStatus.REJECTED: Message(en="Rejected", ar="تم الرفض"),
    OrderStatus.CANCELLED: Message(en="Cancelled", ar="ملغى"),
    OrderStatus.NO_SHOW: Message(en="No-show", ar="لم يحضر العميل"),
}

PAYMENT_LABELS: dict[str, Message] = {
    PaymentStatus.PAID: Message(en="Paid", ar="مدفوع"),
    PaymentStatus.PAY_AT_PICKUP: Message(en="Pay at pickup", ar="الدفع عند الاستلام"),
}
