from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mandali.accounts.sessions import Caller, authenticate_token
from mandali.core.dependencies import AppSettings, Session

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_bearer_token(credentials: Credentials) -> str:
    return credentials.credentials if credentials else ""


BearerToken = Annotated[str, Depends(get_bearer_token)]


async def get_caller(session: Session, settings: AppSettings, token: BearerToken) -> Caller:
    return await authenticate_token(session, settings, token)


SignedIn = Annotated[Caller, Depends(get_caller)]
