import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect


@asynccontextmanager
async def open_socket(server_address, user):
    async with connect(f"ws://{server_address}/live", proxy=None) as socket:
        await socket.send(json.dumps({"token": user.token}))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), 10))
