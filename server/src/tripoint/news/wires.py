"""Finds the news agency that an article credits."""

import re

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
AGENCY_BY_NAME = {
    name: agency for agency, aliases in AGENCY_ALIASES.items() for name in (agency, *aliases)
}

NAME = rf"\b({'|'.join(AGENCY_BY_NAME)})\b"
BYLINE_PATTERN = re.compile(NAME)
CREDIT_PATTERNS = [
    re.compile(rf"\({NAME}\)"),
    re.compile(rf"^{NAME}\s*[-–—:]\s"),
    re.compile(rf"[-–—:|]\s{NAME}(?: News)?$"),
    re.compile(rf"{NAME}(?: News| news agency)? (?:reports?|reported|says|said)\b"),
    re.compile(rf"\b(?i:by|via|told|tells?|citing|according to|source:) (?i:the )?{NAME}"),
]


def find_wire_agency(byline: str, title: str, summary: str) -> str | None:
    """Return the agency in the byline, or the one credited in the title or summary."""
    if match := BYLINE_PATTERN.search(byline):
        return AGENCY_BY_NAME[match[1]]
    for text in filter(BYLINE_PATTERN.search, (title, summary)):
        for pattern in CREDIT_PATTERNS:
            if match := pattern.search(text):
                return AGENCY_BY_NAME[match[1]]
    return None
