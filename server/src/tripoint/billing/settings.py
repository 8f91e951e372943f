from typing import Self

from pydantic import FilePath, HttpUrl, model_validator

from tripoint.application_settings import ApplicationSettings


class BillingSettings(ApplicationSettings):
    apple_root_certificate_file: FilePath | None = None
    """Apple Root CA - G3 in DER format. Without it, App Store purchases are refused."""
    apple_app_id: int | None = None

    google_play_key_file: FilePath | None = None
    """A service account's JSON key. Without it, Google Play purchases are refused."""
    google_play_api_url: HttpUrl = HttpUrl("https://androidpublisher.googleapis.com")

    @model_validator(mode="after")
    def check_apple_settings(self) -> Self:
        if (self.apple_root_certificate_file is None) != (self.apple_app_id is None):
            raise ValueError("APPLE_ROOT_CERTIFICATE_FILE and APPLE_APP_ID must be set together")
        return self
