"""Server settings, read from environment variables and validated at start."""

from typing import Annotated, Self

from pydantic import AnyUrl, Field, SecretStr, UrlConstraints, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from tripoint.accounts.settings import AccountSettings
from tripoint.billing.settings import BillingSettings
from tripoint.channels.settings import ChannelSettings
from tripoint.generation.settings import GenerationSettings
from tripoint.incidents.settings import IncidentSettings
from tripoint.ingestion.settings import IngestionSettings
from tripoint.news.settings import NewsSettings
from tripoint.notifications.settings import NotificationSettings

LongSecret = Annotated[SecretStr, Field(min_length=32)]
LibpqUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["postgresql", "postgres"])]
"""PostgresDsn would accept a driver suffix, with which the change listener cannot connect."""


class DatabaseSettings(BaseSettings):
    """The only setting that migrations need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: LibpqUrl


class Settings(
    DatabaseSettings,
    AccountSettings,
    BillingSettings,
    ChannelSettings,
    GenerationSettings,
    IncidentSettings,
    IngestionSettings,
    NewsSettings,
    NotificationSettings,
):
    secret_key: LongSecret
    """Signs session tokens and media URLs."""

    operator_key: LongSecret
    """Authorises the upload routes."""

    @model_validator(mode="after")
    def require_distinct_keys(self) -> Self:
        """Every radio receiver holds the operator key, and must not be able to sign with it."""
        if self.operator_key == self.secret_key:
            raise ValueError("OPERATOR_KEY must differ from SECRET_KEY")
        return self
