"""Log configuration shared by the API and the worker."""

import logging
import re

DATABASE_DETAIL_PATTERN = re.compile(r"^[ |]*DETAIL: .*\n?", re.MULTILINE)


class RedactingFormatter(logging.Formatter):
    """Omits the DETAIL line of a PostgreSQL error, which can quote an email address or a token."""

    def format(self, record: logging.LogRecord) -> str:
        return DATABASE_DETAIL_PATTERN.sub("", super().format(record))


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(levelname)s %(name)s: %(message)s"))
    # Libraries stay at WARNING: at INFO, httpx logs URLs that contain device and purchase tokens.
    logging.basicConfig(level=logging.WARNING, handlers=[handler])
    logging.getLogger("tripoint").setLevel(logging.INFO)
    # A run skipped because the previous one is still under way is expected.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
