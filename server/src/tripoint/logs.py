"""Log configuration shared by the API and the worker."""

import logging


def configure_logging() -> None:
    # Libraries stay at WARNING: at INFO, httpx logs URLs that contain device and purchase tokens.
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("tripoint").setLevel(logging.INFO)
    # A run skipped because the previous one is still under way is expected.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
