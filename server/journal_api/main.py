"""Production entry: `uvicorn journal_api.main:app`."""

from journal_api.application import create_app
from journal_api.mail import SmtpMailer
from journal_api.settings import Settings, SmtpSettings

app = create_app(Settings(), SmtpMailer(SmtpSettings()))
