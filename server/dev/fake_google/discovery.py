"""Holds request bodies to the discovery documents that ship in Google's own client."""

import json
from functools import cache
from typing import Any

from googleapiclient.discovery_cache import get_static_doc

from dev.fake_google.errors import GoogleError

API_VERSIONS = {"sheets": "v4", "drive": "v3"}
PYTHON_TYPES: dict[str, tuple[type, ...]] = {
    "array": (list,),
    "boolean": (bool,),
    "integer": (int,),
    "number": (int, float),
    "object": (dict,),
    "string": (str,),
}


def validate_body(api_name: str, schema_name: str, body: Any) -> None:
    _validate_value(_load_schemas(api_name), {"$ref": schema_name}, body, path=schema_name)


@cache
def _load_schemas(api_name: str) -> Any:
    return json.loads(get_static_doc(api_name, API_VERSIONS[api_name]))["schemas"]


def _validate_value(schemas: Any, schema: dict[str, Any], value: Any, path: str) -> None:
    schema = schemas.get(schema.get("$ref"), schema)
    if type(value) not in PYTHON_TYPES[schema["type"]] or value not in schema.get("enum", [value]):
        raise GoogleError(400, f"Invalid value at '{path}': {value!r}")
    if isinstance(value, list):
        for index, item in enumerate(value):
            _validate_value(schemas, schema["items"], item, f"{path}[{index}]")
    elif isinstance(value, dict):
        for name, item in value.items():
            if name not in schema["properties"]:
                raise GoogleError(400, f"Unknown name \"{name}\" at '{path}': Cannot find field.")
            _validate_value(schemas, schema["properties"][name], item, f"{path}.{name}")
