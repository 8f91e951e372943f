"""The email that carries a code, in the reader's language."""

from dataclasses import dataclass
from datetime import datetime
from email.message import EmailMessage
from email.utils import formataddr, make_msgid

from tripoint.accounts.rendering import render_template


@dataclass(frozen=True)
class EmailText:
    subject: str
    instruction: str
    disclaimer: str


EMAIL_TEXTS = {
    "en": EmailText(
        "{code} is your Tripoint code",
        "Enter this code in Tripoint within 10 minutes.",
        "Never share it. If you didn’t ask for it, you can ignore this email.",
    ),
    "fr": EmailText(
        "{code} est votre code Tripoint",
        "Saisissez ce code dans Tripoint dans les 10 minutes.",
        "Ne le partagez jamais. Si vous ne l’avez pas demandé, ignorez cet e-mail.",
    ),
    "es": EmailText(
        "{code} es tu código de Tripoint",
        "Introduce este código en Tripoint en los próximos 10 minutos.",
        "No lo compartas nunca. Si no lo has pedido, puedes ignorar este correo.",
    ),
    "de": EmailText(
        "{code} ist dein Tripoint-Code",
        "Gib diesen Code innerhalb von 10 Minuten in Tripoint ein.",
        "Gib ihn nie weiter. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.",
    ),
    "pt": EmailText(
        "{code} é o seu código do Tripoint",
        "Digite este código no Tripoint em até 10 minutos.",
        "Nunca o compartilhe. Se você não o pediu, pode ignorar este e-mail.",
    ),
    "uk": EmailText(
        "{code} — ваш код Tripoint",
        "Введіть цей код у Tripoint протягом 10 хвилин.",
        "Нікому його не повідомляйте. Якщо ви його не запитували, проігноруйте цей лист.",
    ),
}


def build_code_email(
    sender: str, recipient: str, code: str, language: str, now: datetime
) -> EmailMessage:
    text = EMAIL_TEXTS.get(language.partition("-")[0].lower(), EMAIL_TEXTS["en"])
    message = EmailMessage()
    message["From"] = formataddr(("Tripoint", sender))
    message["To"] = recipient
    message["Subject"] = text.subject.format(code=code)
    message["Date"] = now
    message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    # Quoted-printable also passes through mail servers without 8BITMIME.
    message.set_content(
        f"{text.instruction}\n\n{code}\n\n{text.disclaimer}", cte="quoted-printable"
    )
    html = render_template("code_email.html", text=text, code=code)
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    return message
