import json

import pytest
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.export_openapi import OPENAPI_PATH
from leavebook.main import create_routed_app

OPENAPI_DOCUMENT = create_routed_app().openapi()
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_dict(OPENAPI_DOCUMENT).get_all_operations()
]


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == create_routed_app().openapi(), (
        "Run npm run generate:api"
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(max_examples=20)
@given(data=st.data())
def test_generated_request_causes_no_server_error(company, operation, data):
    case = data.draw(operation.as_strategy())
    if "workbook_id" in case.path_parameters:
        case.path_parameters["workbook_id"] = company.id
    arguments = case.as_transport_kwargs("http://testserver", headers=company.owner.headers)
    del arguments["cookies"]

    assert company.api.request(**arguments, follow_redirects=False).status_code < 500
