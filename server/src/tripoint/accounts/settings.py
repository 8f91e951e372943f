from pydantic import BaseModel, EmailStr, SecretStr


class AccountSettings(BaseModel):
    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: EmailStr
