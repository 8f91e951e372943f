"""The files in MEDIA_DIRECTORY, each stored as <kind>/<id of its row>."""

import asyncio
from collections.abc import AsyncIterator, Collection, Mapping
from contextlib import asynccontextmanager, suppress
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from uuid import UUID

import aiofiles
import aiofiles.os

from tripoint.incidents.settings import IncidentSettings


class MediaKind(StrEnum):
    AUDIO = "audio"
    PHOTO = "photo"
    THUMBNAIL = "thumbnail"


def get_media_path(settings: IncidentSettings, kind: MediaKind, media_id: UUID) -> Path:
    return settings.media_directory / kind / str(media_id)


async def read_media_file(settings: IncidentSettings, kind: MediaKind, media_id: UUID) -> bytes:
    async with aiofiles.open(get_media_path(settings, kind, media_id), "rb") as file:
        return await file.read()


@asynccontextmanager
async def stage_media_files(
    settings: IncidentSettings, media_id: UUID, contents: Mapping[MediaKind, bytes]
) -> AsyncIterator[None]:
    """Write the files before the block commits their row, and delete them if it raises."""
    try:
        for kind, content in contents.items():
            path = get_media_path(settings, kind, media_id)
            await aiofiles.os.makedirs(path.parent, exist_ok=True)
            async with aiofiles.open(path, "wb") as file:
                await file.write(content)
        yield
    except Exception:
        await delete_media_files(settings, [media_id])
        raise


async def delete_media_files(settings: IncidentSettings, media_ids: Collection[UUID]) -> None:
    def delete_files() -> None:
        for media_id in media_ids:
            for kind in MediaKind:
                get_media_path(settings, kind, media_id).unlink(missing_ok=True)

    await asyncio.to_thread(delete_files)


def list_media_ids(settings: IncidentSettings, modified_before: datetime) -> set[UUID]:
    media_ids = set()
    for kind in MediaKind:
        for path in (settings.media_directory / kind).glob("*"):
            # Another process may delete the file meanwhile, and not every file name is an id.
            with suppress(FileNotFoundError, ValueError):
                if path.stat().st_mtime < modified_before.timestamp():
                    media_ids.add(UUID(path.name))
    return media_ids
