from email.message import EmailMessage
from html import escape
from typing import NamedTuple

from journal_api.auth.codes import CODE_LIFETIME_MINUTES
from journal_api.schemas import Language


class MailText(NamedTuple):
    subject: str
    instruction: str
    footer: str


# The translations are model-written.
MAIL_TEXTS: dict[Language, MailText] = {
    "en": MailText(
        "Your Daily Bible Journal sign-in code",
        "Enter this code in the app to sign in:",
        "The code is valid for {minutes} minutes. "
        "If you did not ask for it, you can ignore this email.",
    ),
    "hr": MailText(
        "Vaš kod za prijavu u Daily Bible Journal",
        "Za prijavu unesite ovaj kod u aplikaciju:",
        "Kod vrijedi {minutes} minuta. Ako ga niste zatražili, slobodno zanemarite ovu poruku.",
    ),
    "ar": MailText(
        "رمز تسجيل الدخول إلى Daily Bible Journal",
        "أدخل هذا الرمز في التطبيق لتسجيل الدخول:",
        "الرمز صالح لمدة {minutes} دقائق. إذا لم تطلبه، يمكنك تجاهل هذه الرسالة.",
    ),
    "pt": MailText(
        "Seu código de acesso ao Daily Bible Journal",
        "Digite este código no aplicativo para entrar:",
        "O código é válido por {minutes} minutos. Se você não o solicitou, ignore este e-mail.",
    ),
    "fr": MailText(
        "Votre code de connexion à Daily Bible Journal",
        "Saisissez ce code dans l’application pour vous connecter :",
        "Ce code est valable {minutes} minutes. "
        "Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.",
    ),
    "de": MailText(
        "Dein Anmeldecode für Daily Bible Journal",
        "Gib diesen Code in der App ein, um dich anzumelden:",
        "Der Code ist {minutes} Minuten gültig. "
        "Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.",
    ),
    "es": MailText(
        "Tu código de acceso a Daily Bible Journal",
        "Introduce este código en la aplicación para iniciar sesión:",
        "El código es válido durante {minutes} minutos. "
        "Si no lo has solicitado, puedes ignorar este correo.",
    ),
}

HTML_TEMPLATE = """\
<!doctype html>
<html lang="{language}">
<body>
<div dir="{direction}" style="font: 16px/1.5 sans-serif; max-width: 480px; margin: 24px auto">
<p>{instruction}</p>
<p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">{code}</p>
<p>{footer}</p>
</div>
</body>
</html>
"""


def compose_code_mail(email: str, code: str, language: Language) -> EmailMessage:
    text = MAIL_TEXTS[language]
    footer = text.footer.format(minutes=CODE_LIFETIME_MINUTES)
    html = HTML_TEMPLATE.format(
        language=language,
        direction="rtl" if language == "ar" else "ltr",
        instruction=escape(text.instruction),
        code=code,
        footer=escape(footer),
    )
    message = EmailMessage()
    message["To"] = email
    message["Subject"] = text.subject
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(f"{text.instruction}\n\n{code}\n\n{footer}\n", cte="quoted-printable")
    message.add_alternative(html, subtype="html", cte="quoted-printable")
    message["Content-Language"] = language
    return message
