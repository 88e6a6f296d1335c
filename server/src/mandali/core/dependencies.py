from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.database import open_transaction
from mandali.core.gateways import Gateways
from mandali.core.resources import Resources
from mandali.core.settings import Settings


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


async def get_settings(connection: HTTPConnection) -> Settings:
    return (await get_resources(connection)).settings


async def get_gateways(connection: HTTPConnection) -> Gateways:
    gateways: Gateways = connection.app.state.gateways
    return gateways


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with open_transaction(await get_resources(connection)) as session:
        yield session


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


AppGateways = Annotated[Gateways, Depends(get_gateways)]
AppResources = Annotated[Resources, Depends(get_resources)]
AppSettings = Annotated[Settings, Depends(get_settings)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# The function scope commits before the response is sent, so a failed commit is never reported as a success.
Session = Annotated[AsyncSession, Depends(get_session, scope="function")]
