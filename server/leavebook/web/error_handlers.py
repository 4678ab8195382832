"""Gives every failure the body `{code, message, details}`."""

import logging
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from kombu.exceptions import OperationalError as BrokerError
from pydantic.alias_generators import to_camel
from redis import RedisError
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from leavebook.errors import (
    FileTooLargeError,
    InvalidRequestError,
    LeavebookError,
    ProviderUnavailableError,
)
from leavebook.web.schemas import ErrorResponse

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused"},
    "5XX": {"model": ErrorResponse, "description": "A temporary failure; retry later"},
}
CONNECTION_ERRORS = (
    BrokerError,
    RedisError,
    database_errors.InterfaceError,
    database_errors.OperationalError,
    database_errors.TimeoutError,
)

logger = logging.getLogger(__name__)


def add_error_handlers(app: FastAPI) -> None:
    app.exception_handler(LeavebookError)(_handle_leavebook_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(Exception)(_handle_unexpected_error)
    for error_class in CONNECTION_ERRORS:
        app.exception_handler(error_class)(_handle_connection_error)


class BodyLimitMiddleware:
    """Replaces the plain-text 413 that Starlette's body limit sends past the exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def replace_and_send(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == FileTooLargeError.status_code:
                is_replaced = True
                error = FileTooLargeError("The request body exceeds the route's size limit")
                await _build_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, replace_and_send)


def _build_response(error: LeavebookError) -> JSONResponse:
    details = {to_camel(name): value for name, value in error.details.items()}
    body = ErrorResponse(code=error.code, message=error.message, details=details)
    response = JSONResponse(body.model_dump(mode="json"), error.status_code)
    if retry_after_seconds := error.details.get("retry_after_seconds"):
        response.headers["Retry-After"] = str(retry_after_seconds)
    return response


async def _handle_leavebook_error(_: Request, error: LeavebookError) -> JSONResponse:
    if error.status_code >= 500:
        logger.warning("%s", error.message)
    return _build_response(error)


async def _handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
    problems = [f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors()]
    return _build_response(InvalidRequestError("; ".join(problems)))


async def _handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
    response = _build_response(InvalidRequestError(error.detail))
    response.status_code = error.status_code
    response.headers.update(error.headers or {})
    return response


async def _handle_connection_error(_: Request, error: Exception) -> JSONResponse:
    logger.warning("MySQL or Redis failed: %r", error)
    return _build_response(ProviderUnavailableError("The server's storage is unreachable"))


async def _handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
    return _build_response(LeavebookError("Unexpected server error"))
