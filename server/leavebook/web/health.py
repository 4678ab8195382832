from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from leavebook.web.dependencies import AppResources
from leavebook.web.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok"]


@router.get("/health")
def get_health(resources: AppResources) -> HealthResponse:
    """Reply 200 when MySQL and Redis answer."""
    with resources.engine.connect() as connection:
        connection.execute(text("SELECT 1"))
    resources.redis.ping()
    return HealthResponse(status="ok")
