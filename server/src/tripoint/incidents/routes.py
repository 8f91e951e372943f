from uuid import UUID

from fastapi import APIRouter, Request, Response

from tripoint.accounts.viewer import ViewerDependency
from tripoint.dependencies import ContextDependency
from tripoint.incidents import operator_routes
from tripoint.incidents.media import routes as media_routes
from tripoint.incidents.media.signing import UrlSigner, create_url_signer
from tripoint.incidents.queries import load_incident_detail
from tripoint.incidents.radio import routes as radio_routes
from tripoint.incidents.schemas import IncidentDetail
from tripoint.incidents.topics import get_incident_topic
from tripoint.live.responses import serve_cached_response

router = APIRouter(tags=["incidents"])
router.include_router(media_routes.router)
router.include_router(radio_routes.router)
router.include_router(operator_routes.router)


@router.get("/incidents/{id}", response_model=IncidentDetail)
async def get_incident(
    id: UUID,
    request: Request,
    response: Response,
    context: ContextDependency,
    viewer: ViewerDependency,
) -> IncidentDetail | Response:
    async def load_detail(signer: UrlSigner | None = None) -> IncidentDetail:
        async with context.begin_transaction() as session:
            return await load_incident_detail(session, id, signer)

    if viewer.user is None or not viewer.is_premium:
        topic = get_incident_topic(id)
        return await serve_cached_response(request, key=topic, topics=[topic], build=load_detail)
    response.headers["Cache-Control"] = "no-store"
    now = context.services.clock.now()
    signer = create_url_signer(context.settings.secret_key, now, viewer.user.premium_ends_at)
    return await load_detail(signer)
