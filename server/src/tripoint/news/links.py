"""Validation and normalisation of article links."""

import re
from urllib.parse import urlsplit

from pydantic import HttpUrl

TRACKING_PARAMETER_PATTERN = re.compile(
    r"(?:(?:utm|at|ns|mc|wt|pk)_\w+|fbclid|gclid|msclkid|cmp|cmpid|ocid|smid|smtyp|partner|emc"
    r"|ref|maca|xtor|traffic_source|ito|ftag|taid|itid)(?:=|$)"
    r"|\w+=rss",
    re.IGNORECASE,
)


def normalize_link(link: str) -> str:
    """Return `link` without its tracking parameters. Raises ValueError unless it is http(s)."""
    parts = urlsplit(str(HttpUrl(link)))
    if parts.username is not None:
        raise ValueError("link contains credentials, which can disguise its host")
    parameters = [
        parameter
        for parameter in parts.query.split("&")
        if not TRACKING_PARAMETER_PATTERN.match(parameter)
    ]
    return parts._replace(query="&".join(parameters), fragment="").geturl()
