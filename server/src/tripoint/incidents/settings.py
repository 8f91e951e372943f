from pathlib import Path

from pydantic import BaseModel, HttpUrl, SecretStr


class IncidentSettings(BaseModel):
    media_directory: Path
    """Holds audio and photo files. Every API process and worker needs the same directory."""

    seattle_units_url: HttpUrl = HttpUrl(
        "https://web.seattle.gov/sfd/realtime911/getRecsForDatePub.asp"
    )

    transcription_url: HttpUrl | None = None
    """The full URL of a speech server's endpoint. Without it, no radio call is attached."""

    transcription_model: str = "default"
    transcription_api_key: SecretStr | None = None
