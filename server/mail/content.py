from collections.abc import Sequence
from dataclasses import dataclass

from common.i18n import Message


@dataclass(frozen=True)
class MailContent:
    """Every value is plain text: the layout escapes markup and replaces line breaks with spaces."""

    subject: Message
    heading: Message
    paragraphs: Sequence[Message]
    action_label: Message | None = None
    action_url: str | None = None
    # Small print below the action.
    footnote: Message | None = None
