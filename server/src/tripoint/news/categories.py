"""Chooses a story's category from its headlines' terms, its feeds' hints and its URLs."""

import tomllib
from collections import Counter, defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from enum import StrEnum
from functools import cache
from importlib.resources import files

from tripoint.geography.data_files import split_list
from tripoint.geography.phrase_index import PhraseIndex
from tripoint.geography.words import TOKEN_PATTERN, build_key


class Category(StrEnum):
    CONFLICT = "conflict"
    POLITICS = "politics"
    SECURITY = "security"
    BUSINESS = "business"
    SCITECH = "scitech"
    SANCTIONS = "sanctions"
    NUCLEAR = "nuclear"
    ENTERTAINMENT = "entertainment"


TERM_WEIGHTS = {"decisive": 8, "strong": 3, "weak": 1}
# An editor files each article under a section, while a feed's hint covers all of its articles.
SECTION_WEIGHT = 5
HINT_WEIGHT = 2
DEFAULT_CATEGORY = Category.POLITICS
# On equal scores the earlier category wins.
TIE_BREAK_ORDER = (
    Category.SANCTIONS,
    Category.NUCLEAR,
    Category.SECURITY,
    Category.POLITICS,
    Category.CONFLICT,
    Category.BUSINESS,
    Category.ENTERTAINMENT,
    Category.SCITECH,
)


@dataclass(frozen=True, slots=True)
class Vocabulary:
    term_weights: PhraseIndex[dict[Category, int]]
    categories_by_section: dict[str, Category]


def classify_story(
    headlines: Iterable[str], hints: Iterable[str], urls: Iterable[str] = ()
) -> Category:
    """Return the highest-scoring category. Each argument has one item per article.

    A hint that is not a category's value, such as "general", is ignored.
    """
    vocabulary = _load_vocabulary()
    scores: Counter[str] = Counter()
    for headline in headlines:
        scores.update(_score_terms(headline, vocabulary))
    for hint in hints:
        scores[hint] += HINT_WEIGHT
    for url in urls:
        if section_category := _find_section_category(url, vocabulary):
            scores[section_category] += SECTION_WEIGHT
    category = max(TIE_BREAK_ORDER, key=lambda candidate: scores[candidate])
    return category if scores[category] else DEFAULT_CATEGORY


def _score_terms(headline: str, vocabulary: Vocabulary) -> Counter[str]:
    """Sum the weights of the headline's distinct terms."""
    tokens = TOKEN_PATTERN.findall(headline)
    phrases = vocabulary.term_weights.find_phrases(tokens, range(len(tokens)))
    scores: Counter[str] = Counter()
    for term in {term for term, _, _ in phrases}:
        scores.update(vocabulary.term_weights.values_by_key[term])
    return scores


def _find_section_category(url: str, vocabulary: Vocabulary) -> Category | None:
    """Return the category of the deepest known section: /business/technology/ is scitech."""
    segments = reversed(url.lower().split("/")[:-1])
    return next(filter(None, map(vocabulary.categories_by_section.get, segments)), None)


@cache
def _load_vocabulary() -> Vocabulary:
    document = tomllib.loads(
        (files("tripoint.news") / "data" / "categories.toml").read_text(encoding="utf-8")
    )
    weights_by_term: dict[str, dict[Category, int]] = defaultdict(dict)
    weights_by_term.update({term: {} for term in _inflect_terms(document["ignored_terms"])})
    categories_by_section = {}
    for category in Category:
        for strength, weight in TERM_WEIGHTS.items():
            for term in _inflect_terms(document[category][strength]):
                weights_by_term[term].setdefault(category, weight)
        for section in split_list(document[category]["sections"]):
            categories_by_section[section] = category
    return Vocabulary(PhraseIndex(weights_by_term), categories_by_section)


def _inflect_terms(term_list: str) -> Iterator[str]:
    """Yield each term and its regular plural. Stemming would conflate "shares" with "shared"."""
    for term in map(build_key, split_list(term_list)):
        yield term
        yield f"{term}es" if term.endswith(("s", "sh", "ch", "x")) else f"{term}s"
