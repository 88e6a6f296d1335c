import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from mandali.accounts.sessions import Caller, authenticate_token
from mandali.core.database import open_transaction
from mandali.core.dependencies import AppResources
from mandali.core.errors import UnauthorizedError
from mandali.core.resources import Resources
from mandali.realtime.hub import Hub, MessageQueue, Signal
from mandali.realtime.schemas import Handshake

router = APIRouter()

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
CLOSE_UNAUTHORIZED = 4401


@router.websocket("/live")
async def stream_changes(socket: WebSocket, resources: AppResources) -> None:
    # A phone sees every refused handshake as 1006, so the socket is accepted first and closed with a code.
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(socket, resources)
        except (UnauthorizedError, ValidationError):
            await socket.close(CLOSE_UNAUTHORIZED)
        except TimeoutError:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_socket(socket: WebSocket, resources: Resources) -> None:
    hub: Hub = socket.app.state.hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        message = await socket.receive()
        if message["type"] == "websocket.disconnect":
            return
        token = Handshake.model_validate_json(message.get("text") or "").token
        caller = await _authenticate_caller(resources, token)
        await hub.subscribed.wait()
    with hub.open_queue(caller.user_id) as queue:
        await socket.send_json({"type": "ready"})
        sender = asyncio.create_task(_forward_messages(socket, queue, resources, token))
        # The client sends nothing after `Handshake`, so the next event is its disconnection.
        receiver = asyncio.create_task(socket.receive())
        try:
            finished, _ = await asyncio.wait([sender, receiver], return_when=asyncio.FIRST_COMPLETED)
            for task in finished:
                task.result()
        finally:
            sender.cancel()
            receiver.cancel()


async def _forward_messages(socket: WebSocket, queue: MessageQueue, resources: Resources, token: str) -> None:
    while True:
        try:
            item = await asyncio.wait_for(queue.get(), HEARTBEAT_INTERVAL_SECONDS)
        except TimeoutError:
            await socket.send_json({"type": "heartbeat"})
            continue
        if item is Signal.DISCONNECT:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
            return
        if item is Signal.CHECK_SESSION:
            await _authenticate_caller(resources, token)
        else:
            await socket.send_text(item.model_dump_json())


async def _authenticate_caller(resources: Resources, token: str) -> Caller:
    async with open_transaction(resources) as session:
        return await authenticate_token(session, resources.settings, token)
