"""Writes the briefs of the current editions."""

import logging
import re
from dataclasses import dataclass
from textwrap import shorten

from tripoint.briefs.compilation import compile_brief
from tripoint.briefs.coverage import (
    are_feeds_failing,
    are_polls_overdue,
    has_recorded_outage,
    load_feed_states,
    record_outage,
)
from tripoint.briefs.editions import BriefKind, Edition, get_current_edition
from tripoint.briefs.facts import RegionFacts
from tripoint.briefs.gathering import gather_region_facts, has_stories_before, list_edition_stories
from tripoint.briefs.markdown import renumber_citations
from tripoint.briefs.prompt import build_brief_request
from tripoint.briefs.queries import BRIEFS_TOPIC, load_edition_briefs
from tripoint.briefs.tables import Brief, BriefStatus
from tripoint.context import Context
from tripoint.generation.citations import remove_citations
from tripoint.generation.composition import compose_text
from tripoint.generation.generator import TextGenerator
from tripoint.geography.regions import RegionId
from tripoint.live.changes import publish_change

MIN_STORY_COUNT = 3
MAX_SUMMARY_LENGTH = 160
FINAL_PERIOD = re.compile(r"(?<![A-Z.])\.$")
"""Does not match the period that ends an abbreviation such as U.S."""
QUIET_SUMMARY = "Quiet period"
OUTAGE_SUMMARY = "Coverage interrupted by a news feed outage"

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class EditionState:
    edition: Edition
    has_outage: bool
    briefs: dict[RegionId, Brief]
    previous_briefs: dict[RegionId, Brief]


async def publish_current_editions(context: Context) -> None:
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        feed_states = await load_feed_states(context, session)
        if are_feeds_failing(feed_states, now):
            await record_outage(session, now)
    for kind in BriefKind:
        edition = get_current_edition(kind, now)
        if are_polls_overdue(feed_states, edition, now):
            logger.info("the %s edition is waiting for overdue polls of the news feeds", kind)
        else:
            is_failing = are_feeds_failing(feed_states, edition.cutoff_at)
            await publish_edition(context, edition, is_ingestion_failing=is_failing)


async def publish_edition(
    context: Context, edition: Edition, *, is_ingestion_failing: bool = False
) -> None:
    """A written brief is final. Any other is revised when stories of its period arrive late."""
    async with context.begin_transaction() as session:
        state = EditionState(
            edition,
            has_outage=is_ingestion_failing
            or await has_recorded_outage(session, edition.starts_at, edition.cutoff_at),
            briefs=await load_edition_briefs(session, edition),
            previous_briefs=await load_edition_briefs(
                session, Edition(edition.kind, edition.starts_at)
            ),
        )
        was_observed = await has_stories_before(session, edition.cutoff_at)
    # A week that ended before the server's first story was not quiet; it is unknown.
    if edition.kind is BriefKind.WEEKLY and not was_observed:
        return
    for region_id in RegionId:
        stored_brief = state.briefs.get(region_id)
        if stored_brief is None or stored_brief.status is not BriefStatus.WRITTEN:
            await save_brief(context, await build_brief(context, state, region_id), stored_brief)


async def build_brief(context: Context, state: EditionState, region_id: RegionId) -> Brief:
    edition = state.edition
    previous_brief = state.previous_briefs.get(region_id)
    async with context.begin_transaction() as session:
        stories = await list_edition_stories(session, region_id, edition, previous_brief)
        facts = (
            await gather_region_facts(session, region_id, edition, stories)
            if len(stories) >= MIN_STORY_COUNT
            else None
        )
    # Feeds that recover after the cut-off may no longer list what was missed.
    has_outage = state.has_outage or any(brief.has_outage for brief in state.briefs.values())
    story_ids = [story.id for story in stories]
    brief = Brief(
        region_id=region_id,
        kind=edition.kind,
        period_start=edition.starts_at.date(),
        cutoff_at=edition.cutoff_at,
        status=BriefStatus.OUTAGE if has_outage else BriefStatus.QUIET,
        has_outage=has_outage,
        summary=OUTAGE_SUMMARY if has_outage else QUIET_SUMMARY,
        story_ids=story_ids,
        period_story_ids=story_ids,
        generated_at=context.services.clock.now(),
    )
    if facts:
        await write_sections(brief, facts, context.services.text_generator)
    return brief


async def write_sections(brief: Brief, facts: RegionFacts, generator: TextGenerator | None) -> None:
    text = await compose_text(generator, build_brief_request(facts), compile_brief(facts))
    sections = dict(text.fields)
    summary = remove_citations(sections.pop("summary"))
    sections, cited_indexes = renumber_citations(sections)
    brief.sqlmodel_update(sections)
    brief.status = BriefStatus.WRITTEN
    brief.origin = text.origin
    brief.summary = shorten(FINAL_PERIOD.sub("", summary), MAX_SUMMARY_LENGTH, placeholder="…")
    brief.story_ids = [facts.top_stories[index].story.id for index in cited_indexes]


async def save_brief(context: Context, brief: Brief, stored_brief: Brief | None) -> None:
    if stored_brief:
        if (brief.status, brief.story_ids) == (stored_brief.status, stored_brief.story_ids):
            return
        brief.id = stored_brief.id
    async with context.begin_transaction() as session:
        await session.merge(brief)
        await publish_change(session, BRIEFS_TOPIC)
