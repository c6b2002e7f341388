import shlex
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from typing import Annotated

import typer
from redis import Redis

from dev.errors import StartupError
from dev.seed import seed_database
from dev.service_checks import check_redis, ensure_database
from dev.settings import DevSettings, load_dev_settings
from ginnel.core.database import create_database, drop_database
from ginnel.core.migrations import upgrade_database
from ginnel.core.server import run_server
from ginnel.osm.errors import OsmImportError

CELERY_COMMAND = (
    sys.executable,
    # Development containers usually run as root.
    "-Wignore:You're running the worker with superuser privileges",
    *shlex.split("-m celery --quiet --app ginnel.worker worker --beat --pool solo"),
)
THROWAWAY_OPTION = typer.Option(
    metavar="DATABASE", help="Replace this database with a fresh one, and drop it on exit."
)

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def handle_signals() -> None:
    """Run the Ginnel API for development."""
    # Raising SystemExit runs the clean-up that the default handlers would skip.
    for signal_number in (signal.SIGINT, signal.SIGTERM, signal.SIGHUP):
        signal.signal(signal_number, _exit_once)


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    throwaway: Annotated[str | None, THROWAWAY_OPTION] = None,
) -> None:
    """Create, migrate and seed the database, then run the API and the Celery worker."""
    with ExitStack() as exit_stack:
        try:
            settings = load_dev_settings(port, throwaway)
            check_redis(settings.redis_url)
            ensure_database(settings.database_url)
            if throwaway:
                exit_stack.enter_context(_use_throwaway_state(settings))
            upgrade_database(settings.database_url)
            seed_database(settings)
        except (StartupError, OsmImportError) as error:
            sys.exit(str(error))
        exit_stack.enter_context(_run_celery_worker())
        run_server("dev.app:create_dev_app", host, port)


def _exit_once(_signal_number: int, _frame: object) -> None:
    """Ignore further signals, since `npm run dev` follows the terminal's Ctrl-C with SIGTERM."""
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    signal.signal(signal.SIGTERM, signal.SIG_IGN)
    sys.exit()


@contextmanager
def _run_celery_worker() -> Iterator[None]:
    # In a session of its own, the worker gets one SIGTERM and none of the terminal's SIGINTs.
    with subprocess.Popen(CELERY_COMMAND, start_new_session=True) as worker:
        try:
            yield
        finally:
            worker.terminate()


@contextmanager
def _use_throwaway_state(settings: DevSettings) -> Iterator[None]:
    _delete_state(settings)
    try:
        create_database(settings.database_url)
        yield
    finally:
        _delete_state(settings)


def _delete_state(settings: DevSettings) -> None:
    drop_database(settings.database_url)
    shutil.rmtree(settings.data_directory, ignore_errors=True)
    with Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*"):
            client.delete(key)
