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


class BranchHasOpenOrdersError(HasOpenOrdersError):
    message = Message(
        en="Finish or reject this branch's open orders before you archive it.",
        ar="أكمل الطلبات المفتوحة في هذا الفرع أو ارفضها قبل أرشفته.",
    )


class LastBranchError(ApiError):
    status_code = 409
    code = "last_branch"
    message = Message(
        en="You can't archive your only branch. Pause its orders instead.",
        ar="لا يمكن أرشفة فرعك الوحيد. يمكنك إيقاف طلباته مؤقتًا.",
    )
