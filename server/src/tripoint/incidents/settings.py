from pathlib import Path

from pydantic import BaseModel


class IncidentSettings(BaseModel):
    media_directory: Path
    """Holds audio and photo files. Every API process and worker needs the same directory."""
