from common.i18n import Message
from reports.periods import EARLIEST_DAY, MAX_PERIOD_DAYS

PERIOD_REVERSED = Message(
    en="The end date must not be before the start date.", ar="يجب ألا يسبق تاريخ النهاية تاريخ البداية."
)
PERIOD_TOO_LONG = Message(
    en=f"Choose a period of at most {MAX_PERIOD_DAYS} days.", ar=f"اختر فترة لا تزيد على {MAX_PERIOD_DAYS} يومًا."
)
PERIOD_TOO_EARLY = Message(
    en=f"Choose a date in {EARLIEST_DAY.year} or later.", ar=f"اختر تاريخًا في عام {EARLIEST_DAY.year} أو بعده."
)
