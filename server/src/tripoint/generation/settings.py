from pydantic import BaseModel, HttpUrl, PositiveFloat, SecretStr


class GenerationSettings(BaseModel):
    text_generation_url: HttpUrl | None = None
    """The full URL of a chat-completions endpoint. Without it, every text is compiled by rule."""

    text_generation_model: str = "default"
    text_generation_api_key: SecretStr | None = None
    text_generation_timeout_seconds: PositiveFloat = 60
