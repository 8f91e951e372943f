from typing import Self

from pydantic import FilePath, HttpUrl, model_validator

from tripoint.application_settings import ApplicationSettings


class NotificationSettings(ApplicationSettings):
    apns_key_file: FilePath | None = None
    """The .p8 signing key. Without it, iOS devices get no pushes."""
    apns_key_id: str = ""
    apns_team_id: str = ""
    apns_url: HttpUrl = HttpUrl("https://api.push.apple.com")

    fcm_service_account_file: FilePath | None = None
    """The JSON key of a Firebase service account. Without it, Android devices get no pushes."""
    fcm_url: HttpUrl = HttpUrl("https://fcm.googleapis.com")

    @model_validator(mode="after")
    def require_apns_identifiers(self) -> Self:
        if self.apns_key_file and not (self.apns_key_id and self.apns_team_id):
            raise ValueError("APNS_KEY_FILE requires APNS_KEY_ID and APNS_TEAM_ID")
        return self
