"""The interface to a language model."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Protocol


class GenerationError(Exception):
    pass


@dataclass(frozen=True)
class GenerationRequest:
    name: str
    instructions: str
    field_descriptions: Mapping[str, str]
    facts: Sequence[str]
    """The only permitted inputs. The output cites each as [n], counting from 1."""


class TextGenerator(Protocol):
    async def generate_fields(self, request: GenerationRequest) -> dict[str, str]:
        """Return the text of each requested field, or raise GenerationError."""
