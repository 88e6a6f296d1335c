from typing import Annotated

from fastapi import APIRouter, Form, Query
from fastapi.responses import HTMLResponse

from mandali.accounts.dependencies import SignedIn
from mandali.core.dependencies import AppResources, ClientAddress, Session
from mandali.deletion import service
from mandali.deletion.page.flow import DeletionForm, PageState, submit_form
from mandali.deletion.page.rendering import render_page
from mandali.deletion.page.texts import Language
from mandali.deletion.schemas import AccountDeletion

router = APIRouter(tags=["deletion"])

PageLanguage = Annotated[Language, Query(alias="lang")]


@router.get("/me/deletion")
async def get_account_deletion(session: Session, caller: SignedIn) -> AccountDeletion:
    return await service.get_deletion(session, caller.user_id)


@router.post("/me/deletion")
async def request_account_deletion(session: Session, caller: SignedIn) -> AccountDeletion:
    return await service.request_deletion(session, caller.user_id)


@router.delete("/me/deletion")
async def cancel_account_deletion(session: Session, caller: SignedIn) -> AccountDeletion:
    return await service.cancel_deletion(session, caller.user_id)


@router.get("/delete-account", include_in_schema=False)
async def show_deletion_page(language: PageLanguage = "en") -> HTMLResponse:
    return render_page(language, PageState())


@router.post("/delete-account", include_in_schema=False)
async def submit_deletion_page(
    session: Session,
    resources: AppResources,
    client_address: ClientAddress,
    form: Annotated[DeletionForm, Form()],
    language: PageLanguage = "en",
) -> HTMLResponse:
    return render_page(language, await submit_form(session, resources, form, client_address))
