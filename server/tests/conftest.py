"""Tests run on real MySQL, Redis and SMTP, with Google's real clients against fake Google."""

import threading
from datetime import UTC, datetime

import pytest
import time_machine
import uvicorn
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from dev.environment import build_environment
from dev.fake_google.app import create_fake_google_app
from dev.fake_google.state import GoogleState
from dev.processes import find_free_port, wait_until
from dev.storage import prepare_storage
from leavebook.database import Base
from leavebook.main import create_app
from tests.support.company import Company
from tests.support.settings import build_settings

# A Tuesday.
NOW = datetime(2027, 3, 9, 10, tzinfo=UTC)

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def google():
    return GoogleState()


@pytest.fixture(scope="session")
def environment(google):
    """Serve fake Google from a thread, and return the environment that points at it."""
    prepare_storage("test")
    port, smtp_port = find_free_port(), find_free_port()
    app = create_fake_google_app(google, smtp_port=smtp_port)
    server = uvicorn.Server(
        uvicorn.Config(app, port=port, log_level="critical", timeout_keep_alive=60)
    )
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield build_environment(
        profile="test",
        api_url="http://testserver",
        google_url=f"http://127.0.0.1:{port}",
        smtp_port=smtp_port,
    )
    server.should_exit = True
    thread.join()


@pytest.fixture(scope="session")
def shared_api(environment):
    with TestClient(create_app(build_settings(environment))) as client:
        yield client


@pytest.fixture
def clock():
    with time_machine.travel(NOW) as traveller:
        yield traveller


@pytest.fixture
def resources(shared_api, google):
    """Return the app's resources, with MySQL, Redis and fake Google emptied."""
    resources = shared_api.app.state.resources
    vars(google).update(vars(GoogleState()))
    resources.redis.flushdb()
    with resources.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    return resources


@pytest.fixture
def api(shared_api, resources, clock):
    return shared_api


@pytest.fixture
def company(api, google, resources):
    return Company(api, google, resources)


@pytest.fixture
def real_time_company(shared_api, google, resources):
    """For tests with a second process, whose clock cannot be fixed."""
    return Company(shared_api, google, resources)
