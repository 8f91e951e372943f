"""How the dispatch feeds are downloaded and stored."""

import asyncio
import codecs
import logging
from collections.abc import Callable
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from typing import cast

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tripoint.context import Context
from tripoint.incidents.agencies import PACIFIC_TIME
from tripoint.incidents.feeds.records import DispatchResult, IncidentRecord
from tripoint.incidents.feeds.seattle import join_units_page, parse_units_page
from tripoint.incidents.store import store_incidents
from tripoint.incidents.tables import Incident, IncidentStatus
from tripoint.ingestion.fetcher import FetchError, FetchRequest, NotModifiedError
from tripoint.ingestion.parsing import ParseResult, describe_error
from tripoint.ingestion.source import Download, Source

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class DispatchSource(Source[IncidentRecord]):
    parse_feed: Callable[[bytes], DispatchResult]
    closes_unlisted: bool = False
    """True if the feed lists exactly the open incidents."""
    poll_interval: timedelta = timedelta(minutes=1)
    stale_after: timedelta | None = timedelta(hours=12)

    def parse_body(self, body: bytes) -> DispatchResult:
        return self.parse_feed(body)

    async def download_records(
        self, context: Context, request: FetchRequest
    ) -> Download[IncidentRecord]:
        # No validators are kept: a 304 would not confirm that the incidents are still active.
        return Download(await self.download_calls(context, request))

    async def download_calls(self, context: Context, request: FetchRequest) -> DispatchResult:
        response = await context.fetcher.fetch(request)
        return await asyncio.to_thread(self.parse_feed, response.body)

    async def store_records(
        self, context: Context, session: AsyncSession, result: ParseResult[IncidentRecord]
    ) -> None:
        calls = cast(DispatchResult, result)
        await store_incidents(
            context, session, self.id, calls, closes_unlisted=self.closes_unlisted
        )

    def get_record_time(self, record: IncidentRecord) -> datetime:
        return record.started_at


class SeattleSource(DispatchSource):
    def parse_body(self, body: bytes) -> DispatchResult:
        """Parse a saved copy of either of Seattle's two documents."""
        is_page = body.removeprefix(codecs.BOM_UTF8).lstrip().startswith(b"<")
        return parse_units_page(body) if is_page else self.parse_feed(body)

    async def download_calls(self, context: Context, request: FetchRequest) -> DispatchResult:
        calls = await super().download_calls(context, request)
        today = context.services.clock.now().astimezone(PACIFIC_TIME).date()
        queries = [{"action": "Today", "incDate": ""}]
        if await self.has_open_calls_before(context, calls, today):
            day = today - timedelta(days=1)
            queries.insert(0, {"incDate": f"{day.month}/{day.day}/{day.year}"})
        for query in queries:
            calls = await add_units_page(context, calls, query)
        return calls

    async def has_open_calls_before(
        self, context: Context, calls: DispatchResult, today: date
    ) -> bool:
        """Return whether a call of the day before `today` is not yet known to be closed."""
        midnight = datetime.combine(today, time(), PACIFIC_TIME)
        previous_midnight = midnight - timedelta(days=1)
        statement = select(Incident.external_id, Incident.status).where(
            Incident.source_id == self.id,
            Incident.confirmed_at >= previous_midnight,
            Incident.started_at < midnight,
        )
        async with context.begin_transaction() as session:
            statuses = dict((await session.exec(statement)).all())
        return IncidentStatus.ACTIVE in statuses.values() or any(
            previous_midnight <= record.started_at < midnight and record.external_id not in statuses
            for record in calls.records
        )


async def add_units_page(
    context: Context, calls: DispatchResult, query: dict[str, str]
) -> DispatchResult:
    """Join one day's page. If it is unavailable, new calls are still stored without units."""
    request = FetchRequest(str(context.settings.seattle_units_url), query={**query, "rad1": "des"})
    try:
        response = await context.fetcher.fetch(request)
        return join_units_page(calls, await asyncio.to_thread(parse_units_page, response.body))
    except (FetchError, NotModifiedError, ValueError) as error:
        message = f"units page: {describe_error(error)}"
        logger.warning("seattle-fire %s", message)
        return replace(calls, errors=[*calls.errors, message])
