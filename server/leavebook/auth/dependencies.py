from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from leavebook.auth.schemas import Account
from leavebook.auth.sessions import decode_session_id, get_session_account
from leavebook.errors import UnauthenticatedError
from leavebook.web.dependencies import AppResources
from leavebook.web.rate_limit import enforce_rate_limit

bearer_scheme = HTTPBearer(auto_error=False)


async def get_bearer_token(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if authorization is None:
        raise UnauthenticatedError("The Authorization header has no bearer token")
    return authorization.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_account(resources: AppResources, access_token: BearerToken) -> Account:
    return get_session_account(resources, decode_session_id(resources, access_token))


CurrentAccount = Annotated[Account, Depends(get_current_account)]


def limit_sign_in_rate(resources: AppResources, request: Request) -> None:
    client_address = request.client.host if request.client else "unknown"
    enforce_rate_limit(
        resources,
        key=f"sign_in:{client_address}",
        calls_per_minute=resources.settings.sign_in_calls_per_minute,
    )


def limit_write_rate(resources: AppResources, account: CurrentAccount) -> None:
    enforce_rate_limit(
        resources, key=f"write:{account.id}", calls_per_minute=resources.settings.writes_per_minute
    )
