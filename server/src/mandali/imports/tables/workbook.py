"""Reads XLS, XLSX, XLSB and ODS in a child process.

calamine allocates a sheet's whole bounding rectangle, up to 100 million cells, and a failed allocation aborts its
process. One distant cell could therefore end the server.
"""

import io
import json
import re
import signal
import subprocess
import sys
import zipfile
import zlib
from pathlib import Path

from mandali.core.errors import InvalidInputError
from mandali.imports.tables.rows import (
    MAX_CELLS,
    MAX_DATA_ROWS,
    MAX_EXTRA_ROWS,
    NumberedCells,
    create_range_error,
)

ZIP_SIGNATURE = b"PK\x03\x04"
WORKBOOK_SIGNATURES = (ZIP_SIGNATURE, b"\xd0\xcf\x11\xe0")
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
# calamine reports no cause for a file in memory. These are the stream of an encrypted XLSX, and an XLS whose first
# record (BOF, then optionally WRITEPROTECT) is followed by FILEPASS.
ENCRYPTION_MARKER = re.compile(
    "EncryptedPackage".encode("utf-16-le") + rb"|\x09\x08\x10\x00.{16}(?:\x86\0\0\0)?\x2f\x00", re.DOTALL
)
ODS_MANIFEST = "META-INF/manifest.xml"
MAX_MANIFEST_BYTES = 64 * 1024
TIMEOUT_SECONDS = 30
SCRIPT_PATH = Path(__file__).with_name("workbook_process.py")


def read_workbook(content: bytes, filename: str) -> list[list[NumberedCells]]:
    if content.startswith(ZIP_SIGNATURE):
        _check_archive(content, filename)
    # -P keeps the script's directory off `sys.path`.
    command = [sys.executable, "-P", str(SCRIPT_PATH), str(MAX_DATA_ROWS + MAX_EXTRA_ROWS), str(MAX_CELLS)]
    try:
        process = subprocess.run(command, input=content, capture_output=True, timeout=TIMEOUT_SECONDS, check=False)
    except subprocess.TimeoutExpired as error:
        raise create_range_error() from error
    if process.returncode == -signal.SIGABRT:
        raise create_range_error()
    process.check_returncode()
    result: list[list[NumberedCells]] | str = json.loads(process.stdout)
    if result == "too_large":
        raise create_range_error()
    if result == "damaged" and ENCRYPTION_MARKER.search(content):
        raise _create_password_error(filename)
    if isinstance(result, str):
        raise _create_damaged_error(filename)
    return result


def _check_archive(content: bytes, filename: str) -> None:
    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            entries = archive.infolist()
            is_encrypted = any(entry.flag_bits & 1 for entry in entries) or _is_encrypted_ods(archive)
    except (zipfile.BadZipFile, zlib.error, EOFError, NotImplementedError, ValueError) as error:
        raise _create_damaged_error(filename) from error
    if is_encrypted:
        raise _create_password_error(filename)
    if sum(entry.file_size for entry in entries) > MAX_UNPACKED_BYTES:
        raise create_range_error()
    if not any(entry.filename.lower().startswith(("xl", "content.xml")) for entry in entries):
        raise InvalidInputError("file_unsupported", f"{filename!r} is a ZIP archive but not a workbook.")


def _is_encrypted_ods(archive: zipfile.ZipFile) -> bool:
    # zipfile bounds the output of a partial read only for these methods.
    methods = {zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED}
    if ODS_MANIFEST not in archive.namelist() or archive.getinfo(ODS_MANIFEST).compress_type not in methods:
        return False
    with archive.open(ODS_MANIFEST) as manifest:
        return b"encryption-data" in manifest.read(MAX_MANIFEST_BYTES)


def _create_password_error(filename: str) -> InvalidInputError:
    return InvalidInputError("file_password_protected", f"{filename!r} is encrypted.")


def _create_damaged_error(filename: str) -> InvalidInputError:
    return InvalidInputError("file_damaged", f"{filename!r} is not a valid workbook.")
