"""The bodies of the token endpoints. OAuth 2.0 (RFC 6749) names their fields."""

from typing import Literal

from pydantic import BaseModel

from counterdesk.auth.authorization_request import ClientId
from counterdesk.core.schemas import Text

OAuthErrorCode = Literal[
    "invalid_request", "invalid_client", "invalid_grant", "unsupported_grant_type"
]


class TokenRequest(BaseModel):
    grant_type: Literal["authorization_code", "refresh_token"]
    client_id: ClientId = "counterdesk-app"
    code: Text = ""
    code_verifier: Text = ""
    redirect_uri: Text = ""
    refresh_token: Text = ""


class RevocationRequest(BaseModel):
    token: Text
    client_id: ClientId = "counterdesk-app"


class TokenResponse(BaseModel):
    access_token: str
    token_type: Literal["Bearer"]
    expires_in: int
    refresh_token: str


class OAuthErrorResponse(BaseModel):
    error: OAuthErrorCode
    error_description: str
