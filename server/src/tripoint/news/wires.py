"""Finds the news agency that an article credits."""

import re
from collections.abc import Iterable

from tripoint.news.feeds import FeedItem
from tripoint.news.outlets import Feed

AGENCY_ALIASES = {
    "Reuters": ["Thomson Reuters", "reuters.com"],
    "Associated Press": ["AP", "apnews.com"],
    "AFP": ["Agence France-Presse", "Agence France Presse"],
    "Bloomberg": [],
    "dpa": [],
    "EFE": [],
    "ANSA": [],
    "Europa Press": [],
    "PA Media": ["Press Association"],
    "Canadian Press": [],
    "AAP": ["Australian Associated Press"],
    "UPI": [],
    "PTI": ["Press Trust of India"],
    "ANI": [],
    "IANS": [],
    "Xinhua": [],
    "Kyodo": [],
    "Jiji": [],
    "Yonhap": [],
    "Bernama": [],
    "TASS": ["Tass"],
    "RIA Novosti": ["RIA"],
    "Interfax": [],
    "Anadolu": [],
    "IRNA": [],
}

CREDIT_TEMPLATES = [
    r"[(\[]NAMES[)\]]",
    r"^NAMES(?i: exclusive| sources?| report)?\s*[-–—:|]\s",
    r"[-–—:|,©]\s?NAMES\.?$",
    r"[.!?] NAMES$",
    r"NAMES(?i:(?: sources?| has)? (?:reports?|reported|says?|said|learns|learned))\b",
    r"\b(?i:by|via|per|told|tells?|says|citing|according to) NAMES",
    r"\b(?i:sources?:|(?:inputs?|files) from) NAMES",
]
"""NAMES stands for one agency, or for several as in "AFP/Reuters"."""

AGENCY_SEPARATOR = " / "


class WireDetector:
    def __init__(self, feeds: Iterable[Feed]) -> None:
        """Recognise the agencies of AGENCY_ALIASES and the wire outlets among `feeds`."""
        self._agencies = {feed.outlet: feed.outlet for feed in feeds if feed.is_wire}
        for agency, aliases in AGENCY_ALIASES.items():
            self._agencies |= dict.fromkeys([agency, agency.upper(), *aliases], agency)
        name = rf"\b(?:{'|'.join(map(re.escape, self._agencies))})\b"
        self._name_pattern = re.compile(name)
        full_name = rf"(?i:the )?{name}(?i: news)?(?i: agency)?"
        names = rf"{full_name}(?:(?: ?/ ?|, | and ){full_name})*"
        self._credit_pattern = re.compile("|".join(CREDIT_TEMPLATES).replace("NAMES", names))

    def find_agency(self, feed: Feed, item: FeedItem) -> str | None:
        """Return the agency that the byline, title or summary credits, or that owns `feed`.

        The agencies of a joint credit are joined by AGENCY_SEPARATOR.
        """
        credit_texts = [item.byline]
        for text in filter(self._name_pattern.search, (item.title, item.summary)):
            credit_texts += self._credit_pattern.findall(text)
        names = self._name_pattern.findall("\n".join(credit_texts))
        if not names and feed.is_wire:
            names = [feed.outlet]
        return AGENCY_SEPARATOR.join(sorted({self._agencies[name] for name in names})) or None
