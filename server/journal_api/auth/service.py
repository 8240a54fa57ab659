from uuid import uuid4

from sqlalchemy import Connection
from sqlalchemy.dialects.mysql import insert
from sqlmodel import col, delete, select

from journal_api.auth.code_mail import compose_code_mail
from journal_api.auth.codes import generate_code, redeem_code, store_code
from journal_api.auth.models import Account
from journal_api.auth.rate_limits import consume_rate_limit, refund_rate_limit
from journal_api.auth.schemas import SessionResponse
from journal_api.auth.sessions import create_session_token
from journal_api.context import Context
from journal_api.errors import ApiError
from journal_api.mail import MailDeliveryError
from journal_api.schemas import Language


async def send_code(context: Context, email: str, language: Language, client: str) -> None:
    """Mail a new code. No step reads the account table, so no outcome reveals an account."""
    settings = context.settings
    address_key = f"code_address:{email}"
    await context.database.run_in_thread(
        consume_rate_limit, context, f"code_client:{client}", settings.codes_per_client_per_hour
    )
    await context.database.run_in_thread(
        consume_rate_limit, context, address_key, settings.codes_per_address_per_hour
    )
    code = generate_code()
    try:
        await context.mailer.send_message(compose_code_mail(email, code, language))
    except MailDeliveryError as error:
        # Retries during an SMTP outage must not lock the address out after it ends.
        await context.database.run_in_thread(refund_rate_limit, context, address_key)
        raise ApiError("unavailable") from error
    # Storing last keeps the previous code valid when delivery fails.
    await context.database.run_in_thread(store_code, context, email, code)


def open_account_session(context: Context, transaction: Connection, email: str) -> SessionResponse:
    """Create a session for the account of email, and the account if it does not exist."""
    transaction.execute(
        insert(Account)
        .values(user_id=str(uuid4()), email=email, created_at=context.clock())
        .on_duplicate_key_update(email=email)
    )
    account_id, user_id = transaction.execute(
        select(Account.id, Account.user_id).where(Account.email == email)
    ).one()
    return SessionResponse(
        token=create_session_token(context, transaction, account_id), user_id=user_id
    )


def sign_in(context: Context, email: str, code: str, client: str) -> SessionResponse:
    consume_rate_limit(
        context, f"sign_in_client:{client}", context.settings.sign_in_attempts_per_client_per_hour
    )
    with context.database.begin() as transaction:
        if redeem_code(context, transaction, email, code):
            return open_account_session(context, transaction, email)
    # Raising inside the transaction would roll back the spent attempt.
    raise ApiError("invalid_code")


def erase_account(context: Context, account_id: int) -> None:
    """Delete the account. Its sessions and records cascade in the same transaction."""
    with context.database.begin() as transaction:
        transaction.execute(delete(Account).where(col(Account.id) == account_id))
