import hashlib
import secrets
import time
from typing import Annotated, Any, Literal
from urllib.parse import urlencode

import jwt
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from cryptography.hazmat.primitives.asymmetric import rsa
from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from jwt.algorithms import RSAAlgorithm

from dev.environment import CLIENT_ID, CLIENT_SECRET
from dev.fake_google.errors import GoogleError
from dev.fake_google.pages import render_page
from dev.fake_google.state import GoogleState, State
from dev.fake_google.tokens import decode_token, encode_token
from leavebook.integrations.google_oauth import DRIVE_FILE_SCOPE, SHEETS_SCOPE

KEY_ID = "fake-google"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
TOKEN_LIFETIME_SECONDS = 3599
DECLINED_SCOPES = {"partial_scope": SHEETS_SCOPE, "no_drive_scope": DRIVE_FILE_SCOPE}
REQUIRED_PARAMETERS = {
    "client_id": CLIENT_ID,
    "response_type": "code",
    "code_challenge_method": "S256",
    "access_type": "offline",
    "prompt": "consent",
}

Decision = Literal["allow", "deny", "partial_scope", "no_drive_scope"]

router = APIRouter()


@router.get("/o/oauth2/v2/auth")
async def show_consent_page(state: State) -> HTMLResponse:
    return render_page("consent.html", logins=state.logins.values())


@router.post("/o/oauth2/v2/auth")
async def submit_consent(
    state: State,
    request: Request,
    email: Annotated[str, Form()] = "",
    decision: Annotated[Decision, Form()] = "allow",
) -> RedirectResponse:
    query = request.query_params
    for name, value in REQUIRED_PARAMETERS.items():
        if query.get(name) != value:
            raise GoogleError(400, f"{name} must be {value}")
    result = {"error": "access_denied"}
    if decision != "deny":
        result = {"code": secrets.token_urlsafe()}
        scopes = [
            scope for scope in query["scope"].split() if scope != DECLINED_SCOPES.get(decision)
        ]
        state.authorization_codes[result["code"]] = {
            **query,
            "email": email.strip().lower(),
            "scope": " ".join(scopes),
        }
    return RedirectResponse(
        f"{query['redirect_uri']}?{urlencode({'state': query['state'], **result})}", 302
    )


@router.post("/token")
async def issue_token(state: State, request: Request) -> JSONResponse:
    form = {name: str(value) for name, value in (await request.form()).items()}
    if (form.get("client_id"), form.get("client_secret")) != (CLIENT_ID, CLIENT_SECRET):
        return JSONResponse({"error": "invalid_client"}, 401)
    is_refresh = form["grant_type"] == "refresh_token"
    grant = (
        decode_token(state, "refresh", form["refresh_token"])
        if is_refresh
        else _redeem_code(state, form)
    )
    if grant is None:
        return JSONResponse(
            {"error": "invalid_grant", "error_description": "Token has been expired or revoked."},
            400,
        )

    email, scope = grant["email"], grant["scope"]
    token = {
        "access_token": encode_token("access", email=email, scope=scope),
        "expires_in": TOKEN_LIFETIME_SECONDS,
        "scope": scope,
        "token_type": "Bearer",
    }
    if not is_refresh:
        token["refresh_token"] = encode_token("refresh", email=email, scope=scope)
        token["id_token"] = _sign_id_token(state, email)
    return JSONResponse(token)


@router.get("/oauth2/v3/certs")
async def list_signing_keys() -> dict[str, Any]:
    key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    return {"keys": [{**key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


def _redeem_code(state: GoogleState, form: dict[str, str]) -> dict[str, str] | None:
    grant = state.authorization_codes.pop(form["code"], None)
    is_valid = (
        grant is not None
        and grant["redirect_uri"] == form.get("redirect_uri")
        and grant["code_challenge"] == create_s256_code_challenge(form.get("code_verifier", ""))
    )
    return grant if is_valid else None


def _sign_id_token(state: GoogleState, email: str) -> str:
    login = state.logins.get(email)
    claims = {
        "iss": "https://accounts.google.com",
        "aud": CLIENT_ID,
        "sub": hashlib.sha256(email.encode()).hexdigest()[:21],
        "email": email,
        "email_verified": email not in state.unverified_emails,
        "name": login.name if login else email.partition("@")[0].replace(".", " ").title(),
        "iat": int(time.time()),
        "exp": int(time.time()) + TOKEN_LIFETIME_SECONDS,
    }
    return jwt.encode(claims, jwt.Key.load(SIGNING_KEY, "RS256"), "RS256", headers={"kid": KEY_ID})
