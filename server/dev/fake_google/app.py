"""A stand-in that speaks Google's wire protocol, for the calls that the server makes.

Every route is `async`, so each runs to completion on the event loop and state needs no lock.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from aiosmtpd.controller import Controller
from fastapi import FastAPI, Request, Response

from dev.fake_google import control, drive, oauth, pages, sheets
from dev.fake_google.errors import GoogleError
from dev.fake_google.faults import FaultMiddleware
from dev.fake_google.smtp_sink import SmtpSink
from dev.fake_google.state import GoogleState


def create_fake_google_app(state: GoogleState, *, smtp_port: int) -> FastAPI:
    @asynccontextmanager
    async def run_smtp_sink(_: FastAPI) -> AsyncIterator[None]:
        controller = Controller(SmtpSink(state), hostname="127.0.0.1", port=smtp_port)
        controller.start()
        yield
        controller.stop()

    app = FastAPI(title="Fake Google", lifespan=run_smtp_sink)
    app.state.google = state
    app.add_middleware(FaultMiddleware, state=state)
    for module in (oauth, sheets, drive, control, pages):
        app.include_router(module.router)

    @app.exception_handler(GoogleError)
    async def handle_google_error(_: Request, error: GoogleError) -> Response:
        return error.response

    return app
