"""Base classes of request and response models."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
"""Request text that reaches a query. PostgreSQL rejects the NUL character."""


class ApiModel(BaseModel):
    """Has snake_case attributes in Python and camelCase keys in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )
