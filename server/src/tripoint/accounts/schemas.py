from datetime import datetime
from typing import Annotated
from unicodedata import normalize
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints, WithJsonSchema

from tripoint.schemas import ApiModel


def remove_whitespace(value: object) -> object:
    """Also converts full-width characters, which East Asian keyboards produce."""
    return "".join(normalize("NFKC", value).split()) if isinstance(value, str) else value


def reject_encoded_word(email: str) -> str:
    """A mail header would decode an RFC 2047 encoded word to a different address."""
    if "=?" in email:
        raise ValueError("an email address cannot contain '=?'")
    return email


EmailAddress = Annotated[
    EmailStr,
    BeforeValidator(remove_whitespace),
    AfterValidator(str.lower),
    AfterValidator(reject_encoded_word),
    # A generated client's email format would refuse internationalised addresses.
    WithJsonSchema({"type": "string"}),
]
Code = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_whitespace)]
LanguageTag = Annotated[
    str, StringConstraints(pattern=r"^[A-Za-z]{2,3}(-[A-Za-z0-9]{1,8})*$", max_length=35)
]


class AnonymousUserRequest(ApiModel):
    language: LanguageTag = "en"


class CodeRequest(ApiModel):
    email: EmailAddress
    language: LanguageTag = "en"


class VerificationRequest(CodeRequest):
    code: Code


class Account(ApiModel):
    id: UUID
    email: str | None
    """Null for an anonymous user."""
    language: str
    created_at: datetime


class CreatedSession(ApiModel):
    token: str
    account: Account
