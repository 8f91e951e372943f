from enum import StrEnum


class TextOrigin(StrEnum):
    """Who wrote a text. Only a model's text is labelled as AI."""

    MODEL = "model"
    COMPILED = "compiled"
