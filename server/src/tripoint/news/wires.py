"""Finds the news agency that an article credits."""

import re
from collections.abc import Iterable

from tripoint.news.feeds import FeedItem
from tripoint.news.outlets import Feed

AGENCY_ALIASES = {
    "Reuters": ["REUTERS"],
    "Associated Press": ["AP"],
    "AFP": ["Agence France-Presse", "Agence France Presse"],
    "Bloomberg": [],
    "dpa": ["DPA"],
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
    r"\(NAME\)",
    r"^NAME\s*[-–—:]\s",
    r"[-–—:|]\s?NAME(?: News)?$",
    r"NAME(?: News| news agency)? (?:reports?|reported|says|said)\b",
    r"\b(?i:by|via|told|tells?|citing|according to|source:) (?i:the )?NAME",
]


class WireDetector:
    def __init__(self, feeds: Iterable[Feed]) -> None:
        """Recognise the agencies of AGENCY_ALIASES and the wire outlets among `feeds`."""
        self._agencies = {feed.outlet: feed.outlet for feed in feeds if feed.is_wire}
        for agency, aliases in AGENCY_ALIASES.items():
            self._agencies |= dict.fromkeys([agency, *aliases], agency)
        name_pattern = rf"\b({'|'.join(map(re.escape, self._agencies))})\b"
        self._name_pattern = re.compile(name_pattern)
        self._credit_patterns = [
            re.compile(template.replace("NAME", name_pattern)) for template in CREDIT_TEMPLATES
        ]

    def find_agency(self, feed: Feed, item: FeedItem) -> str | None:
        """Return the agency that the byline, title or summary credits, or that owns `feed`."""
        if match := self._name_pattern.search(item.byline):
            return self._agencies[match[1]]
        for text in filter(self._name_pattern.search, (item.title, item.summary)):
            for pattern in self._credit_patterns:
                if match := pattern.search(text):
                    return self._agencies[match[1]]
        return self._agencies[feed.outlet] if feed.is_wire else None
