import datetime

from sqlmodel import CheckConstraint, Field, SQLModel


class SignalReading(SQLModel, table=True):
    __tablename__ = "signal_reading"
    __table_args__ = (CheckConstraint("level BETWEEN 0 AND 100", name="level_range"),)

    date: datetime.date = Field(primary_key=True)
    hour_utc: int = Field(primary_key=True)
    level: int
