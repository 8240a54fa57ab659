"""Production entry: `uvicorn journal_api.main:app`."""

import sys

from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from journal_api.application import create_app
from journal_api.mail import SmtpMailer
from journal_api.settings import Settings, SmtpSettings

try:
    app = create_app(Settings(), SmtpMailer(SmtpSettings()))
except ValidationError as error:
    print(error, file=sys.stderr)
    # With --workers, Uvicorn restarts a worker forever unless it exits with this code.
    sys.exit(STARTUP_FAILURE)
