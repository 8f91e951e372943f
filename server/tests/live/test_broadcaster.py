import asyncio

from tripoint.live.broadcaster import Broadcaster


async def test_slow_client_receives_each_waiting_topic_once():
    broadcaster = Broadcaster()
    messages = asyncio.Queue()
    is_writable = asyncio.Event()

    async def send_topics(topics):
        messages.put_nowait(topics)
        await is_writable.wait()

    with broadcaster.open_subscription(send_topics):
        broadcaster.broadcast_topics(["briefs"])
        await messages.get()
        for topic in ("stories", "aircraft", "stories"):
            broadcaster.broadcast_topics([topic])
            await asyncio.sleep(0)
        is_writable.set()

        assert await messages.get() == ["aircraft", "stories"]
