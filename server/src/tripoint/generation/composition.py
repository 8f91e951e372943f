"""The entry point through which reports, briefs and analyses get their text."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass

from tripoint.generation.citations import normalize_citations
from tripoint.generation.generator import GenerationError, GenerationRequest, TextGenerator
from tripoint.generation.origin import TextOrigin
from tripoint.generation.validation import validate_fields

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class ComposedText:
    fields: Mapping[str, str]
    origin: TextOrigin


async def compose_text(
    generator: TextGenerator | None, request: GenerationRequest, compiled_fields: Mapping[str, str]
) -> ComposedText:
    """Return the generator's validated output, or `compiled_fields` if there is none.

    Generation can take a minute, so callers hold no transaction open.
    """
    compiled_text = ComposedText(compiled_fields, TextOrigin.COMPILED)
    if generator is None:
        return compiled_text
    try:
        output = await generator.generate_fields(request)
        fields = {
            name: normalize_citations(output.get(name, "").strip())
            for name in request.field_descriptions
        }
        validate_fields(fields, request)
    except GenerationError as error:
        logger.warning("using the compiled %s: %s", request.name, error)
        return compiled_text
    return ComposedText(fields, TextOrigin.MODEL)
