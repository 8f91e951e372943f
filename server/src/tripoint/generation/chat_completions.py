from tripoint.generation.generator import TextGenerator
from tripoint.generation.settings import GenerationSettings


def create_text_generator(settings: GenerationSettings) -> TextGenerator | None:
    return None
