from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Form

from tripoint.dependencies import ContextDependency, create_operator_router
from tripoint.incidents.features import list_current_incidents
from tripoint.incidents.media.clips import store_clip
from tripoint.incidents.media.photos import PhotoDescription, store_photo
from tripoint.incidents.media.signing import UrlSigner, create_url_signer
from tripoint.incidents.media.store import remove_media
from tripoint.incidents.queries import build_clip_detail, build_photo_detail, load_incident_detail
from tripoint.incidents.schemas import (
    ClipUpload,
    DispatchClipDetail,
    IncidentDetail,
    IncidentList,
    IncidentSummary,
    PhotoUpload,
    ScenePhotoDetail,
)
from tripoint.incidents.tables import DispatchClip, ScenePhoto

MULTIPART = "multipart/form-data"

router = create_operator_router()


async def get_url_signer(context: ContextDependency) -> UrlSigner:
    return create_url_signer(context.settings.secret_key, context.services.clock.now())


SignerDependency = Annotated[UrlSigner, Depends(get_url_signer)]


@router.get("/incidents")
async def list_operator_incidents(context: ContextDependency) -> IncidentList:
    """The incidents that are on the map, newest first."""
    async with context.begin_transaction() as session:
        incidents = await list_current_incidents(session, context.services.clock.now())
    return IncidentList(items=[IncidentSummary.model_validate(item) for item in incidents])


@router.get("/incidents/{id}")
async def get_operator_incident(
    id: UUID, context: ContextDependency, signer: SignerDependency
) -> IncidentDetail:
    async with context.begin_transaction() as session:
        return await load_incident_detail(session, id, signer)


@router.post("/incidents/{id}/clips", status_code=HTTPStatus.CREATED)
async def upload_clip(
    id: UUID,
    upload: Annotated[ClipUpload, Form(media_type=MULTIPART)],
    context: ContextDependency,
    signer: SignerDependency,
) -> DispatchClipDetail:
    return build_clip_detail(await store_clip(context, id, upload), signer)


@router.post("/incidents/{id}/photos", status_code=HTTPStatus.CREATED)
async def upload_photo(
    id: UUID,
    upload: Annotated[PhotoUpload, Form(media_type=MULTIPART)],
    context: ContextDependency,
    signer: SignerDependency,
) -> ScenePhotoDetail:
    description = PhotoDescription(
        taken_at=upload.taken_at or context.services.clock.now(),
        caption=upload.caption or None,
        credit=upload.credit or None,
    )
    photo = await store_photo(context, id, await upload.photo.read(), description)
    return build_photo_detail(photo, signer)


@router.delete("/clips/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_clip(id: UUID, context: ContextDependency) -> None:
    await remove_media(context, DispatchClip, id)


@router.delete("/photos/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_photo(id: UUID, context: ContextDependency) -> None:
    await remove_media(context, ScenePhoto, id)
