"""The /live WebSocket, which sends `{"topics": [...]}` whenever data changes."""

from contextlib import suppress
from functools import partial

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from starlette.websockets import WebSocketDisconnected

from tripoint.dependencies import get_context
from tripoint.live.broadcaster import get_broadcaster

router = APIRouter()


async def stream_changes(websocket: WebSocket) -> None:
    broadcaster = get_broadcaster(await get_context(websocket))
    await websocket.accept()
    with broadcaster.open_subscription(partial(send_topics, websocket)):
        # Clients send nothing, so the first message is the disconnection.
        await websocket.receive()


async def send_topics(websocket: WebSocket, topics: list[str]) -> None:
    with suppress(WebSocketDisconnect, WebSocketDisconnected):
        await websocket.send_json({"topics": topics})


# The @router.websocket decorator would keep its dependency machinery alive for each open socket.
router.add_websocket_route("/live", stream_changes)
