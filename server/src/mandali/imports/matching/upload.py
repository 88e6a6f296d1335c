"""Reads an uploaded statement without writing it to disk."""

import asyncio

from fastapi import Request
from starlette.datastructures import FormData, UploadFile
from starlette.formparsers import MultiPartException, MultiPartParser

from mandali.core.errors import InvalidInputError
from mandali.imports.bank_statement import parse_bank_statement
from mandali.imports.matching.schemas import ParsedStatement
from mandali.imports.tables import MAX_FILE_BYTES

MAX_UPLOAD_BYTES = MAX_FILE_BYTES + 64 * 1024
FILE_SCHEMA = {"type": "string", "format": "binary"}
UPLOAD_SCHEMA = {"type": "object", "properties": {"file": FILE_SCHEMA}, "required": ["file"]}
UPLOAD_DOCUMENTATION = {
    "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_SCHEMA}}}
}
PARSE_SEMAPHORE = asyncio.Semaphore(2)


class InMemoryParser(MultiPartParser):
    """FastAPI's `UploadFile` parameter moves a file over 1 MB to a temporary file."""

    spool_max_size = MAX_UPLOAD_BYTES


async def read_statement(request: Request) -> ParsedStatement:
    form = await _receive_form(request)
    try:
        if not isinstance(file := form.get("file"), UploadFile):
            raise InvalidInputError("invalid_input", "The multipart field file is required.")
        async with PARSE_SEMAPHORE:
            return await asyncio.to_thread(_parse_credits, await file.read(), file.filename or "")
    finally:
        await form.close()


async def _receive_form(request: Request) -> FormData:
    if not request.headers.get("content-type", "").startswith("multipart/form-data"):
        raise InvalidInputError("invalid_input", "The body must be multipart/form-data.")
    try:
        return await InMemoryParser(request.headers, request.stream(), max_files=1, max_fields=1).parse()
    except MultiPartException as error:
        raise InvalidInputError("invalid_input", error.message) from error


def _parse_credits(content: bytes, filename: str) -> ParsedStatement:
    return ParsedStatement(credits=parse_bank_statement(content, filename))
