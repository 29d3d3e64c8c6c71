import asyncio
from contextlib import asynccontextmanager
from uuid import uuid4

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from redis import RedisError

from common.sse import MAX_QUEUED_MESSAGE_COUNT, EventStreamConsumer
from common.stream_router import MAX_CONCURRENT_JOIN_COUNT, StreamRouter

TEST_TIMEOUT_SECONDS = 20


class RecordingStream:
    def __init__(self):
        self.messages = asyncio.Queue()
        self.closed = asyncio.Event()

    def enqueue_message(self, message):
        self.messages.put_nowait(message)

    def close(self):
        self.closed.set()


class CommandRecorder:
    """Replaces a command of the layer, and records the number of calls in progress at the start of each."""

    def __init__(self):
        self.active_count = 0
        self.active_counts = asyncio.Queue()

    async def __call__(self, group, channel):
        self.active_count += 1
        self.active_counts.put_nowait(self.active_count)
        await asyncio.sleep(0)
        self.active_count -= 1

    async def get_max_concurrency(self, call_count):
        return max([await self.active_counts.get() for _ in range(call_count)])


@asynccontextmanager
async def open_router():
    layer = channel_layers.make_backend(DEFAULT_CHANNEL_LAYER)
    async with asyncio.timeout(TEST_TIMEOUT_SECONDS):
        yield StreamRouter(layer), layer


def test_streams_that_end_lose_no_message_of_another_stream():
    group, stream = uuid4().hex, RecordingStream()

    async def receive_while_streams_end():
        async with open_router() as (router, layer):
            ending_channels = [await router.add_stream(RecordingStream()) for _ in range(50)]
            for channel in [*ending_channels, await router.add_stream(stream)]:
                await router.join_group(group, channel)
            for index, channel in enumerate(ending_channels):
                await layer.group_send(group, {"index": index})
                router.remove_stream(channel, [group])
            return [(await stream.messages.get())["index"] for _ in ending_channels]

    assert asyncio.run(receive_while_streams_end()) == list(range(50))


def test_simultaneous_joins_run_a_limited_number_of_commands_at_once():
    async def join_groups():
        async with open_router() as (router, layer):
            layer.group_add = CommandRecorder()
            await asyncio.gather(*(router.join_group("group", f"channel-{index}") for index in range(100)))
            return await layer.group_add.get_max_concurrency(100)

    assert asyncio.run(join_groups()) == MAX_CONCURRENT_JOIN_COUNT


def test_simultaneous_disconnections_leave_groups_one_at_a_time():
    async def remove_streams():
        async with open_router() as (router, layer):
            layer.group_discard = CommandRecorder()
            for channel in [await router.add_stream(RecordingStream()) for _ in range(100)]:
                router.remove_stream(channel, ["group"])
            return await layer.group_discard.get_max_concurrency(100)

    assert asyncio.run(remove_streams()) == 1


def test_failed_read_closes_every_stream():
    streams = [RecordingStream(), RecordingStream()]

    async def raise_redis_error(channel):
        raise RedisError

    async def add_streams():
        async with open_router() as (router, layer):
            layer.receive_single = raise_redis_error
            for stream in streams:
                await router.add_stream(stream)
            await streams[0].closed.wait()
            return [stream.closed.is_set() for stream in streams]

    assert asyncio.run(add_streams()) == [True, True]


def test_stream_that_falls_too_far_behind_is_closed(monkeypatch):
    consumer, recorder = EventStreamConsumer(), RecordingStream()
    monkeypatch.setattr(consumer, "close", recorder.close)

    for _ in range(MAX_QUEUED_MESSAGE_COUNT + 1):
        consumer.enqueue_message({"type": "stream.event", "frame": b""})

    assert recorder.closed.is_set()
