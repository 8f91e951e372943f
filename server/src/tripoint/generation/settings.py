from pydantic import BaseModel, HttpUrl


class GenerationSettings(BaseModel):
    text_generation_url: HttpUrl | None = None
