import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from itertools import chain
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from pydantic import BeforeValidator

from tripoint.accounts.viewer import Viewer, ViewerDependency
from tripoint.context import Context
from tripoint.dependencies import ContextDependency
from tripoint.errors import NotFoundError, PremiumRequiredError
from tripoint.layers.aircraft.bounding_box import WORLD, parse_bounding_box
from tripoint.layers.aircraft.queries import load_aircraft
from tripoint.layers.definitions import FREE_LAYER_IDS, LayerId, find_layer_id, get_layer_topic
from tripoint.layers.features import find_feature_detail, list_layer_features
from tripoint.layers.overview import load_layer_list
from tripoint.layers.schemas import AircraftList, FeatureDetail, LayerList, MapFeatureCollection
from tripoint.live.responses import serialize_models, serve_cached_response
from tripoint.news.visibility import STORIES_TOPIC
from tripoint.schemas import StorableText

SHORT_TTL = timedelta(seconds=10)
"""For responses that change without a write: aircraft expire, and sources become delayed."""
LAYER_TOPICS = frozenset(map(get_layer_topic, LayerId))
MAX_CONCURRENT_BUILDS = 2
"""Bounds the memory of feature and aircraft lists. More would be no faster on one core."""

router = APIRouter(tags=["layers"])


def create_build_semaphore(_: Context) -> asyncio.Semaphore:
    return asyncio.Semaphore(MAX_CONCURRENT_BUILDS)


async def build_within_limit(context: Context, build: Callable[[], Awaitable[bytes]]) -> bytes:
    async with context.get_singleton(create_build_semaphore):
        return await build()


def split_layer_ids(values: list[str]) -> list[str]:
    return " ".join(values).replace(",", " ").split()


def require_layer_access(viewer: Viewer, layer_id: LayerId) -> None:
    if layer_id not in FREE_LAYER_IDS and not viewer.is_premium:
        raise PremiumRequiredError(f"layer {layer_id}")


@router.get("/layers", response_model=LayerList)
async def list_layers(request: Request, context: ContextDependency) -> Response:
    return await serve_cached_response(
        request,
        key="layers",
        topics=LAYER_TOPICS,
        build=lambda: load_layer_list(context),
        ttl=SHORT_TTL,
    )


@router.get("/features", response_model=MapFeatureCollection)
async def list_features(
    request: Request,
    context: ContextDependency,
    viewer: ViewerDependency,
    layers: Annotated[
        list[LayerId],
        Query(min_length=1, description="Layer ids, comma-separated or repeated."),
        BeforeValidator(split_layer_ids),
    ],
) -> Response:
    layer_ids = sorted(set(layers))
    for layer_id in layer_ids:
        require_layer_access(viewer, layer_id)

    async def build_collection() -> bytes:
        now = context.services.clock.now()
        async with context.begin_transaction() as session:
            groups = [await list_layer_features(session, layer_id, now) for layer_id in layer_ids]
        prefix = b'{"type":"FeatureCollection","features":['
        return await asyncio.to_thread(serialize_models, prefix, chain.from_iterable(groups), b"]}")

    topics = [get_layer_topic(layer_id) for layer_id in layer_ids]
    key = ("features", *layer_ids)
    return await serve_cached_response(
        request, key=key, topics=topics, build=lambda: build_within_limit(context, build_collection)
    )


@router.get("/features/{id}", response_model=FeatureDetail)
async def get_feature(
    request: Request, context: ContextDependency, viewer: ViewerDependency, id: StorableText
) -> Response:
    layer_id = find_layer_id(id)
    if layer_id is None:
        raise NotFoundError("feature", id)
    require_layer_access(viewer, layer_id)

    async def build_detail() -> FeatureDetail:
        now = context.services.clock.now()
        async with context.begin_transaction() as session:
            detail = await find_feature_detail(session, layer_id, id, now)
        if detail is None:
            raise NotFoundError("feature", id)
        return detail if viewer.is_premium else detail.model_copy(update={"details": None})

    return await serve_cached_response(
        request,
        key=("feature", id, viewer.is_premium),
        topics=[get_layer_topic(layer_id), STORIES_TOPIC],
        build=build_detail,
    )


@router.get("/aircraft", response_model=AircraftList)
async def list_aircraft(
    request: Request,
    context: ContextDependency,
    viewer: ViewerDependency,
    bbox: Annotated[
        str | None,
        Query(description="`west,south,east,north`; west > east crosses the antimeridian."),
    ] = None,
) -> Response:
    box = WORLD if bbox is None else parse_bounding_box(bbox)

    async def build_list() -> bytes:
        now = context.services.clock.now()
        async with context.begin_transaction() as session:
            items = await load_aircraft(session, box, now, is_premium=viewer.is_premium)
        return await asyncio.to_thread(serialize_models, b'{"items":[', items, b"]}")

    return await serve_cached_response(
        request,
        key=("aircraft", box, viewer.is_premium),
        topics=[get_layer_topic(LayerId.MILITARY_AIRCRAFT)],
        build=lambda: build_within_limit(context, build_list),
        ttl=SHORT_TTL,
    )
