"""A TextGenerator for any server that implements the chat-completions protocol."""

import asyncio
from typing import Literal

import httpx
from pydantic import BaseModel, Field, SecretStr, TypeAdapter, ValidationError

from tripoint.generation.generator import GenerationError, GenerationRequest, TextGenerator
from tripoint.generation.prompt import build_messages, build_response_format
from tripoint.generation.settings import GenerationSettings

MAX_OUTPUT_TOKENS = 1000
FIELDS_ADAPTER = TypeAdapter(dict[str, str])


class Message(BaseModel):
    content: str


class Choice(BaseModel):
    message: Message
    finish_reason: Literal["stop"]


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


class ChatCompletionsGenerator:
    def __init__(self, settings: GenerationSettings) -> None:
        self._settings = settings
        self._ssl_context = httpx.create_ssl_context()

    async def generate_fields(self, request: GenerationRequest) -> dict[str, str]:
        settings = self._settings
        body = {
            "model": settings.text_generation_model,
            "messages": build_messages(request),
            "response_format": build_response_format(request),
            "temperature": 0.2,
            "max_tokens": MAX_OUTPUT_TOKENS,
            "stream": False,
        }
        headers = build_authorization_headers(settings.text_generation_api_key)
        try:
            async with (
                asyncio.timeout(settings.text_generation_timeout_seconds),
                httpx.AsyncClient(timeout=None, verify=self._ssl_context) as client,
            ):
                url = str(settings.text_generation_url)
                response = (await client.post(url, json=body, headers=headers)).raise_for_status()
        except (httpx.HTTPError, TimeoutError) as error:
            raise GenerationError(f"chat completion failed: {error!r}") from error
        return parse_completion(response.content)


def build_authorization_headers(api_key: SecretStr | None) -> dict[str, str]:
    return {"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {}


def parse_completion(body: bytes) -> dict[str, str]:
    try:
        content = Completion.model_validate_json(body).choices[0].message.content
        # Some servers leave a reasoning model's <think> block in the content.
        return FIELDS_ADAPTER.validate_json(content.rpartition("</think>")[2])
    except ValidationError as error:
        issue = error.errors()[0]
        raise GenerationError(f"invalid completion at {issue['loc']}: {issue['msg']}") from error


def create_text_generator(settings: GenerationSettings) -> TextGenerator | None:
    return ChatCompletionsGenerator(settings) if settings.text_generation_url else None
