from fastapi import APIRouter, Depends, Response
from fastapi.responses import PlainTextResponse, RedirectResponse

from leavebook.auth import service, sessions
from leavebook.auth.dependencies import BearerToken, limit_sign_in_rate
from leavebook.auth.schemas import (
    RefreshBody,
    RefreshResponse,
    SignInCallbackBody,
    SignInResponse,
    SignInStartBody,
    SignInStartResponse,
)
from leavebook.web.dependencies import AppResources

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/start", dependencies=[Depends(limit_sign_in_rate)])
def start_sign_in(resources: AppResources, body: SignInStartBody) -> SignInStartResponse:
    authorization_url = service.start_sign_in(
        resources, redirect_uri=body.redirect_uri, code_challenge=body.code_challenge
    )
    return SignInStartResponse(authorization_url=authorization_url)


@router.get(
    "/redirect",
    status_code=302,
    responses={
        400: {"description": "Shown to the user in the browser", "content": {"text/plain": {}}}
    },
)
def redirect_to_app(
    resources: AppResources, state: str, code: str | None = None, error: str | None = None
) -> Response:
    """Google cannot redirect a web client to an app scheme, so it returns here."""
    url = service.build_app_redirect_url(resources, state=state, code=code, error=error)
    if url is None:
        return PlainTextResponse("This sign-in has expired. Close this page and try again.", 400)
    return RedirectResponse(url, status_code=302)


@router.post("/callback", dependencies=[Depends(limit_sign_in_rate)])
def complete_sign_in(resources: AppResources, body: SignInCallbackBody) -> SignInResponse:
    return service.complete_sign_in(resources, body)


@router.post("/refresh")
def refresh_session(resources: AppResources, body: RefreshBody) -> RefreshResponse:
    return RefreshResponse(access_token=sessions.refresh_session(resources, body.refresh_token))


@router.post("/signout", status_code=204)
def sign_out(resources: AppResources, access_token: BearerToken) -> None:
    service.sign_out(resources, access_token)
