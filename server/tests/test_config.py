import pytest
from pydantic import ValidationError

from tests.support.settings import build_settings


@pytest.mark.parametrize(
    "name", ["DATABASE_URL", "SESSION_SECRET", "TOKEN_ENCRYPTION_KEY", "GOOGLE_CLIENT_SECRET"]
)
def test_missing_setting_is_refused(environment, monkeypatch, name):
    monkeypatch.delenv(name, raising=False)
    monkeypatch.delitem(environment, name)

    with pytest.raises(ValidationError, match=name.lower()):
        build_settings(environment)


@pytest.mark.parametrize("name", ["SESSION_SECRET", "TOKEN_ENCRYPTION_KEY"])
def test_placeholder_secret_is_refused(environment, name):
    with pytest.raises(ValidationError, match=name.lower()):
        build_settings(environment | {name: "changeme"})
