import pytest
from sqlalchemy import text

from dev.sign_in import START_BODY, sign_in, submit_consent
from tests.support.api_user import get_error

EMAIL = "maya@acme.example"


def test_sign_in_returns_the_google_account(api):
    user = sign_in(api, EMAIL)["user"]

    assert (user["email"], user["name"]) == (EMAIL, "Maya")


def test_second_sign_in_finds_the_same_user(api):
    assert sign_in(api, EMAIL)["user"] == sign_in(api, EMAIL)["user"]


@pytest.mark.parametrize("decision", ["deny", "partial_scope"])
def test_sign_in_without_spreadsheet_access_is_denied(api, decision):
    response = api.post("/auth/callback", json=submit_consent(api, EMAIL, decision))

    assert get_error(response) == (403, "access_denied")


def test_unverified_email_is_denied(api, google):
    google.unverified_emails.add(EMAIL)

    response = api.post("/auth/callback", json=submit_consent(api, EMAIL))

    assert get_error(response) == (403, "access_denied")


def test_state_works_once(api):
    used_callback = submit_consent(api, EMAIL)
    api.post("/auth/callback", json=used_callback)

    response = api.post(
        "/auth/callback", json=submit_consent(api, EMAIL) | {"state": used_callback["state"]}
    )

    assert get_error(response) == (401, "unauthenticated")


def test_unknown_state_redirects_nowhere(api):
    response = api.get("/auth/redirect?state=unknown&code=a", follow_redirects=False)

    assert response.status_code == 400


def test_wrong_code_verifier_is_refused(api):
    callback = submit_consent(api, EMAIL) | {"codeVerifier": "x" * 43}

    assert get_error(api.post("/auth/callback", json=callback)) == (401, "unauthenticated")


def test_redirect_uri_must_be_on_the_allowlist(api):
    response = api.post("/auth/start", json=START_BODY | {"redirectUri": "other://auth"})

    assert get_error(response) == (422, "invalid_request")


def test_database_holds_no_token_in_plain_text(api, resources):
    session = sign_in(api, EMAIL)

    with resources.engine.connect() as connection:
        stored_text = str(
            connection.execute(text("SELECT * FROM users, user_sessions")).one()._asdict()
        )

    assert "refresh." not in stored_text
    assert session["refreshToken"] not in stored_text


def test_sign_in_is_rate_limited(api, resources, monkeypatch):
    monkeypatch.setattr(resources.settings, "sign_in_calls_per_minute", 1)
    api.post("/auth/start", json=START_BODY)

    response = api.post("/auth/start", json=START_BODY)

    assert get_error(response) == (429, "rate_limited")
    assert 1 <= int(response.headers["Retry-After"]) <= 60
