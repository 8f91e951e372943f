from http import HTTPStatus
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter
from fastapi.responses import FileResponse

from tripoint.dependencies import ContextDependency
from tripoint.errors import ApiError, NotFoundError
from tripoint.incidents.media.files import MediaKind, get_media_path
from tripoint.incidents.media.signing import UrlSigner
from tripoint.incidents.media.store import find_content_type

router = APIRouter()


@router.get("/media/{kind}/{id}", response_class=FileResponse)
async def get_media(
    kind: MediaKind, id: UUID, expires: int, signature: str, context: ContextDependency
) -> FileResponse:
    """Serves the signed URLs in a Premium incident. Supports Range requests."""
    signer = UrlSigner(context.settings.secret_key, expires)
    if not signer.is_valid_signature(kind, id, signature):
        raise NotFoundError("media", id)
    remaining_seconds = expires - int(context.services.clock.now().timestamp())
    if remaining_seconds <= 0:
        raise ApiError(HTTPStatus.GONE, "media_url_expired", f"the URL expired at {expires}")
    async with context.begin_transaction() as session:
        content_type = await find_content_type(session, kind, id)
    path = get_media_path(context.settings, kind, id)
    if content_type is None or not await aiofiles.os.path.exists(path):
        raise NotFoundError("media", id)
    headers = {
        "Cache-Control": f"private, max-age={remaining_seconds}",
        "X-Content-Type-Options": "nosniff",
    }
    return FileResponse(path, media_type=content_type, headers=headers)
