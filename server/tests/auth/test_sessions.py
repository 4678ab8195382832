from datetime import timedelta

import jwt

from leavebook.auth.models import User
from leavebook.auth.sessions import end_expired_sessions
from tests.support.api_user import get_error

UNAUTHENTICATED = (401, "unauthenticated")


def get_stored_google_token(resources, user):
    with resources.database() as session:
        return session.get(User, user.session["user"]["id"]).encrypted_google_token


def test_missing_token_is_refused(company):
    assert get_error(company.api.get(f"/workbooks/{company.id}/snapshot")) == UNAUTHENTICATED


def test_expired_token_is_refused(company, clock):
    clock.shift(timedelta(minutes=31))

    assert get_error(company.owner.refresh_snapshot()) == UNAUTHENTICATED


def test_token_signed_with_another_key_is_refused(company):
    claims = jwt.decode(company.owner.session["accessToken"], options={"verify_signature": False})
    altered_token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"))
    company.owner.headers["Authorization"] = f"Bearer {altered_token}"

    assert get_error(company.owner.refresh_snapshot()) == UNAUTHENTICATED


def test_refresh_issues_a_working_token(company, clock):
    clock.shift(timedelta(days=30))

    access_token = company.owner.refresh_session().json()["accessToken"]

    assert company.owner.get("/snapshot", {"Authorization": f"Bearer {access_token}"}).is_success


def test_refresh_can_be_repeated_after_a_lost_reply(company):
    company.owner.refresh_session()

    assert company.owner.refresh_session().status_code == 200


def test_unused_session_expires(company, clock):
    clock.shift(timedelta(days=181))

    assert get_error(company.owner.refresh_session()) == UNAUTHENTICATED


def test_sign_out_invalidates_both_tokens(company):
    company.owner.sign_out()

    assert get_error(company.owner.refresh_snapshot()) == UNAUTHENTICATED
    assert get_error(company.owner.refresh_session()) == UNAUTHENTICATED


def test_sign_out_leaves_another_phone_signed_in(company):
    company.sign_in("olivia").sign_out()

    assert company.owner.refresh_snapshot().status_code == 200


def test_last_sign_out_deletes_the_google_token(company, resources):
    company.owner.sign_out()

    assert get_stored_google_token(resources, company.owner) is None


def test_expiry_of_the_last_session_deletes_the_google_token(company, resources, clock):
    clock.shift(timedelta(days=181))

    end_expired_sessions(resources)

    assert get_stored_google_token(resources, company.owner) is None


def test_revoked_google_grant_ends_the_session(company, google):
    google.revoked_emails.add("olivia@acme.example")

    company.owner.refresh_snapshot()

    assert get_error(company.owner.refresh_session()) == UNAUTHENTICATED


def test_token_endpoint_outage_signs_nobody_out(company, resources):
    resources.redis.flushdb()
    company.add_fault("token", "error")

    statuses = [company.owner.refresh_snapshot().status_code for _ in range(2)]

    assert statuses == [503, 200]
