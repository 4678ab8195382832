import httpx2

from dev.processes import find_free_port, run_api
from dev.sign_in import submit_consent
from tests.support.api_user import get_error


def test_oversized_body_is_refused(api):
    response = api.post("/auth/refresh", json={"refreshToken": "x" * 70_000})

    assert get_error(response) == (413, "file_too_large")


def test_unknown_route_is_not_an_unavailable_workbook(api):
    assert get_error(api.get("/missing")) == (404, "invalid_request")


def test_log_holds_no_oauth_code(api, caplog):
    callback = submit_consent(api, "maya@acme.example")

    assert "/auth/redirect" in caplog.text
    assert callback["code"] not in caplog.text


def test_log_line_carries_the_request_id(environment, capfd):
    port = find_free_port()

    with run_api(environment, port=port):
        request_id = httpx2.get(f"http://127.0.0.1:{port}/health").headers["X-Request-ID"]

    assert (
        f"[{request_id}] leavebook.web.request_logging: GET '/health' 200" in capfd.readouterr().err
    )
