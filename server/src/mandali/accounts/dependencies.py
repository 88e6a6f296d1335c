from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mandali.accounts.sessions import Caller, authenticate_token
from mandali.core.dependencies import AppSettings, Session

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_caller(session: Session, settings: AppSettings, credentials: Credentials) -> Caller:
    return await authenticate_token(session, settings, credentials.credentials if credentials else "")


SignedIn = Annotated[Caller, Depends(get_caller)]
