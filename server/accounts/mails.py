from django.conf import settings

from common.i18n import Message
from mail.content import MailContent

GREETING = Message(en="Hello {name},", ar="مرحبًا {name}،")


def build_verification_mail(*, display_name: str, code: str) -> MailContent:
    return MailContent(
        subject=Message(en="Verify your e-mail for Tafaddal Partner", ar="أكّد بريدك الإلكتروني في تفضّل للشركاء"),
        heading=Message(en="Verify your e-mail", ar="أكّد بريدك الإلكتروني"),
        paragraphs=[
            GREETING.format(name=display_name),
            Message(
                en="Welcome to Tafaddal Partner. Verify this address to set up your restaurant or join your team.",
                ar="أهلًا بك في تفضّل للشركاء. أكّد هذا العنوان لتجهّز مطعمك أو تنضم إلى فريق عملك.",
            ),
        ],
        action_label=Message(en="Verify e-mail", ar="تأكيد البريد الإلكتروني"),
        action_url=f"{settings.PUBLIC_URL}/verify-email?code={code}",
        footnote=Message(
            en="The link works once, for 24 hours. If you didn't register, ignore this e-mail.",
            ar="يعمل الرابط مرة واحدة خلال 24 ساعة. إذا لم تنشئ حسابًا فتجاهل هذه الرسالة.",
        ),
    )


def build_reset_mail(*, display_name: str, code: str) -> MailContent:
    return MailContent(
        subject=Message(en="Reset your Tafaddal Partner password", ar="إعادة تعيين كلمة المرور في تفضّل للشركاء"),
        heading=Message(en="Reset your password", ar="إعادة تعيين كلمة المرور"),
        paragraphs=[
            GREETING.format(name=display_name),
            Message(
                en="We received a request to reset your password. Choosing a new one signs you out on every device.",
                ar="وصلنا طلب لإعادة تعيين كلمة مرورك. عند اختيار كلمة جديدة يُسجَّل خروجك من جميع الأجهزة.",
            ),
        ],
        action_label=Message(en="Choose a new password", ar="اختر كلمة مرور جديدة"),
        action_url=f"{settings.PUBLIC_URL}/reset-password?code={code}",
        footnote=Message(
            en="The link works once, for 1 hour. If you didn't ask for it, ignore this e-mail and nothing changes.",
            ar="يعمل الرابط مرة واحدة خلال ساعة. إذا لم تطلبه فتجاهل هذه الرسالة ولن يتغير شيء.",
        ),
    )
