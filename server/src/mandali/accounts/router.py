from fastapi import APIRouter

from mandali.accounts import service, sessions
from mandali.accounts.dependencies import SignedIn
from mandali.accounts.schemas import CodeRequest, CodeSent, CodeVerification, Profile, SignedInUser
from mandali.core.dependencies import AppResources, AppSettings, ClientAddress, Session

router = APIRouter(tags=["accounts"])


@router.post("/auth/code")
async def request_code(
    session: Session, resources: AppResources, client_address: ClientAddress, body: CodeRequest
) -> CodeSent:
    return await service.request_code(session, resources, body, client_address)


@router.post("/auth/verify")
async def verify_code(session: Session, settings: AppSettings, body: CodeVerification) -> SignedInUser:
    return await service.verify_code(session, settings, body)


@router.post("/auth/logout", status_code=204)
async def log_out(session: Session, caller: SignedIn) -> None:
    await sessions.end_session(session, caller)


@router.get("/me")
async def get_profile(session: Session, settings: AppSettings, caller: SignedIn) -> Profile:
    return await service.get_profile(session, settings, caller.user_id)
