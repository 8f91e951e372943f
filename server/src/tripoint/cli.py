"""The operator's command line."""

import asyncio
from collections.abc import Awaitable, Callable, Iterable
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryFile
from typing import Annotated, Any, NoReturn, TypeVar

import jwt
import psycopg
import typer
from pydantic import ValidationError
from pydantic_core import to_json

from tripoint.app import create_app, serve_app
from tripoint.context import Context, open_context
from tripoint.database import OUTAGE_ERRORS, describe_outage, has_schema
from tripoint.errors import ApiError
from tripoint.ingestion.catalogue import FILE_PARSERS, IMPORTABLE_SOURCES, find_unknown_source_ids
from tripoint.ingestion.parsing import ParseError, ParseResult, describe_error
from tripoint.ingestion.polling import import_records
from tripoint.ingestion.report import build_source_report
from tripoint.job import run_job
from tripoint.logs import configure_logging
from tripoint.news.replay import replay_file
from tripoint.services import Services, create_services
from tripoint.settings import Settings
from tripoint.worker import JOBS_BY_NAME, run_scheduler

ResultT = TypeVar("ResultT")
InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def prepare_process() -> None:
    """Operate the Tripoint server."""
    configure_logging()


@cli.command()
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Serve the HTTP API and the /live WebSocket."""
    settings = load_settings()
    require_media_directory(settings.media_directory)
    serve_app(create_app(settings, load_services(settings)), host, port)


@cli.command()
def run_worker() -> None:
    """Poll sources, write briefs and reports, and deliver notifications."""
    settings = load_settings()
    require_media_directory(settings.media_directory)
    asyncio.run(run_scheduler(settings, load_services(settings)))


@cli.command("run-job")
def run_named_job(name: str) -> None:
    """Run one scheduled job now."""
    require_choice("job", name, JOBS_BY_NAME)
    if not run_with_context(lambda context: run_job(context, JOBS_BY_NAME[name])):
        exit_with_error(f"job {name!r} is running in another process")


@cli.command()
def list_sources() -> None:
    """Print each source's status, last success, newest record, next poll and last error."""
    for row in run_with_context(build_source_report):
        typer.echo("\t".join(row))


@cli.command()
def parse_source(source_id: str, file: InputFile) -> None:
    """Print one JSON line per usable record of a saved response. Needs no database."""
    require_choice("source", source_id, FILE_PARSERS)
    result = parse_file(source_id, file)
    for record in result.records:
        typer.echo(to_json(record))


@cli.command()
def import_source(source_id: str, file: InputFile) -> None:
    """Ingest a saved or hand-downloaded file."""
    require_choice("source", source_id, IMPORTABLE_SOURCES)
    result = parse_file(source_id, file)
    run_with_context(lambda context: import_records(context, IMPORTABLE_SOURCES[source_id], result))
    typer.echo(f"imported {len(result.records)} records, skipped {len(result.errors)}")


@cli.command()
def replay_headlines(input_file: InputFile, output_file: Path) -> None:
    """Run the news pipeline over JSON lines of headlines. Needs no database."""
    try:
        replay_file(input_file, output_file)
    except (ParseError, OSError) as error:
        exit_with_error(f"{input_file}: {error}")


def parse_file(source_id: str, file: Path) -> ParseResult[Any]:
    try:
        result = FILE_PARSERS[source_id](file.read_bytes())
    except ValueError as error:
        exit_with_error(f"{file}: {error}")
    for message in result.errors:
        typer.echo(f"skipped {message}", err=True)
    return result


def load_settings() -> Settings:
    try:
        settings = Settings()
    except ValidationError as error:
        issues = (
            ": ".join([*(str(part).upper() for part in issue["loc"]), issue["msg"]])
            for issue in error.errors()
        )
        exit_with_error(f"invalid settings: {'; '.join(issues)}")
    if unknown_ids := ", ".join(sorted(find_unknown_source_ids(settings))):
        exit_with_error(f"DISABLED_SOURCES or SOURCE_URLS has unknown source ids: {unknown_ids}")
    # The API and the worker may start before PostgreSQL does.
    with suppress(psycopg.OperationalError):
        if not has_schema(str(settings.database_url)):
            exit_with_error("the database has no tables; run `alembic upgrade head`")
    return settings


def load_services(settings: Settings) -> Services:
    try:
        return create_services(settings)
    except (ValueError, OSError, jwt.InvalidKeyError) as error:
        exit_with_error(f"invalid key or certificate file: {describe_error(error)}")


def run_with_context(action: Callable[[Context], Awaitable[ResultT]]) -> ResultT:
    settings = load_settings()

    async def run_action() -> ResultT:
        async with open_context(settings, load_services(settings)) as context:
            return await action(context)

    try:
        return asyncio.run(run_action())
    except (ParseError, ApiError) as error:
        exit_with_error(str(error))
    except OUTAGE_ERRORS as error:
        exit_with_error(f"PostgreSQL at DATABASE_URL is unavailable: {describe_outage(error)}")


def require_media_directory(directory: Path) -> None:
    try:
        directory.mkdir(parents=True, exist_ok=True)
        TemporaryFile(dir=directory).close()
    except OSError as error:
        exit_with_error(f"MEDIA_DIRECTORY {directory} is not writable: {error.strerror}")


def require_choice(kind: str, value: str, choices: Iterable[str]) -> None:
    if value not in choices:
        exit_with_error(f"unknown {kind} {value!r}; expected one of: {', '.join(sorted(choices))}")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"error: {message}", err=True)
    raise typer.Exit(1)
