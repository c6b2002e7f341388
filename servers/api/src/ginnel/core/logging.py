"""JSON logs that hold no coordinate, code, token or address."""

import logging.config
import traceback

import structlog
from structlog.typing import ExcInfo, Processor

MAX_FRAME_COUNT = 30


def _describe_exception(exc_info: ExcInfo) -> list[dict[str, object]]:
    """List the type and frames of an exception and of each cause.

    Messages are left out, because drivers and validators quote the values that they refuse.
    """
    descriptions: list[dict[str, object]] = []
    seen_errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in seen_errors:
        frames = [
            f"{frame.f_globals.get('__name__')}:{line_number} in {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ]
        error_type = f"{type(error).__module__}.{type(error).__qualname__}"
        descriptions.append({"type": error_type, "frames": frames[-MAX_FRAME_COUNT:]})
        seen_errors.append(error)
        error = error.__cause__ or error.__context__
    return descriptions


def configure_logging() -> None:
    """Write the server's and its libraries' logs to standard output, one JSON object a line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_describe_exception),
        structlog.processors.JSONRenderer(),
    ]
    structlog.configure(
        processors=processors,
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(),
    )
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {
                "json": {
                    "()": structlog.stdlib.ProcessorFormatter,
                    "processors": [
                        structlog.stdlib.add_logger_name,
                        structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                        *processors,
                    ],
                }
            },
            "handlers": {
                "stdout": {
                    "class": "logging.StreamHandler",
                    "formatter": "json",
                    "stream": "ext://sys.stdout",
                }
            },
            # At INFO, uvicorn logs the client address and path of every WebSocket.
            "root": {"handlers": ["stdout"], "level": "WARNING"},
        }
    )
