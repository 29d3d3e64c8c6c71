from common.errors import ApiError, InvalidInputError
from common.i18n import Message
from workspaces.limits import MAX_BRANCH_COUNT

NAME_REQUIRED = Message(en="Enter a name in English or Arabic.", ar="أدخل الاسم بالعربية أو الإنجليزية.")
INVALID_PHONE = Message(en="Enter a Qatar phone number of 8 digits.", ar="أدخل رقم هاتف قطريًا من 8 أرقام.")
INCOMPLETE_PIN = Message(en="A map pin needs a latitude and a longitude.", ar="يحتاج الموقع إلى خط العرض وخط الطول.")
UNKNOWN_WEEKDAY = Message(
    en="Days are numbered from 0 (Sunday) to 6 (Saturday).", ar="تُرقَّم الأيام من 0 (الأحد) إلى 6 (السبت)."
)
EMPTY_BREAK = Message(en="A break must end after it starts.", ar="يجب أن تنتهي الاستراحة بعد بدايتها.")
BREAK_OUTSIDE_HOURS = Message(
    en="A break must be within the opening hours.", ar="يجب أن تكون الاستراحة ضمن ساعات العمل."
)
OVERLAPPING_BREAKS = Message(en="Breaks can't overlap.", ar="لا يمكن أن تتداخل الاستراحات.")
REVERSED_DATES = Message(
    en="The last day can't be before the first day.", ar="لا يمكن أن يسبق اليومُ الأخير اليومَ الأول."
)
OVERLAPPING_OVERRIDES = Message(
    en="Periods with special hours can't overlap.", ar="لا يمكن أن تتداخل فترات ساعات العمل الخاصة."
)


class FieldError(InvalidInputError):
    """A 400 for a rule that needs stored data, so a serializer cannot check it. `path` is the request's JSON key."""

    def __init__(self, path: str, message: Message) -> None:
        super().__init__(fields={path: [str(message)]})


class AlreadyOwnerError(ApiError):
    status_code = 409
    code = "already_owner"
    message = Message(en="You already own a restaurant.", ar="أنت تملك مطعمًا بالفعل.")


class BranchLimitError(ApiError):
    status_code = 409
    code = "limit_reached"
    message = Message(
        en=f"A restaurant can have up to {MAX_BRANCH_COUNT} branches.",
        ar=f"الحد الأقصى لعدد فروع المطعم هو {MAX_BRANCH_COUNT}.",
    )
