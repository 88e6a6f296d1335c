from typing import Any

from fastapi.responses import StreamingResponse
from starlette.responses import ContentStream


class CsvResponse(StreamingResponse):
    """A download. `name` has no extension, and must not contain users' text."""

    media_type = "text/csv"

    def __init__(self, name: str, content: ContentStream) -> None:
        super().__init__(content, headers={"Content-Disposition": f'attachment; filename="{name}.csv"'})


# With `response_class=CsvResponse`, the OpenAPI document would describe the JSON refusals as CSV too.
CSV_ROUTE_OPTIONS: dict[str, Any] = {
    "response_class": StreamingResponse,
    "responses": {200: {"content": {CsvResponse.media_type: {"schema": {"type": "string"}}}}},
}
