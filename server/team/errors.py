from common.errors import ApiError
from common.i18n import Message
from team.limits import MAX_MEMBER_COUNT, MAX_PENDING_INVITE_COUNT

ALREADY_MEMBER = Message(en="This person is already on the team.", ar="هذا الشخص ضمن فريق العمل بالفعل.")
ALREADY_INVITED = Message(en="This address already has an invitation.", ar="أُرسلت دعوة إلى هذا البريد مسبقًا.")
UNKNOWN_BRANCH = Message(en="Choose from this restaurant's branches.", ar="اختر من فروع هذا المطعم.")
OWNER_ROLE_NOT_ASSIGNABLE = Message(
    en="A restaurant has one owner. Choose manager or staff.", ar="للمطعم مالك واحد. اختر مديرًا أو موظفًا."
)
NOT_A_MANAGER = Message(en="Choose one of this restaurant's managers.", ar="اختر أحد مديري هذا المطعم.")


class MemberLimitError(ApiError):
    status_code = 409
    code = "member_limit_reached"
    message = Message(
        en=f"A team can have up to {MAX_MEMBER_COUNT} members, including invitations.",
        ar=f"الحد الأقصى لأعضاء فريق العمل هو {MAX_MEMBER_COUNT}، بما في ذلك الدعوات.",
    )


class InviteLimitError(ApiError):
    status_code = 409
    code = "invite_limit_reached"
    message = Message(
        en=f"Up to {MAX_PENDING_INVITE_COUNT} invitations can be pending. Revoke one first.",
        ar=f"الحد الأقصى للدعوات المعلّقة هو {MAX_PENDING_INVITE_COUNT}. ألغِ إحداها أولًا.",
    )


class ManagerOwnsWorkspaceError(ApiError):
    status_code = 409
    code = "manager_owns_workspace"
    message = Message(
        en="This manager already owns another restaurant. Choose someone else.",
        ar="هذا المدير يملك مطعمًا آخر. اختر شخصًا غيره.",
    )
