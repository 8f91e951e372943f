from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from tripoint.accounts.viewer import ViewerDependency
from tripoint.dependencies import ContextDependency
from tripoint.geography.regions import RegionId
from tripoint.live.responses import serve_cached_response
from tripoint.news.categories import Category
from tripoint.news.queries import StoryFilter, load_story_detail, load_story_page
from tripoint.news.schemas import StoryDetail, StoryList
from tripoint.news.visibility import STORIES_TOPIC

router = APIRouter(tags=["news"])


@router.get("/stories", response_model=StoryList)
async def list_stories(
    request: Request,
    context: ContextDependency,
    _viewer: ViewerDependency,
    category: Category | Literal["top"] = "top",
    query: Annotated[str, Query(max_length=200)] = "",
    region: RegionId | None = None,
    cursor: Annotated[str | None, Query(max_length=300)] = None,
) -> Response:
    """List verified stories. `top` ranks by source count and recency; a category, by time."""
    story_filter = StoryFilter(None if category == "top" else category, region, query.strip())

    async def build_page() -> StoryList:
        now = context.services.clock.now()
        async with context.begin_transaction() as session:
            return await load_story_page(session, story_filter, cursor, now)

    return await serve_cached_response(
        request, key=("stories", story_filter, cursor), topics=[STORIES_TOPIC], build=build_page
    )


@router.get("/stories/{id}", response_model=StoryDetail)
async def get_story(
    request: Request, context: ContextDependency, viewer: ViewerDependency, id: UUID
) -> Response:
    """Return a verified or expired story. The id of a merged story gives the surviving story."""

    async def build_detail() -> StoryDetail:
        now = context.services.clock.now()
        async with context.begin_transaction() as session:
            return await load_story_detail(session, id, now, is_premium=viewer.is_premium)

    return await serve_cached_response(
        request, key=("story", id, viewer.is_premium), topics=[STORIES_TOPIC], build=build_detail
    )
