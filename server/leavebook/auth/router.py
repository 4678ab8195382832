from fastapi import APIRouter, Depends
from fastapi.responses import RedirectResponse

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


@router.get("/redirect", status_code=302)
def redirect_to_app(
    resources: AppResources, state: str, code: str | None = None, error: str | None = None
) -> RedirectResponse:
    """Google cannot redirect a web client to an app scheme, so it returns here."""
    url = service.build_app_redirect_url(resources, state=state, code=code, error=error)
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
