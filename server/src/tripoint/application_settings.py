"""The settings that purchases and pushes share."""

from pydantic import BaseModel


class ApplicationSettings(BaseModel):
    application_id: str = "app.tripoint.mobile"
    """The iOS bundle identifier and the Android package name."""
