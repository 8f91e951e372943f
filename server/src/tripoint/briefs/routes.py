from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response

from tripoint.accounts.viewer import ViewerDependency
from tripoint.briefs.queries import (
    BRIEFS_TOPIC,
    load_brief_detail,
    load_brief_page,
    load_region_list,
)
from tripoint.briefs.schemas import BriefDetail, BriefList, RegionList
from tripoint.dependencies import ContextDependency
from tripoint.errors import PremiumRequiredError
from tripoint.geography.regions import RegionId
from tripoint.live.responses import serve_cached_response
from tripoint.news.visibility import STORIES_TOPIC

router = APIRouter(tags=["briefs"])


async def require_premium(viewer: ViewerDependency) -> None:
    if not viewer.is_premium:
        raise PremiumRequiredError("a brief")


@router.get("/regions", response_model=RegionList)
async def list_regions(
    request: Request, context: ContextDependency, viewer: ViewerDependency
) -> Response:
    """List the 15 regions with their latest daily brief and weekly digest."""

    async def build_body() -> RegionList:
        async with context.begin_transaction() as session:
            return await load_region_list(session, is_premium=viewer.is_premium)

    return await serve_cached_response(
        request, key=("regions", viewer.is_premium), topics=[BRIEFS_TOPIC], build=build_body
    )


@router.get("/briefs", response_model=BriefList, dependencies=[Depends(require_premium)])
async def list_briefs(
    request: Request, context: ContextDependency, region: RegionId, cursor: UUID | None = None
) -> Response:
    """List a region's editions, newest first. `cursor` is the id of the edition to start after."""

    async def build_body() -> BriefList:
        async with context.begin_transaction() as session:
            return await load_brief_page(session, region, cursor)

    return await serve_cached_response(
        request, key=("briefs", region, cursor), topics=[BRIEFS_TOPIC], build=build_body
    )


@router.get("/briefs/{id}", response_model=BriefDetail, dependencies=[Depends(require_premium)])
async def get_brief(request: Request, context: ContextDependency, id: UUID) -> Response:
    async def build_body() -> BriefDetail:
        async with context.begin_transaction() as session:
            return await load_brief_detail(session, id, context.services.clock.now())

    return await serve_cached_response(
        request, key=("brief", id), topics=[BRIEFS_TOPIC, STORIES_TOPIC], build=build_body
    )
