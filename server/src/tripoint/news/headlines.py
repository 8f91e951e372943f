"""Removes what an outlet adds around a headline."""

import re

LABEL = (
    r"(?:breaking(?: news)?|live(?: updates?| news| blog)?|watch(?: live)?|video|photos?|listen"
    r"|in (?:pictures|photos)|exclusive|urgent|just in|developing|update ?\d*|the latest"
    r"|analysis|explainer|as it happened)"
)
PREFIX_PATTERN = re.compile(
    rf"^(?:{LABEL}\s*(?:[:|]|\s[-–—])|[\[(](?:{LABEL}|lead|\d\w\w ld)[\])]"
    r"|(?:\S+ ){1,4}(?:live(?: updates?| news| blog)?|latest):|update \d+-)\s*",
    re.IGNORECASE,
)
SUFFIX_PATTERN = re.compile(r" ([-–—|]) ((?:(?! [-–—|] ).)+)$")
LABEL_PATTERN = re.compile(rf"{LABEL}|.+ live", re.IGNORECASE)
PUBLISHER_PATTERN = re.compile(
    r"(?:[A-Z]\S* )+(?:Times|Post|News|Herald|Courier|Tribune|Journal|Gazette|Press|News Agency)"
    r"|AP|[\w.-]+\.(?:com|org|net)"
)
NON_ALPHANUMERIC_PATTERN = re.compile(r"[\W_]+")
MAX_SUFFIX_WORD_COUNT = 5
OPINION_LABELS = {"opinion", "editorial", "letter", "letters"}
"""These stay, because they tell clustering that the article is no report."""


def clean_headline(title: str, publisher_names: str) -> str:
    """Return `title` without labels such as "Live:" and without a section or publisher suffix.

    `publisher_names` holds the names and the domain that a suffix may repeat.
    """
    headline = PREFIX_PATTERN.sub("", title)
    while (match := SUFFIX_PATTERN.search(headline)) and is_suffix(match, publisher_names):
        headline = headline[: match.start()]
    if headline != title and headline.partition(" ")[0].islower():
        return headline[0].upper() + headline[1:]
    return headline or title


def is_suffix(match: re.Match[str], publisher_names: str) -> bool:
    separator, text = match.groups()
    if len(text.split()) > MAX_SUFFIX_WORD_COUNT or len(text) > match.start():
        return False
    if separator == "|" or LABEL_PATTERN.fullmatch(text):
        return text.lower() not in OPINION_LABELS
    name = compact_text(text).removeprefix("the").removesuffix("news")
    return name in compact_text(publisher_names) or PUBLISHER_PATTERN.fullmatch(text) is not None


def compact_text(text: str) -> str:
    """Return the letters and digits of `text` in lower case."""
    return NON_ALPHANUMERIC_PATTERN.sub("", text.casefold())
