from fastapi import APIRouter
from sqlalchemy import select

from mandali.accounts import credentials, profile, service, sessions
from mandali.accounts.dependencies import BearerToken, SignedIn
from mandali.accounts.schemas import (
    CodeRequest,
    CodeSent,
    CodeVerification,
    PasswordUpdate,
    Profile,
    ProfileEdit,
    SignedInUser,
)
from mandali.core.dependencies import AppResources, AppSettings, ClientAddress, Session
from mandali.organizations.changes import publish_membership_change
from mandali.organizations.models import Membership

router = APIRouter(tags=["accounts"])


@router.post("/auth/code")
async def request_code(
    session: Session, resources: AppResources, client_address: ClientAddress, body: CodeRequest
) -> CodeSent:
    return await service.request_code(session, resources, body, client_address)


@router.post("/auth/verify")
async def verify_code(session: Session, resources: AppResources, body: CodeVerification) -> SignedInUser:
    return await service.verify_code(session, resources, body)


@router.post("/auth/password", status_code=204)
async def update_password(
    resources: AppResources, token: BearerToken, client_address: ClientAddress, body: PasswordUpdate
) -> None:
    await credentials.update_password(resources, token, body, client_address)


@router.post("/auth/logout", status_code=204)
async def log_out(session: Session, caller: SignedIn) -> None:
    await sessions.end_session(session, caller)


@router.get("/me")
async def get_profile(session: Session, settings: AppSettings, caller: SignedIn) -> Profile:
    return await profile.get_profile(session, settings, caller.user_id)


@router.patch("/me")
async def edit_profile(session: Session, settings: AppSettings, caller: SignedIn, body: ProfileEdit) -> Profile:
    edited_profile = await profile.edit_profile(session, settings, caller.user_id, body)
    # Member lists show the name and the photo, and the accounts services cannot import that higher domain.
    for membership in await session.scalars(select(Membership).where(Membership.user_id == caller.user_id)):
        await publish_membership_change(session, membership)
    return edited_profile
