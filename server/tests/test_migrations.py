from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect
from sqlmodel import SQLModel

from dev.databases import create_alembic_config, open_temporary_database
from tripoint.database import build_driver_url


def connect_database(database_url):
    return create_engine(build_driver_url(database_url), poolclass=NullPool).connect()


def test_migrations_match_the_models(migrated_database_url):
    with connect_database(migrated_database_url) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_downgrade_removes_every_table():
    with open_temporary_database("test") as database_url:
        command.downgrade(create_alembic_config(database_url), "base")

        with connect_database(database_url) as connection:
            assert inspect(connection).get_table_names() == ["alembic_version"]
