"""Tokens carry their own email and scopes, so sign-ins survive a restart of fake Google."""

import json
from base64 import urlsafe_b64decode, urlsafe_b64encode

from fastapi import Request

from dev.fake_google.errors import GoogleError
from dev.fake_google.state import GoogleState


def encode_token(kind: str, *, email: str, scope: str) -> str:
    claims = json.dumps({"email": email, "scope": scope})
    return f"{kind}.{urlsafe_b64encode(claims.encode()).decode()}"


def decode_token(state: GoogleState, kind: str, token: str) -> dict[str, str] | None:
    """Return the claims of a token of the given kind, unless its user has revoked access."""
    if not token.startswith(f"{kind}."):
        return None
    claims: dict[str, str] = json.loads(urlsafe_b64decode(token.removeprefix(f"{kind}.")))
    return None if claims["email"] in state.revoked_emails else claims


def authenticate_caller(state: GoogleState, request: Request, required_scope: str) -> str:
    token = request.headers.get("authorization", "").removeprefix("Bearer ")
    claims = decode_token(state, "access", token)
    if claims is None:
        raise GoogleError(401, "Request had invalid authentication credentials.")
    if required_scope not in claims["scope"].split():
        raise GoogleError(
            403,
            "Request had insufficient authentication scopes.",
            "ACCESS_TOKEN_SCOPE_INSUFFICIENT",
        )
    return claims["email"]
