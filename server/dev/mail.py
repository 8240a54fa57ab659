import re
from email.message import EmailMessage


def get_plain_text(message: EmailMessage) -> str:
    body = message.get_body(("plain",))
    if body is None:
        raise ValueError("message has no text/plain part")
    return str(body.get_content())


def get_sign_in_code(message: EmailMessage) -> str:
    match = re.search(r"\b[0-9]{6}\b", get_plain_text(message))
    if match is None:
        raise ValueError("message contains no six-digit code")
    return match[0]


class ConsoleMailer:
    """Prints each sign-in mail instead of sending it."""

    async def send_message(self, message: EmailMessage) -> None:
        print(
            f"\nSubject: {message['Subject']}\n\n{get_plain_text(message)}\n"
            f"Sign-in code for {message['To']}: {get_sign_in_code(message)}",
            flush=True,
        )
