"""The /live WebSocket, which sends `{"topics": [...]}` whenever data changes."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from tripoint.dependencies import ContextDependency
from tripoint.live.broadcaster import Subscription, get_broadcaster

router = APIRouter()


@router.websocket("/live")
async def stream_changes(websocket: WebSocket, context: ContextDependency) -> None:
    with get_broadcaster(context).open_subscription() as subscription:
        await websocket.accept()
        sender = asyncio.create_task(send_topics(websocket, subscription))
        try:
            # Clients send nothing, so the first message is the disconnection.
            await websocket.receive()
        finally:
            sender.cancel()


async def send_topics(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_json({"topics": await subscription.receive_topics()})
