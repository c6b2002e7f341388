import structlog
import uvicorn

from ginnel.core.logging import configure_logging

GRACEFUL_SHUTDOWN_TIMEOUT_S = 20
# Longer than the usual 60 s idle timeout of a proxy, so that the proxy closes first.
KEEP_ALIVE_TIMEOUT_S = 75
# A worker that is still importing its modules on a busy host must not count as hung.
WORKER_HEALTH_CHECK_TIMEOUT_S = 30
MAX_WEBSOCKET_MESSAGE_SIZE_BYTES = 4096

logger = structlog.get_logger()


def run_server(app_factory_path: str, host: str, port: int, worker_count: int = 1) -> None:
    """Serve until SIGINT or SIGTERM, then finish the requests in progress.

    `app_factory_path` is `module:function`. Each worker process calls that function, which
    must call `configure_logging` because a worker inherits no logging configuration.
    """
    configure_logging()
    logger.info("server_starting", host=host, port=port, worker_count=worker_count)
    uvicorn.run(
        app_factory_path,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=None,
        # uvicorn's access log prints query strings, which hold coordinates.
        access_log=False,
        # create_app applies TRUSTED_PROXIES itself.
        proxy_headers=False,
        server_header=False,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_TIMEOUT_S,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_S,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_SIZE_BYTES,
    )
