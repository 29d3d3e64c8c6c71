from common.errors import ApiError
from common.i18n import Message

DUPLICATE_OPTION = Message(en="An option can be chosen only once.", ar="لا يمكن تحديد الخيار أكثر من مرة.")


class IdempotencyConflictError(ApiError):
    status_code = 409
    code = "idempotency_conflict"
    message = Message(en="This key was already used for a different order.", ar="استُخدم هذا المفتاح مسبقًا لطلب آخر.")


class OrderRefusedError(ApiError):
    status_code = 422


class BranchNotFoundError(OrderRefusedError):
    code = "branch_not_found"
    message = Message(en="This branch does not exist.", ar="هذا الفرع غير موجود.")


class WorkspaceNotActiveError(OrderRefusedError):
    code = "workspace_not_active"
    message = Message(en="This restaurant is not taking orders.", ar="هذا المطعم لا يستقبل الطلبات.")


class BranchArchivedError(OrderRefusedError):
    code = "branch_archived"
    message = Message(en="This branch no longer takes orders.", ar="هذا الفرع لم يعد يستقبل الطلبات.")


class BranchPausedError(OrderRefusedError):
    code = "branch_paused"
    message = Message(en="This branch has paused orders.", ar="أوقف هذا الفرع الطلبات مؤقتًا.")


class BranchClosedError(OrderRefusedError):
    code = "branch_closed"
    message = Message(en="This branch is closed at the pickup time.", ar="الفرع مغلق في وقت الاستلام.")


class PickupTooEarlyError(OrderRefusedError):
    code = "pickup_too_early"
    message = Message(en="The order cannot be ready by the pickup time.", ar="لا يمكن تحضير الطلب قبل وقت الاستلام.")


class PickupTooLateError(OrderRefusedError):
    code = "pickup_too_late"
    message = Message(en="Pickup must be within 12 hours.", ar="يجب أن يكون وقت الاستلام خلال 12 ساعة.")


class ProductUnavailableError(OrderRefusedError):
    code = "product_unavailable"
    message = Message(en="A product in this order is unavailable.", ar="أحد منتجات الطلب غير متوفر.")


class ProductSoldOutError(OrderRefusedError):
    code = "product_sold_out"
    message = Message(en="A product in this order is sold out.", ar="نفدت الكمية من أحد منتجات الطلب.")


class OptionUnavailableError(OrderRefusedError):
    code = "option_unavailable"
    message = Message(en="An option in this order is unavailable.", ar="أحد خيارات الطلب غير متوفر.")


class InvalidOptionsError(OrderRefusedError):
    code = "invalid_options"
    message = Message(
        en="A product has too few or too many options chosen.",
        ar="عدد الخيارات المحددة لأحد المنتجات أقل أو أكثر من المسموح.",
    )
