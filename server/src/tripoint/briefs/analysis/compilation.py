"""Compares a story's headlines by rule. It quotes no summary, since those are never served."""

from collections import Counter
from collections.abc import Iterable, Iterator, Sequence
from itertools import chain, islice

from babel.dates import format_timedelta

from tripoint.briefs.figures import Figure, are_figures_in_conflict, extract_figures
from tripoint.briefs.markdown import (
    escape_text,
    format_bullets,
    format_citations,
    join_phrases,
    quote_text,
)
from tripoint.geography.words import split_words
from tripoint.layers.records import group_items
from tripoint.news.tables import StorySource

ATTRIBUTION_WORDS = frozenset(
    {"say", "says", "said", "claim", "claims", "reportedly", "alleged", "allegedly", "according"}
)
MIN_CONTENT_WORD_LENGTH = 4
MIN_UNIQUE_WORD_COUNT = 2
MAX_ANGLES = 2
MAX_FIGURE_VERSIONS = 3
MIN_ATTRIBUTED_SHARE = 0.25


def compile_analysis(headline: str, sources: Sequence[StorySource]) -> dict[str, str]:
    """`sources` are the independent ones. `[n]` cites the nth of them."""
    figures = extract_figures([source.title for source in sources])
    agreements = [describe_consensus(headline, sources), *describe_shared_figures(figures)]
    differences = list(
        chain(
            describe_conflicting_figures(figures),
            describe_attribution(sources),
            islice(describe_unique_angles(headline, sources), MAX_ANGLES),
            describe_state_ownership(sources),
        )
    )
    all_citations = format_citations(range(1, len(sources) + 1))
    differences = differences or [f"Their headlines give no conflicting figures {all_citations}."]
    return {
        "agreement": f"**Where sources agree**\n\n{format_bullets(agreements)}",
        "differences": f"**Where they differ**\n\n{format_bullets(differences)}",
    }


def cite_figures(figures: Iterable[Figure]) -> str:
    return format_citations(figure.title_index + 1 for figure in figures)


def describe_consensus(headline: str, sources: Sequence[StorySource]) -> str:
    duration = format_timedelta(
        sources[-1].published_at - sources[0].published_at, granularity="minute", locale="en"
    )
    return (
        f"{len(sources)} independent sources carried this story over about {duration}:"
        f" {quote_text(headline)} {format_citations(range(1, len(sources) + 1))}."
    )


def describe_shared_figures(figures_by_measure: dict[str, list[Figure]]) -> Iterator[str]:
    for measure, figures in figures_by_measure.items():
        if len(figures) > 1 and not are_figures_in_conflict(figures):
            yield (
                f"{len(figures)} give the same {measure}: {quote_text(figures[-1].phrase)}"
                f" {cite_figures(figures)}."
            )


def describe_conflicting_figures(figures_by_measure: dict[str, list[Figure]]) -> Iterator[str]:
    for measure, figures in figures_by_measure.items():
        if are_figures_in_conflict(figures):
            groups = group_items(reversed(figures), lambda figure: figure.value).values()
            versions = [
                f"{quote_text(group[0].phrase)} {cite_figures(group[:1])}"
                for group in islice(groups, MAX_FIGURE_VERSIONS)
            ]
            yield f"The {measure} varies. Latest first: {join_phrases(versions)}."


def describe_attribution(sources: Sequence[StorySource]) -> Iterator[str]:
    numbers = [
        number
        for number, source in enumerate(sources, start=1)
        if not ATTRIBUTION_WORDS.isdisjoint(split_words(source.title))
    ]
    if len(sources) * MIN_ATTRIBUTED_SHARE <= len(numbers) < len(sources):
        yield (
            f"It is worded as a claim or statement in {len(numbers)} of {len(sources)}"
            f" headlines {format_citations(numbers)}."
        )


def describe_unique_angles(headline: str, sources: Sequence[StorySource]) -> Iterator[str]:
    """Quote the headlines that have the most words of their own."""
    word_sets = [
        {word for word in split_words(source.title) if len(word) >= MIN_CONTENT_WORD_LENGTH}
        for source in sources
    ]
    frequencies = Counter(chain.from_iterable(word_sets))
    unique_counts = Counter(
        {
            index: sum(frequencies[word] == 1 for word in words)
            for index, words in enumerate(word_sets)
        }
    )
    for index, unique_count in unique_counts.most_common():
        if unique_count >= MIN_UNIQUE_WORD_COUNT and sources[index].title != headline:
            outlet = escape_text(sources[index].outlet)
            yield f"{outlet} leads with {quote_text(sources[index].title)} [{index + 1}]."


def describe_state_ownership(sources: Sequence[StorySource]) -> Iterator[str]:
    outlets = [
        f"{escape_text(source.outlet)} [{number}]"
        for number, source in enumerate(sources, start=1)
        if source.is_state_owned
    ]
    if outlets:
        yield f"State-owned among them: {join_phrases(outlets)}."
