"""The production app with a console mailer, plus what the browser preview and its tests need."""

import signal

from fastapi import APIRouter, FastAPI
from fastapi.responses import FileResponse
from sqlalchemy import make_url

from dev.console_mailer import ConsoleMailer
from ginnel.app import create_app
from ginnel.core.errors import ErrorCode, NotFoundError
from ginnel.core.logging import configure_logging
from ginnel.core.settings import Settings, load_settings

STREETS_FILE_NAME = "streets.geojson"


def create_dev_app() -> FastAPI:
    # On a second SIGINT uvicorn aborts its shutdown with a traceback. SIGTERM is safe to repeat.
    signal.signal(signal.SIGINT, lambda *_: signal.raise_signal(signal.SIGTERM))
    configure_logging()
    settings = load_settings()
    mailer = ConsoleMailer()
    app = create_app(settings, mailer)
    app.include_router(_create_dev_router(settings, mailer))
    return app


def _create_dev_router(settings: Settings, mailer: ConsoleMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get(f"/{STREETS_FILE_NAME}")
    async def get_streets() -> FileResponse:
        return FileResponse(settings.data_directory / STREETS_FILE_NAME)

    @router.get("/sign-in-code")
    async def get_sign_in_code(email: str) -> dict[str, str]:
        code = mailer.find_code(email)
        if code is None:
            raise NotFoundError(ErrorCode.NOT_FOUND, "no code has been sent to this email")
        return {"code": code}

    @router.get("/database")
    async def get_database_url() -> dict[str, str]:
        """Return the URL without its password, which a client takes from PGPASSWORD."""
        return {"url": make_url(settings.database_url)._replace(password=None).render_as_string()}

    return router
