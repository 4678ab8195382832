import logging
import time

from asgi_correlation_id import CorrelationIdFilter
from starlette.types import ASGIApp, Message, Receive, Scope, Send

LOG_FORMAT = "%(asctime)s %(levelname)s [%(correlation_id)s] %(name)s: %(message)s"

logger = logging.getLogger(__name__)


def configure_logging(level: str) -> None:
    """Write this package's log to stderr, each line with the ID of its request."""
    handler = logging.StreamHandler()
    handler.addFilter(CorrelationIdFilter(default_value="-"))
    logging.basicConfig(format=LOG_FORMAT, handlers=[handler])
    logging.getLogger("leavebook").setLevel(level)
    # uvicorn's access log includes query strings, and with them OAuth codes.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLoggingMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                duration_ms = (time.perf_counter() - start_time) * 1000
                logger.info(
                    "%s %r %d %.0f ms",
                    scope["method"],
                    scope["path"],
                    message["status"],
                    duration_ms,
                )
            await send(message)

        try:
            await self._app(scope, receive, log_and_send)
        except Exception:
            logger.exception("Unhandled exception for path %r", scope.get("path"))
            raise
