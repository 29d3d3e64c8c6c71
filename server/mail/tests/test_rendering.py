from common.i18n import Message
from mail.content import MailContent
from mail.rendering import render_mail

GREETING = Message(en="Hello {name}", ar="مرحبًا {name}")


def render_greeting(name, language="en"):
    message = GREETING.format(name=name)
    return render_mail(MailContent(subject=message, heading=message, paragraphs=[message]), language=language)


def test_markup_is_escaped_in_html():
    html = render_greeting("<b>Noora</b>").html

    assert "<b>" not in html
    assert "Hello &lt;b&gt;Noora&lt;/b&gt;" in html


def test_text_body_is_not_escaped():
    assert "Hello Fish & <Chips>" in render_greeting("Fish & <Chips>").text


def test_line_breaks_become_spaces():
    subject, text, _ = render_greeting("Noora\r\nBcc:\u2028other")

    assert subject == text.splitlines()[0] == "Hello Noora Bcc: other"


def test_placeholder_in_name_stays_text():
    assert render_greeting("{name} {{ footer }}").subject == "Hello {name} {{ footer }}"


def test_bilingual_value_follows_language():
    assert render_greeting(Message(en="Noora", ar="نورة"), "ar").subject == "مرحبًا نورة"


def test_arabic_mail_is_right_to_left():
    assert '<html lang="ar" dir="rtl">' in render_greeting("نورة", "ar").html
