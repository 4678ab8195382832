from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from leavebook.resources import Resources


# FastAPI runs a plain `def` dependency in its thread pool, which this lookup does not need.
async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]
