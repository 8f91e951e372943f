"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url
from sqlmodel import SQLModel

DEFAULT_DATABASE_URL = "postgresql://127.0.0.1:5432/tripoint"
PYPROJECT_PATH = Path(__file__).parent.parent / "pyproject.toml"


def get_database_url(suffix: str) -> str:
    """Return DATABASE_URL with `suffix` added to its name, so that database is never touched."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    name = f"{url.database or 'tripoint'}_{suffix}"
    return url.set(database=name).render_as_string(hide_password=False)


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    with suppress(psycopg.errors.DuplicateDatabase):
        execute_database_statement(
            database_url, "CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0"
        )
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    execute_database_statement(database_url, "DROP DATABASE IF EXISTS {} WITH (FORCE)")


def delete_all_rows(database_url: str) -> None:
    with psycopg.connect(database_url) as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table.name)))


@contextmanager
def open_temporary_database(purpose: str) -> Iterator[str]:
    database_url = get_database_url(f"{purpose}_{uuid4().hex[:8]}")
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def execute_database_statement(database_url: str, template: str) -> None:
    """Run `template`, with {} as the database name, from the maintenance database."""
    name = sql.Identifier(str(make_url(database_url).database))
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL(template).format(name))
