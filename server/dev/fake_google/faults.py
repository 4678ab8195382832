import asyncio
import time

from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.fake_google.errors import GoogleError
from dev.fake_google.state import Fault, GoogleState, Operation

ERRORS_BY_MODE = {
    "error": GoogleError(503, "The service is currently unavailable."),
    "quota": GoogleError(429, "Quota exceeded for quota metric 'Requests'.", "RATE_LIMIT_EXCEEDED"),
    "api_disabled": GoogleError(
        403,
        "Google Sheets API has not been used in project 1 before or it is disabled.",
        "SERVICE_DISABLED",
    ),
}


class FaultMiddleware:
    """Applies the queued faults, and adds up the time that benchmarks subtract."""

    def __init__(self, app: ASGIApp, state: GoogleState) -> None:
        self._app = app
        self._state = state

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        operation = _get_operation(scope)
        start_time = time.perf_counter()
        if fault := self._state.take_fault(operation):
            await self._apply_fault(fault, scope, receive, send)
        else:
            await self._app(scope, receive, send)
        if operation:
            self._state.busy_seconds += time.perf_counter() - start_time

    async def _apply_fault(self, fault: Fault, scope: Scope, receive: Receive, send: Send) -> None:
        # Read first, so that a delayed write commits even after its client has gone.
        body = await Request(scope, receive).body()

        async def replay_body() -> Message:
            return {"type": "http.request", "body": body}

        async def send_with_fault(message: Message) -> None:
            is_body = message["type"] == "http.response.body"
            if fault.mode == "delay_after_commit" and not is_body:
                await asyncio.sleep(fault.delay_seconds)
            # uvicorn closes the connection of a response that is left without its body.
            if not (fault.mode == "drop_after_commit" and is_body):
                await send(message)

        if fault.mode in ERRORS_BY_MODE:
            await ERRORS_BY_MODE[fault.mode].response(scope, receive, send)
            return
        if fault.mode == "delay":
            await asyncio.sleep(fault.delay_seconds)
        await self._app(scope, replay_body, send_with_fault)


def _get_operation(scope: Scope) -> Operation | None:
    path, is_post = scope.get("path", ""), scope.get("method") == "POST"
    if path.startswith("/v4/"):
        return "write" if is_post else "read"
    if path.startswith("/drive/"):
        return "share" if is_post else "read"
    return "token" if path == "/token" else None
