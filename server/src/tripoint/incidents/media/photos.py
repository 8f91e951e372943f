"""Stores the operator's photos and traffic camera snapshots."""

import asyncio
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from tripoint.context import Context
from tripoint.incidents.media.files import MediaKind
from tripoint.incidents.media.images import encode_photo
from tripoint.incidents.media.store import add_media, build_content_key
from tripoint.incidents.tables import ScenePhoto


@dataclass(frozen=True)
class PhotoDescription:
    taken_at: datetime
    caption: str | None = None
    credit: str | None = None
    camera_name: str | None = None


async def store_photo(
    context: Context, incident_id: UUID, content: bytes, description: PhotoDescription
) -> ScenePhoto:
    encoded = await asyncio.to_thread(encode_photo, content)
    photo = ScenePhoto(
        **asdict(description),
        incident_id=incident_id,
        deduplication_key=build_content_key(incident_id, encoded.content),
        width=encoded.width,
        height=encoded.height,
    )
    contents = {MediaKind.PHOTO: encoded.content, MediaKind.THUMBNAIL: encoded.thumbnail}
    return await add_media(context, photo, contents)
