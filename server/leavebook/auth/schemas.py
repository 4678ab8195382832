from pydantic import Field

from leavebook.web.schemas import Schema


class SignInStartBody(Schema):
    redirect_uri: str
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")


class SignInStartResponse(Schema):
    authorization_url: str


class SignInCallbackBody(Schema):
    state: str = Field(max_length=200)
    code_verifier: str = Field(min_length=43, max_length=128)
    code: str | None = Field(default=None, max_length=2000)
    error: str | None = Field(default=None, max_length=200)


class Account(Schema):
    id: int
    email: str
    name: str


class SignInResponse(Schema):
    access_token: str
    refresh_token: str
    user: Account


class RefreshBody(Schema):
    refresh_token: str = Field(max_length=200)


class RefreshResponse(Schema):
    access_token: str
