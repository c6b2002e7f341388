"""The purge as a Celery task. PostgreSQL holds the requests, so a lost task loses nothing."""

from datetime import timedelta

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

from ginnel.accounts.purge import purge_deleted_users, purge_expired_credentials
from ginnel.core.clock import Clock, get_utc_now
from ginnel.core.database import create_sync_engine
from ginnel.core.settings import Settings

PURGE_TASK_NAME = "purge_deleted_accounts"
PURGE_INTERVAL = timedelta(minutes=1)
BROKER_TIMEOUT_S = 2

logger = structlog.get_logger()


def create_celery_app(settings: Settings, clock: Clock = get_utc_now) -> Celery:
    app = Celery("ginnel", broker=settings.redis_url)
    app.conf.update(
        beat_schedule={
            PURGE_TASK_NAME: {
                "task": PURGE_TASK_NAME,
                "schedule": PURGE_INTERVAL,
                "options": {"expires": PURGE_INTERVAL.total_seconds()},
            }
        },
        # The task is idempotent and frequent, so the scheduler needs no state file.
        beat_scheduler="celery.beat:Scheduler",
        # None retries without limit, so the worker outlasts a Redis outage of any length.
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        broker_transport_options={"global_keyprefix": f"{settings.redis_key_prefix}:"},
        task_ignore_result=True,
        worker_concurrency=1,
    )

    @app.task(name=PURGE_TASK_NAME, shared=False)
    def purge_deleted_accounts() -> int:
        engine = create_sync_engine(settings.database_url)
        purge_expired_credentials(engine, clock())
        return purge_deleted_users(engine)

    return app


def enqueue_purge(settings: Settings) -> None:
    """Ask a worker to purge now. Blocks on the broker; a failure is left to the periodic run."""
    transport_options = {
        "max_retries": 0,
        "socket_connect_timeout": BROKER_TIMEOUT_S,
        "socket_timeout": BROKER_TIMEOUT_S,
    }
    try:
        with (
            create_celery_app(settings) as app,
            app.connection_for_write(transport_options=transport_options) as connection,
        ):
            app.send_task(PURGE_TASK_NAME, connection=connection, retry=False)
    except OperationalError:
        logger.warning("purge_not_enqueued")
