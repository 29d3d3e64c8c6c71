from accounts.mails import GREETING
from common.i18n import Message
from common.time import QATAR_TIMEZONE
from mail.content import MailContent
from orders.models import Order
from workspaces.mails import get_localized_name
from workspaces.models import Branch

MAX_LISTED_ORDER_COUNT = 10

ONE_ORDER_HEADING = Message(en="An order is waiting at {branch}", ar="طلب بانتظار الرد في {branch}")
SEVERAL_ORDERS_HEADING = Message(en="Orders are waiting at {branch}", ar="طلبات بانتظار الرد في {branch}")
INTRODUCTION = Message(
    en="Nobody at {restaurant} has answered the following for over 3 minutes:",
    ar="لم يردّ أحد في {restaurant} على ما يلي منذ أكثر من 3 دقائق:",
)
# The isolate characters keep the code left-to-right inside Arabic text.
ORDER_LINE = Message(en="Order {code}, pickup at {time}", ar="الطلب \u2066{code}\u2069، وقت الاستلام {time}")
REMAINDER_LINE = Message(en="And {count} more.", ar="عدد الطلبات الأخرى: {count}.")
INSTRUCTION = Message(
    en="Open Tafaddal Partner to accept or reject. If the branch can't take orders now, pause it from Orders.",
    ar="افتح تفضّل للشركاء للقبول أو الرفض. إذا تعذّر على الفرع استقبال الطلبات الآن فأوقفها مؤقتًا من شاشة الطلبات.",
)
FOOTNOTE = Message(
    en="The alarm sounds only while the app is open. We send at most one such e-mail per branch every 15 minutes.",
    ar="لا يعمل التنبيه إلا والتطبيق مفتوح. نرسل رسالة واحدة كهذه لكل فرع كل 15 دقيقة على الأكثر.",
)


def build_escalation_mail(*, display_name: str, branch: Branch, orders: list[Order]) -> MailContent:
    heading_template = ONE_ORDER_HEADING if len(orders) == 1 else SEVERAL_ORDERS_HEADING
    heading = heading_template.format(branch=get_localized_name(branch))
    return MailContent(
        subject=heading,
        heading=heading,
        paragraphs=[
            GREETING.format(name=display_name),
            INTRODUCTION.format(restaurant=get_localized_name(branch.workspace)),
            *_build_order_lines(orders),
            INSTRUCTION,
        ],
        footnote=FOOTNOTE,
    )


def _build_order_lines(orders: list[Order]) -> list[Message]:
    lines = [
        ORDER_LINE.format(code=order.code, time=f"{order.pickup_at.astimezone(QATAR_TIMEZONE):%H:%M}")
        for order in orders[:MAX_LISTED_ORDER_COUNT]
    ]
    if remaining_count := len(orders) - len(lines):
        lines.append(REMAINDER_LINE.format(count=str(remaining_count)))
    return lines
