import asyncio
from dataclasses import replace

import pytest

from tests.support.briefs import CUTOFF, create_period_stories, generate_briefs
from tests.support.stories import create_story
from tripoint.briefs.analysis.writing import write_due_analyses
from tripoint.generation.prompt import MAX_PROMPT_LENGTH, build_messages
from tripoint.geography.regions import RegionId


class StubGenerator:
    def __init__(self):
        self.requests = []
        self.error = None
        self.fields = {
            "summary": "Grain exports resume [1].",
            "happened": "The border crossing reopened [2]. The port reopened too [1].",
            "matters": "The story has wide coverage [1].",
            "watch": "The schedule is agreed [2].",
            "agreement": "Sources agree that grain exports resume [1][3].",
            "differences": "One report is shorter [3].",
        }

    async def generate_fields(self, request):
        self.requests.append(request)
        if self.error:
            raise self.error
        return self.fields


@pytest.fixture
def generator():
    return StubGenerator()


@pytest.fixture
def services(services, generator):
    return replace(services, text_generator=generator)


async def test_accepted_text_is_labelled_as_the_models(context):
    await create_period_stories(context)

    brief = (await generate_briefs(context))["europe"]

    assert (brief.origin, brief.summary) == ("model", "Grain exports resume")


async def test_citations_are_renumbered_in_reading_order(context):
    first, second, _ = [
        await create_story(context, source_count=source_count, published_at=CUTOFF)
        for source_count in (9, 6, 3)
    ]

    brief = (await generate_briefs(context))["europe"]

    assert brief.happened == "The border crossing reopened [1]. The port reopened too [2]."
    assert brief.story_ids == [second.id, first.id]


async def test_invented_number_gives_the_compiled_text(context, generator):
    await create_period_stories(context)
    generator.fields["matters"] = "The closure left 40 ships waiting [1]."

    brief = (await generate_briefs(context))["europe"]

    assert brief.origin == "compiled"
    assert "40 ships" not in brief.matters


async def test_edition_interrupted_by_a_crash_is_completed_by_the_next_run(context, generator):
    await create_period_stories(context)
    generator.error = asyncio.CancelledError()
    with pytest.raises(asyncio.CancelledError):
        await generate_briefs(context)
    generator.error = None

    briefs = await generate_briefs(context)

    assert (len(briefs), briefs["europe"].status) == (len(RegionId), "written")


async def test_prompts_of_a_busy_day_stay_within_the_limit(context, generator):
    for _ in range(15):
        await create_story(
            context,
            "Grain exports resume " * 14,
            source_count=20,
            published_at=CUTOFF,
            source_overrides=[{"summary": "The port reopened. " * 100}] * 20,
        )

    await generate_briefs(context)
    await write_due_analyses(context)

    for request in generator.requests:
        assert sum(len(item["content"]) for item in build_messages(request)) <= MAX_PROMPT_LENGTH


async def test_analysis_lists_the_articles_that_the_model_cited(context, client, premium_user):
    story = await create_story(context)

    await write_due_analyses(context)

    detail = (await client.get(f"/stories/{story.id}", headers=premium_user.headers)).json()
    assert detail["analysisOrigin"] == "model"
    assert detail["analysisSourceIds"] == [detail["sources"][index]["id"] for index in (0, 2)]
