from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

from tripoint.database import build_driver_url
from tripoint.settings import DatabaseSettings

# The command line imports every route and job, which registers every table.
import_module("tripoint.cli")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(str(database_url)), poolclass=NullPool)

with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    context.run_migrations()
