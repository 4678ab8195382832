import pytest

from tests.support.api_user import get_error


@pytest.mark.parametrize(
    "path", ["/public-holidays", "/invitations", "/invitations/progress", "/new-year"]
)
def test_preview_is_refused_for_an_approver(company, path):
    assert get_error(company.priya.get(path, country="GB")) == (403, "permission_denied")


@pytest.mark.parametrize(
    ("path", "options"),
    [
        ("/staff/import", {"files": {"file": b"Email\nzoe@acme.example"}}),
        ("/holidays", {"json": {"holidays": []}}),
        ("/invitations", {}),
        ("/new-year", {"json": {}}),
    ],
)
def test_write_is_refused_for_an_approver(company, path, options):
    assert get_error(company.priya.post(path, **options)) == (403, "permission_denied")
