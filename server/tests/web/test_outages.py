from contextlib import closing
from urllib.parse import urlsplit

import pytest
from fastapi.testclient import TestClient

from leavebook.main import create_app
from tests.support.api_user import ApiUser, build_body, get_error
from tests.support.settings import build_settings
from tests.support.tcp_proxy import TcpProxy

DEFAULT_PORTS = {"DATABASE_URL": 3306, "REDIS_URL": 6379}


@pytest.fixture(params=DEFAULT_PORTS)
def variable_name(request):
    return request.param


@pytest.fixture
def proxy(environment, variable_name):
    url = urlsplit(environment[variable_name])
    with closing(TcpProxy(url.hostname, url.port or DEFAULT_PORTS[variable_name])) as proxy:
        yield proxy


@pytest.fixture
def maya(company, environment, variable_name, proxy):
    """Maya, on an app that reaches MySQL or Redis through the proxy."""
    url = urlsplit(environment[variable_name])
    credentials, separator, _ = url.netloc.rpartition("@")
    proxy_url = url._replace(netloc=f"{credentials}{separator}127.0.0.1:{proxy.port}").geturl()
    with TestClient(create_app(build_settings(environment | {variable_name: proxy_url}))) as api:
        yield ApiUser(api, "maya", company.id)


def test_dropped_connection_is_retryable(maya, proxy):
    proxy.go_offline()

    assert get_error(maya.refresh_snapshot()) == (503, "provider_unavailable")


def test_health_reports_a_dropped_connection(maya, proxy):
    proxy.go_offline()

    assert maya.api.get("/health").status_code == 503


def test_connection_dropped_during_append_leaves_one_row(company, google, maya, proxy):
    body = build_body()
    google.before_write_callbacks.append(proxy.go_offline)
    first_response = maya.submit_request(**body)
    proxy.is_online = True

    response = maya.submit_request(**body)

    assert (first_response.status_code, response.status_code) == (503, 200)
    assert company.list_values("Requests", "employeeId") == ["maya"]
