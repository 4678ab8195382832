"""MySQL stores these keys, so a change to them needs a migration."""

import pytest

from leavebook.notifications.request_keys import index_requests
from tests.support.rows import build_request, build_staff, build_tabs, parse_tabs


@pytest.mark.parametrize(
    ("request_id", "expected_key"),
    [
        ("a", "4f86eee47479fa01bdb6a43c82b1743dbef3fab8680da7d79e97e80cbeac9b6a"),
        ("", "d52c464e9acff13b6fe2b63aab3836bae8b28e6fd92c4856df5959c681ec723a"),
    ],
)
def test_key_equals_the_released_format(request_id, expected_key):
    workbook = parse_tabs(build_tabs([build_staff("maya")], [build_request(requestId=request_id)]))

    assert list(index_requests(workbook.organization.list_requests())) == [expected_key]
