from accounts.mails import GREETING
from common.i18n import Message
from common.models import NamedModel
from mail.content import MailContent
from workspaces.models import Workspace, WorkspaceStatus

# The heading, which is also the subject, and the paragraphs.
STATUS_TEXTS: dict[str, tuple[Message, list[Message]]] = {
    WorkspaceStatus.ACTIVE: (
        Message(en="{restaurant} is approved", ar="تم اعتماد {restaurant}"),
        [
            Message(
                en="Customers can now order for pickup during your opening hours.",
                ar="يمكن للعملاء الآن الطلب والاستلام خلال ساعات العمل.",
            ),
            Message(
                en="Keep the app open at each branch to hear new orders arrive.",
                ar="أبقِ التطبيق مفتوحًا في كل فرع لتسمع تنبيه الطلبات الجديدة.",
            ),
        ],
    ),
    WorkspaceStatus.SUSPENDED: (
        Message(en="{restaurant} is suspended", ar="تم إيقاف {restaurant}"),
        [
            Message(
                en="Your restaurant receives no new orders. You can still finish open orders and edit everything.",
                ar="لن يستقبل مطعمك طلبات جديدة. ما زال بإمكانك إكمال الطلبات المفتوحة وتعديل كل شيء.",
            ),
            Message(en="Contact marketplace support to find out why.", ar="تواصل مع دعم المنصة لمعرفة السبب."),
        ],
    ),
    WorkspaceStatus.PENDING_REVIEW: (
        Message(en="{restaurant} is being reviewed", ar="{restaurant} قيد المراجعة"),
        [
            Message(
                en="Your restaurant receives no new orders until the review ends. We'll e-mail you the decision.",
                ar="لن يستقبل مطعمك طلبات جديدة حتى تنتهي المراجعة. سنرسل إليك القرار بالبريد الإلكتروني.",
            ),
        ],
    ),
}


def get_localized_name(record: NamedModel) -> Message:
    return Message(en=record.name_en or record.name_ar, ar=record.name_ar or record.name_en)


def build_status_mail(workspace: Workspace) -> MailContent:
    heading_template, paragraphs = STATUS_TEXTS[workspace.status]
    heading = heading_template.format(restaurant=get_localized_name(workspace))
    greeting = GREETING.format(name=workspace.owner.display_name)
    return MailContent(subject=heading, heading=heading, paragraphs=[greeting, *paragraphs])
