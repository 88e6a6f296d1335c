from fastapi import APIRouter

from mandali.accounts.dependencies import SignedIn
from mandali.core.dependencies import Session
from mandali.deletion import service
from mandali.deletion.schemas import AccountDeletion

router = APIRouter(tags=["deletion"])


@router.get("/me/deletion")
async def get_account_deletion(session: Session, caller: SignedIn) -> AccountDeletion:
    return await service.get_deletion(session, caller.user_id)


@router.post("/me/deletion")
async def request_account_deletion(session: Session, caller: SignedIn) -> AccountDeletion:
    return await service.request_deletion(session, caller.user_id)


@router.delete("/me/deletion")
async def cancel_account_deletion(session: Session, caller: SignedIn) -> AccountDeletion:
    return await service.cancel_deletion(session, caller.user_id)
