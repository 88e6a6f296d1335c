"""Fans this process's one Redis subscription out to its sockets."""

import asyncio
import enum
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

from redis import RedisError
from redis.asyncio.client import PubSub

from mandali.core.resources import Resources
from mandali.realtime.schemas import Change, Envelope
from mandali.realtime.service import get_channel_name

logger = logging.getLogger(__name__)

MAX_BACKLOG = 1000
RESUBSCRIBE_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 10


class Signal(enum.Enum):
    CHECK_SESSION = enum.auto()
    # Changes may have been missed. The client refetches after it reconnects.
    DISCONNECT = enum.auto()


MessageQueue = asyncio.Queue[Change | Signal]


class Hub:
    def __init__(self) -> None:
        self.subscribed = asyncio.Event()
        self._queues: defaultdict[UUID, set[MessageQueue]] = defaultdict(set)

    @contextmanager
    def open_queue(self, user_id: UUID) -> Iterator[MessageQueue]:
        """Each socket has its own queue, so a slow one delays no other."""
        queue = MessageQueue()
        self._queues[user_id].add(queue)
        try:
            yield queue
        finally:
            self._queues[user_id].remove(queue)
            if not self._queues[user_id]:
                del self._queues[user_id]

    async def relay_messages(self, resources: Resources) -> None:
        while True:
            try:
                async with resources.redis.pubsub() as subscription:
                    await subscription.subscribe(get_channel_name(resources.settings))
                    await self._read_subscription(subscription)
            except RedisError as error:
                logger.warning("The live-update subscription failed: %s", error)
                self._disconnect_sockets()
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _read_subscription(self, subscription: PubSub) -> None:
        while True:
            message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
            if message is None:
                await subscription.ping()
            elif message["type"] == "subscribe":
                # redis-py also resubscribes by itself after a dropped connection.
                self._disconnect_sockets()
                self.subscribed.set()
            elif message["type"] == "message":
                self._deliver_envelope(Envelope.model_validate_json(message["data"]))

    def _deliver_envelope(self, envelope: Envelope) -> None:
        for user_id in envelope.user_ids:
            for queue in self._queues.get(user_id, ()):
                if queue.qsize() < MAX_BACKLOG:
                    queue.put_nowait(envelope.change or Signal.CHECK_SESSION)
                elif queue.qsize() == MAX_BACKLOG:
                    queue.put_nowait(Signal.DISCONNECT)

    def _disconnect_sockets(self) -> None:
        self.subscribed.clear()
        for queues in self._queues.values():
            for queue in queues:
                queue.put_nowait(Signal.DISCONNECT)


@asynccontextmanager
async def open_hub(resources: Resources) -> AsyncIterator[Hub]:
    hub = Hub()
    relay = asyncio.create_task(hub.relay_messages(resources))
    try:
        yield hub
    finally:
        relay.cancel()
        with suppress(asyncio.CancelledError):
            await relay
