from common.errors import ApiError
from common.i18n import Message
from menu.limits import MAX_CATEGORY_COUNT, MAX_PRODUCT_COUNT

UNKNOWN_CATEGORY = Message(
    en="This category is no longer on the menu. Choose another.", ar="لم تعد هذه الفئة في القائمة. اختر فئة أخرى."
)
UNKNOWN_GROUP = Message(
    en="This group is no longer on the product. Remove it and add it again.",
    ar="لم تعد هذه المجموعة في المنتج. احذفها ثم أضفها من جديد.",
)
UNKNOWN_OPTION = Message(
    en="This option is no longer in the group. Remove it and add it again.",
    ar="لم يعد هذا الخيار في المجموعة. احذفه ثم أضفه من جديد.",
)
DUPLICATE_ENTRY = Message(en="Each item can be listed only once.", ar="لا يمكن إدراج العنصر أكثر من مرة.")
REQUIRED_WITHOUT_MIN = Message(
    en="A required group needs a minimum of at least 1.", ar="يجب ألا يقل الحد الأدنى للمجموعة الإلزامية عن 1."
)
MIN_ABOVE_MAX = Message(
    en="The minimum can't be more than the maximum.", ar="لا يمكن أن يزيد الحد الأدنى على الحد الأقصى."
)
MAX_ABOVE_OPTION_COUNT = Message(
    en="The maximum can't be more than the number of options.", ar="لا يمكن أن يزيد الحد الأقصى على عدد الخيارات."
)
END_TIME_IN_PAST = Message(en="Choose a time in the future.", ar="اختر وقتًا في المستقبل.")
END_TIME_WHILE_AVAILABLE = Message(
    en="Only an unavailable item can have a return time.", ar="يُحدَّد وقت العودة للعنصر غير المتوفر فقط."
)


class CategoryNotEmptyError(ApiError):
    status_code = 409
    code = "category_not_empty"
    message = Message(en="Move or delete this category's products first.", ar="انقل منتجات هذه الفئة أو احذفها أولًا.")


class CategoriesChangedError(ApiError):
    status_code = 409
    code = "categories_changed"
    message = Message(
        en="The categories have changed. Check them and try again.", ar="تغيّرت الفئات. راجعها ثم حاول مرة أخرى."
    )


class CategoryLimitError(ApiError):
    status_code = 409
    code = "limit_reached"
    message = Message(
        en=f"A menu can have up to {MAX_CATEGORY_COUNT} categories.",
        ar=f"الحد الأقصى لعدد فئات القائمة هو {MAX_CATEGORY_COUNT}.",
    )


class ProductLimitError(ApiError):
    status_code = 409
    code = "limit_reached"
    message = Message(
        en=f"A menu can have up to {MAX_PRODUCT_COUNT:,} products.",
        ar=f"الحد الأقصى لعدد منتجات القائمة هو {MAX_PRODUCT_COUNT:,}.",
    )
