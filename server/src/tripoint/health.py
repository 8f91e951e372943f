"""The health check for load balancers and the app's reachability probe."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from tripoint.dependencies import ContextDependency
from tripoint.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: ContextDependency) -> Health:
    """Responds 200 while the database answers, and 503 otherwise."""
    async with context.begin_transaction() as session:
        await session.exec(select(literal(1)))
    return Health(status="ok")
