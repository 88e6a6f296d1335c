import asyncio
from typing import Annotated

from fastapi import APIRouter, Form, Query, UploadFile
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from mandali.core.clock import get_today
from mandali.core.csv_response import CSV_ROUTE_OPTIONS, CsvResponse
from mandali.core.dependencies import AppResources, Session
from mandali.core.errors import InvalidInputError
from mandali.imports.members import progress, service, template
from mandali.imports.members.reading import read_register
from mandali.imports.members.rows import Register
from mandali.imports.members.schemas import (
    MAX_ANSWERS_LENGTH,
    Answers,
    ImportOptions,
    ImportProgress,
    ImportTotals,
    MemberImportPreview,
)
from mandali.imports.tables import MAX_FILE_BYTES
from mandali.media.router import MULTIPART_OVERHEAD_BYTES
from mandali.organizations.access import Actor, authorize_member, require_admin
from mandali.organizations.dependencies import Admin

MAX_BODY_BYTES = MAX_FILE_BYTES + MAX_ANSWERS_LENGTH + MULTIPART_OVERHEAD_BYTES
# The other uploads wait in their temporary files, not in memory.
READ_SEMAPHORE = asyncio.Semaphore(2)

AnswersJson = Annotated[
    str,
    Form(max_length=MAX_ANSWERS_LENGTH, description="JSON: by row number, a member's `userId`, or null for a new one."),
]

router = APIRouter(prefix="/orgs/{orgId}", tags=["imports"])


@router.post("/member-imports/preview", max_body_size=MAX_BODY_BYTES)
async def preview_member_import(
    session: Session, actor: Admin, file: UploadFile, answers: AnswersJson = "{}"
) -> MemberImportPreview:
    register = await _read_upload(session, actor, file)
    return await service.preview_import(session, actor, register, _parse_answers(answers))


@router.post("/member-imports", max_body_size=MAX_BODY_BYTES)
async def import_members(
    session: Session,
    resources: AppResources,
    actor: Admin,
    options: Annotated[ImportOptions, Query()],
    file: UploadFile,
    answers: AnswersJson = "{}",
) -> ImportTotals:
    register = await _read_upload(session, actor, file)
    return await service.commit_import(session, resources, actor, register, _parse_answers(answers), options)


@router.get("/member-imports/progress")
async def get_member_import_progress(resources: AppResources, actor: Admin) -> ImportProgress:
    return await progress.get_progress(resources, actor.org_id)


@router.get("/member-imports/template.csv", **CSV_ROUTE_OPTIONS)
async def download_member_template(session: Session, actor: Admin, language: template.Language = "en") -> CsvResponse:
    return CsvResponse("members", [await template.build_template(session, actor.org_id, language)])


async def _read_upload(session: AsyncSession, actor: Actor, file: UploadFile) -> Register:
    """Returns the connection to the pool while the file is parsed, then scopes a new transaction."""
    await session.commit()
    today = get_today(actor.organization.time_zone)
    async with READ_SEMAPHORE:
        register = await asyncio.to_thread(read_register, await file.read(), file.filename or "", today)
    require_admin(await authorize_member(session, actor.org_id, actor.user_id))
    return register


def _parse_answers(text: str) -> Answers:
    try:
        return Answers.model_validate_json(text)
    except ValidationError as error:
        reason = "must be a JSON object that maps row numbers to user ids or null"
        raise InvalidInputError("invalid_input", f"answers {reason}.", {"fields": {"answers": reason}}) from error
