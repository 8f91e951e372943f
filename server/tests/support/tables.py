"""Reads the rows and the locks of the whole test database."""

from sqlmodel import SQLModel, text

SELECT_LOCKS = text("""
    SELECT locktype, granted FROM pg_locks
    WHERE database = (SELECT oid FROM pg_database WHERE datname = current_database())
""")


async def dump_tables(context):
    """Return the rows of each table in primary key order, by table name."""
    async with context.database.engine.connect() as connection:
        return {
            name: (await connection.execute(table.select().order_by(*table.primary_key))).all()
            for name, table in SQLModel.metadata.tables.items()
        }


async def count_table_rows(context):
    return {name: len(rows) for name, rows in (await dump_tables(context)).items()}


async def list_locks(context):
    async with context.begin_transaction() as session:
        return (await session.exec(SELECT_LOCKS)).all()


async def is_statement_blocked(context):
    """Return whether any connection is waiting for a table lock."""
    return ("relation", False) in await list_locks(context)


async def are_advisory_locks_released(context):
    return ("advisory", True) not in await list_locks(context)
