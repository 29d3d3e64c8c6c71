from django.conf import settings

from accounts.models import User
from common.i18n import Message
from mail.content import MailContent
from workspaces.mails import get_localized_name
from workspaces.models import Membership, Role

ROLE_PHRASES: dict[str, Message] = {
    Role.MANAGER: Message(en="as a manager", ar="بصفة مدير"),
    Role.STAFF: Message(en="as a staff member", ar="بصفة موظف"),
}


def build_invite_mail(invite: Membership, *, sender: User) -> MailContent:
    restaurant = get_localized_name(invite.workspace)
    return MailContent(
        subject=Message(
            en="You're invited to join {restaurant} on Tafaddal Partner",
            ar="دعوة للانضمام إلى {restaurant} في تفضّل للشركاء",
        ).format(restaurant=restaurant),
        heading=Message(en="Join {restaurant}", ar="انضم إلى {restaurant}").format(restaurant=restaurant),
        paragraphs=[
            Message(
                en="{sender} invited you to join {restaurant} {role}.",
                ar="وصلتك دعوة من {sender} للانضمام إلى {restaurant} {role}.",
            ).format(sender=sender.display_name, restaurant=restaurant, role=ROLE_PHRASES[invite.role]),
            Message(
                en="To accept, sign in to the app or register with this address: {email}",
                ar="لقبول الدعوة، سجّل الدخول إلى التطبيق أو أنشئ حسابًا بهذا العنوان: {email}",
            ).format(email=invite.invite_email),
        ],
        action_label=Message(en="View invitation", ar="عرض الدعوة"),
        action_url=f"{settings.PUBLIC_URL}/invitations",
        footnote=Message(
            en="If you weren't expecting this invitation, ignore this e-mail.",
            ar="إذا لم تكن تتوقع هذه الدعوة فتجاهل هذه الرسالة.",
        ),
    )
