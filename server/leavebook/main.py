"""The API process: `uvicorn --factory leavebook.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from anyio import to_thread
from asgi_correlation_id import CorrelationIdMiddleware
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from leavebook.auth.router import router as auth_router
from leavebook.config import Settings
from leavebook.leave_requests.router import router as leave_requests_router
from leavebook.polling.router import router as events_router
from leavebook.resources import Resources
from leavebook.web.error_handlers import ERROR_RESPONSES, BodyLimitMiddleware, add_error_handlers
from leavebook.web.health import router as health_router
from leavebook.web.request_logging import RequestLoggingMiddleware, configure_logging
from leavebook.workbook_admin.join import router as join_router
from leavebook.workbook_admin.router import router as workbook_admin_router
from leavebook.workbooks.router import router as workbooks_router

MAX_BODY_BYTES = 64 * 1024
# Routes block on Google and on the workbook lock, so they need more threads than the default 40.
THREAD_COUNT = 200
GC_ALLOCATION_THRESHOLD = 100_000


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or Settings()
    configure_logging(settings.log_level)
    app = create_routed_app()
    app.state.resources = Resources(settings)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=6)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After"],
    )
    app.add_middleware(RequestLoggingMiddleware)
    app.add_middleware(CorrelationIdMiddleware)
    return app


def create_routed_app() -> FastAPI:
    """Return the routes alone, which need no settings and define the OpenAPI document."""
    app = FastAPI(
        title="Leavebook API",
        version=version("leavebook"),
        lifespan=_manage_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
    )
    for router in (
        health_router,
        auth_router,
        workbooks_router,
        leave_requests_router,
        events_router,
        workbook_admin_router,
        join_router,
    ):
        app.include_router(router, max_body_size=MAX_BODY_BYTES)
    return app


@asynccontextmanager
async def _manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    to_thread.current_default_thread_limiter().total_tokens = THREAD_COUNT
    # Parsing a sheet allocates a few objects per row. At the default threshold, collecting them
    # and rescanning the imported modules takes as long as the parsing.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield
    app.state.resources.close()
