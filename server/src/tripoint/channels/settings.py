from pathlib import Path

from pydantic import BaseModel, FilePath

DEFAULT_CATALOGUE = Path(__file__).parent / "data" / "channels.tsv"


class ChannelSettings(BaseModel):
    channel_catalogue: FilePath = DEFAULT_CATALOGUE
    """TSV or CSV file with one row per channel. The worker rereads it before each check."""
