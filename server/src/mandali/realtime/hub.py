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


Inbox = asyncio.Queue[Change | Signal]


class Hub:
    def __init__(self) -> None:
        self.subscribed = asyncio.Event()
        self._inboxes: defaultdict[UUID, set[Inbox]] = defaultdict(set)

    @contextmanager
    def open_inbox(self, user_id: UUID) -> Iterator[Inbox]:
        """Each socket has its own queue, so a slow one delays no other."""
        inbox = Inbox()
        self._inboxes[user_id].add(inbox)
        try:
            yield inbox
        finally:
            self._inboxes[user_id].remove(inbox)
            if not self._inboxes[user_id]:
                del self._inboxes[user_id]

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
            for inbox in self._inboxes.get(user_id, ()):
                if inbox.qsize() < MAX_BACKLOG:
                    inbox.put_nowait(envelope.change or Signal.CHECK_SESSION)
                elif inbox.qsize() == MAX_BACKLOG:
                    inbox.put_nowait(Signal.DISCONNECT)

    def _disconnect_sockets(self) -> None:
        self.subscribed.clear()
        for inboxes in self._inboxes.values():
            for inbox in inboxes:
                inbox.put_nowait(Signal.DISCONNECT)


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
