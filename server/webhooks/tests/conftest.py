import pytest

from webhooks.tests.receiver import SECRET, start_receiver


@pytest.fixture
def receiver(settings):
    with start_receiver() as receiver:
        settings.MARKETPLACE_WEBHOOK_URL = receiver.url
        settings.MARKETPLACE_WEBHOOK_SECRET = SECRET
        yield receiver
