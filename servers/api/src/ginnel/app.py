import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.types import Lifespan
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from ginnel.accounts.mailer import Mailer, SmtpMailer
from ginnel.accounts.router import router as accounts_router
from ginnel.core.clock import Clock, get_utc_now
from ginnel.core.error_handlers import add_error_handlers
from ginnel.core.errors import describe_errors
from ginnel.core.logging import configure_logging
from ginnel.core.middleware import BodySizeLimitMiddleware, RequestContextMiddleware
from ginnel.core.resources import open_resources
from ginnel.core.settings import Settings, load_settings
from ginnel.crawls.event_bus import open_event_bus
from ginnel.crawls.router import router as crawls_router
from ginnel.drinks.router import router as drinks_router
from ginnel.health.router import router as health_router
from ginnel.marks.router import router as marks_router
from ginnel.pages.router import router as pages_router
from ginnel.pages.router import static_files
from ginnel.popularity.router import router as popularity_router
from ginnel.pubs.reports.router import router as reports_router
from ginnel.pubs.router import router as pubs_router
from ginnel.routing.router import router as routing_router
from ginnel.routing.service import open_routing_service
from ginnel.search.router import router as search_router

# Higher levels take several times the CPU to make a list of pubs slightly smaller.
GZIP_LEVEL = 3

ROUTERS = (
    health_router,
    pubs_router,
    reports_router,
    search_router,
    routing_router,
    popularity_router,
    accounts_router,
    marks_router,
    drinks_router,
    crawls_router,
    pages_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Declare the routes. This needs no settings, so the OpenAPI export uses it too."""
    app = FastAPI(
        title="Ginnel API",
        version=version("ginnel"),
        lifespan=lifespan,
        responses=describe_errors(400, 413, 422, 503),
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The documentation pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        # Traces and telemetry logs would carry query strings, which hold coordinates.
        telemetry={"tracing": False, "logs": False},
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", static_files)
    return app


def create_app(settings: Settings, mailer: Mailer, clock: Clock = get_utc_now) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with (
            open_resources(settings, clock) as resources,
            open_routing_service(
                resources.read_session_factory, settings.data_directory
            ) as routing,
            open_event_bus(resources.redis, settings.redis_key_prefix) as crawl_event_bus,
        ):
            app.state.resources = resources
            app.state.routing_service = routing
            app.state.crawl_event_bus = crawl_event_bus
            yield

    app = create_api(manage_lifespan)
    app.state.mailer = mailer
    # The middleware added last runs first.
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        ProxyHeadersMiddleware, trusted_hosts=[str(network) for network in settings.trusted_proxies]
    )
    app.add_middleware(RequestContextMiddleware)
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    settings = load_settings()
    app = create_app(settings, SmtpMailer(settings))
    # Otherwise every full collection stalls requests to scan the modules loaded so far.
    gc.freeze()
    return app
