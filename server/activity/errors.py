from common.i18n import Message

UNKNOWN_CURSOR = Message(en="This page of the activity was not found.", ar="لم نجد هذه الصفحة من سجل النشاط.")
