import logging
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler

from journal_api.auth.codes import delete_expired_codes
from journal_api.auth.rate_limits import delete_expired_rate_limits
from journal_api.auth.sessions import delete_idle_sessions
from journal_api.context import Context
from journal_api.database import OUTAGE_ERRORS, describe_outage
from journal_api.sync.purge import purge_deleted_records

logger = logging.getLogger(__name__)

FIRST_RUN_DELAY = timedelta(minutes=1)


def run_maintenance(context: Context) -> None:
    """Erase expired data. Each step is idempotent, so every worker may run it."""
    try:
        purge_deleted_records(context)
        delete_expired_codes(context)
        delete_expired_rate_limits(context)
        delete_idle_sessions(context)
    except OUTAGE_ERRORS as error:
        logger.error("Maintenance stopped until its next run: %s", describe_outage(error))


def create_scheduler(context: Context) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_job(
        run_maintenance,
        "interval",
        args=[context],
        hours=1,
        jitter=300,
        next_run_time=datetime.now(UTC) + FIRST_RUN_DELAY,
        misfire_grace_time=None,
    )
    return scheduler
