import asyncio

import pytest
from channels import DEFAULT_CHANNEL_LAYER

from common import events


class SlowChannelLayer:
    """Takes `message["seconds"]` to send each message."""

    def __init__(self):
        self.sent_groups = asyncio.Queue()

    async def group_send(self, group, message):
        await asyncio.sleep(message["seconds"])
        self.sent_groups.put_nowait(group)


@pytest.fixture
def layer(monkeypatch):
    layer = SlowChannelLayer()
    monkeypatch.setattr(events, "channel_layers", {DEFAULT_CHANNEL_LAYER: layer})
    return layer


async def send_and_wait(*, seconds):
    events.server_loop.set(asyncio.get_running_loop())
    await asyncio.to_thread(events.send_group_message, "group", {"type": "stream.event", "seconds": seconds})
    await asyncio.sleep(0)
    await events.wait_for_pending_messages()


def test_fast_message_does_not_overtake_slow_message(layer):
    async def send_both():
        events.server_loop.set(asyncio.get_running_loop())
        events.send_group_message("first", {"seconds": 0.05})
        events.send_group_message("second", {"seconds": 0})
        return [await layer.sent_groups.get(), await layer.sent_groups.get()]

    assert asyncio.run(send_both()) == ["first", "second"]


def test_wait_for_pending_messages_outlasts_slow_message(layer):
    asyncio.run(send_and_wait(seconds=0.05))

    assert layer.sent_groups.qsize() == 1


def test_message_is_dropped_after_publish_timeout(layer, monkeypatch):
    monkeypatch.setattr(events, "PUBLISH_TIMEOUT_SECONDS", 0.01)

    asyncio.run(send_and_wait(seconds=5))

    assert layer.sent_groups.empty()
