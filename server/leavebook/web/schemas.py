from typing import Any

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from leavebook.errors import ErrorCode


class Schema(BaseModel):
    """The base of every request and response body. JSON field names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    details: dict[str, Any]
