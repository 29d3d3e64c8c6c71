import asyncio

from channels import DEFAULT_CHANNEL_LAYER

from common import events


class SlowChannelLayer:
    """Takes `message["seconds"]` to send each message."""

    def __init__(self):
        self.sent_groups = asyncio.Queue()

    async def group_send(self, group, message):
        await asyncio.sleep(message["seconds"])
        self.sent_groups.put_nowait(group)


def test_fast_message_does_not_overtake_slow_message(monkeypatch):
    layer = SlowChannelLayer()
    monkeypatch.setattr(events, "channel_layers", {DEFAULT_CHANNEL_LAYER: layer})

    async def send_both():
        events.server_loop.set(asyncio.get_running_loop())
        events.send_group_message("first", {"seconds": 0.05})
        events.send_group_message("second", {"seconds": 0})
        return [await layer.sent_groups.get(), await layer.sent_groups.get()]

    assert asyncio.run(send_both()) == ["first", "second"]
