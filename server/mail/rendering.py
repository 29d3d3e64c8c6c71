from typing import NamedTuple

from django.conf import settings
from django.template.loader import render_to_string
from django.utils import translation

from common.i18n import PRODUCT_NAME, Message
from mail.content import MailContent

LINK_HINT = Message(
    en="If the button doesn't work, copy this link into your browser:",
    ar="إذا لم يعمل الزر، انسخ هذا الرابط إلى متصفحك:",
)
FOOTER = Message(en="Tafaddal Partner · Pickup orders in Qatar", ar="تفضّل للشركاء · طلبات الاستلام في قطر")


class RenderedMail(NamedTuple):
    subject: str
    text: str
    html: str


def render_mail(content: MailContent, *, language: str) -> RenderedMail:
    with translation.override(language):
        subject = _format_line(content.subject)
        context = {
            "language": language,
            "direction": "rtl" if translation.get_language_bidi() else "ltr",
            "product_name": PRODUCT_NAME,
            "logo_url": f"{settings.PUBLIC_URL}/assets/logo.png",
            "subject": subject,
            "heading": _format_line(content.heading),
            "paragraphs": [_format_line(paragraph) for paragraph in content.paragraphs],
            "action_label": _format_line(content.action_label),
            "action_url": content.action_url,
            "footnote": _format_line(content.footnote),
            "link_hint": LINK_HINT,
            "footer": FOOTER,
        }
        return RenderedMail(
            subject, render_to_string("mail/layout.txt", context), render_to_string("mail/layout.html", context)
        )


def _format_line(message: Message | None) -> str:
    """A line break in a name could otherwise add a header, or pass for a paragraph of ours."""
    return " ".join(str(message).split()) if message else ""
