"""The development command line, which the npm scripts call as `python -m dev`."""

import asyncio
import json
import shutil
from dataclasses import replace
from pathlib import Path

import psycopg
import typer
from fastapi.middleware.cors import CORSMiddleware

from dev.briefs import ingest_past_week
from dev.clock import AdjustableClock
from dev.controls import create_control_router
from dev.databases import drop_database, get_database_url, prepare_database
from dev.push import FixturePushSender
from dev.services import create_fake_services
from dev.settings import DATA_DIRECTORY, create_fixture_settings, create_settings
from tripoint.app import create_app, serve_app
from tripoint.clock import Clock, SystemClock
from tripoint.generation.chat_completions import create_text_generator
from tripoint.logs import configure_logging
from tripoint.services import Services
from tripoint.settings import Settings
from tripoint.worker import run_scheduler

LIVE_PROFILE = "live"
"""The profile that polls the real public feeds. Each profile has its own database and files."""
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|[\d.]+):\d+"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False, callback=configure_logging)


@cli.command()
def prepare_profile(profile: str, reset: bool = False) -> None:
    """Create and migrate the profile's database. --reset drops it and its files first."""
    database_url = get_database_url(profile)
    try:
        if reset:
            drop_database(database_url)
            shutil.rmtree(DATA_DIRECTORY / profile, ignore_errors=True)
        prepare_database(database_url)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise SystemExit(
            "Start PostgreSQL, or set DATABASE_URL to a role that can create databases"
            f" ({str(error).splitlines()[0]})."
        ) from error
    (DATA_DIRECTORY / profile).mkdir(parents=True, exist_ok=True)


@cli.command()
def serve_api(profile: str, fixture_url: str, host: str, port: int) -> None:
    clock = AdjustableClock()
    settings = load_settings(profile, fixture_url)
    app = create_app(settings, create_services(settings, clock, fixture_url))
    app.include_router(create_control_router(clock))
    # The browser preview is served from another port. A phone needs no CORS headers.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    serve_app(app, host, port)


@cli.command()
def run_worker(profile: str, fixture_url: str) -> None:
    settings = load_settings(profile, fixture_url)
    services = create_services(settings, SystemClock(), fixture_url)
    if profile != LIVE_PROFILE:
        asyncio.run(ingest_past_week(settings, services))
    asyncio.run(run_scheduler(settings, services))


@cli.command()
def write_openapi(output_file: Path) -> None:
    settings = create_settings(get_database_url("unused"), DATA_DIRECTORY)
    document = create_app(settings, create_fake_services(SystemClock())).openapi()
    output_file.write_text(json.dumps(document, indent=2) + "\n")


def load_settings(profile: str, fixture_url: str) -> Settings:
    if profile == LIVE_PROFILE:
        return create_settings(get_database_url(profile), DATA_DIRECTORY / profile)
    return create_fixture_settings(get_database_url(profile), DATA_DIRECTORY / profile, fixture_url)


def create_services(settings: Settings, clock: Clock, fixture_url: str) -> Services:
    return replace(
        create_fake_services(clock),
        push_sender=FixturePushSender(fixture_url),
        text_generator=create_text_generator(settings),
    )


cli()
