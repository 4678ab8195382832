"""Signs in through the real OAuth flow against fake Google, for tests and benchmarks."""

from typing import Any

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge

CODE_VERIFIER = "v" * 43
START_BODY = {
    "redirectUri": "leavebook://auth",
    "codeChallenge": create_s256_code_challenge(CODE_VERIFIER),
}

browser = httpx2.Client()


def submit_consent(api: httpx2.Client, email: str, decision: str = "allow") -> dict[str, str]:
    """Go through the consent page, and return the body for `POST /auth/callback`."""
    authorization_url = api.post("/auth/start", json=START_BODY).json()["authorizationUrl"]
    consent = browser.post(authorization_url, data={"email": email, "decision": decision})
    redirect = api.get(
        "/auth/redirect",
        params=httpx2.URL(consent.headers["location"]).params,
        follow_redirects=False,
    )
    return {**httpx2.URL(redirect.headers["location"]).params, "codeVerifier": CODE_VERIFIER}


def sign_in(api: httpx2.Client, email: str, decision: str = "allow") -> Any:
    """Return the session: `{accessToken, refreshToken, user}`."""
    return (
        api.post("/auth/callback", json=submit_consent(api, email, decision))
        .raise_for_status()
        .json()
    )
