from django.http import HttpRequest, HttpResponse

from common.i18n import Message
from common.pages import PageView, build_deep_link


class InvitationsPageView(PageView):
    """The target of the invite mail. It names no invite, so a forwarded link grants and reveals nothing."""

    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_page(
            icon="team",
            title=Message(en="Your invitation is in the app", ar="دعوتك بانتظارك في التطبيق"),
            description=Message(
                en="Open Tafaddal Partner on your phone. Sign in, or register, with the address that received the "
                "invitation. Once it is verified, you can accept or decline.",
                ar="افتح تفضّل للشركاء على هاتفك، ثم سجّل الدخول أو أنشئ حسابًا بالبريد الذي وصلته الدعوة. "
                "بعد تأكيد بريدك يمكنك قبول الدعوة أو رفضها.",
            ),
            deep_link=build_deep_link("invitations"),
        )
