from fastapi import APIRouter, Request, Response

from tripoint.channels.schemas import ChannelList, build_channel_summary
from tripoint.channels.store import CHANNELS_TOPIC, load_channels
from tripoint.dependencies import ContextDependency
from tripoint.live.responses import serve_cached_response

router = APIRouter(tags=["channels"])


@router.get("/channels", response_model=ChannelList)
async def list_channels(request: Request, context: ContextDependency) -> Response:
    """Return every channel in catalogue order, including those that are off air."""

    async def build_list() -> ChannelList:
        now = context.services.clock.now()
        async with context.begin_transaction() as session:
            channels = await load_channels(session)
        return ChannelList(items=[build_channel_summary(channel, now) for channel in channels])

    return await serve_cached_response(
        request, key="channels", topics=[CHANNELS_TOPIC], build=build_list
    )
