"""The per-process resources that routes and jobs share."""

from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from typing import TypeVar, cast

from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.database import Database
from tripoint.ingestion.fetcher import Fetcher, open_fetcher
from tripoint.live.cache import TopicCache
from tripoint.live.changes import get_published_topics
from tripoint.services import Services
from tripoint.settings import Settings

StateT = TypeVar("StateT")


@dataclass(frozen=True)
class Context:
    settings: Settings
    services: Services
    database: Database
    fetcher: Fetcher
    cache: TopicCache
    singletons: dict[object, object] = field(default_factory=dict)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Yield a session that commits when the block ends and rolls back if it raises."""
        async with self.database.begin_transaction() as session:
            yield session
        # Other processes invalidate on NOTIFY. This one must read its own write at once.
        self.cache.invalidate_topics(get_published_topics(session))

    def get_singleton(self, factory: Callable[["Context"], StateT]) -> StateT:
        """Return `factory(self)`, which is called once in the life of this context."""
        if factory not in self.singletons:
            self.singletons[factory] = factory(self)
        return cast(StateT, self.singletons[factory])


@asynccontextmanager
async def open_context(settings: Settings, services: Services) -> AsyncIterator[Context]:
    database = Database(str(settings.database_url))
    try:
        async with open_fetcher(settings.contact_email) as fetcher:
            yield Context(settings, services, database, fetcher, TopicCache(services.clock))
    finally:
        await database.close()
