from datetime import datetime

from sqlmodel import Field, SQLModel


class SourceState(SQLModel, table=True):
    __tablename__ = "source_state"

    source_id: str = Field(primary_key=True)
    next_poll_at: datetime
    etag: str | None = None
    last_modified: str | None = None
    last_success_at: datetime | None = None
    newest_record_at: datetime | None = None
    skipped_record_count: int = 0
    failure_count: int = 0
    """Consecutive failed polls."""
    last_error: str | None = None
