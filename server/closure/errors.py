from common.errors import ApiError
from common.i18n import Message


class OwnsWorkspaceError(ApiError):
    status_code = 409
    code = "owns_workspace"
    message = Message(
        en="Transfer your restaurant to a manager, or close it, before you delete your account.",
        ar="انقل ملكية مطعمك إلى أحد المديرين أو أغلقه قبل حذف الحساب.",
    )


class HasOpenOrdersError(ApiError):
    status_code = 409
    code = "has_open_orders"
    message = Message(
        en="Finish or reject the open orders before you close the restaurant.",
        ar="أكمل الطلبات المفتوحة أو ارفضها قبل إغلاق المطعم.",
    )
