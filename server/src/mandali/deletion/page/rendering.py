import math
from functools import cache
from html import escape
from importlib.resources import files
from string import Template
from typing import Any

from fastapi.responses import HTMLResponse

from mandali.core.clock import to_local_date
from mandali.deletion.page.flow import PageState
from mandali.deletion.page.texts import TEXTS, Language

DISPLAY_TIME_ZONE = "Asia/Kolkata"
SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"


def render_page(language: Language, state: PageState) -> HTMLResponse:
    texts = TEXTS[language]
    values = {
        **texts,
        "language": language,
        "phone": state.phone,
        "code_instruction": texts["code_instruction"].format(phone=state.phone),
        "error": _format_error(texts[state.error_code], state.error_details) if state.error_code else "",
    }
    template_name: str = state.step
    if state.deletion and state.deletion.scheduled_at:
        template_name = "done"
        day = to_local_date(state.deletion.scheduled_at, DISPLAY_TIME_ZONE)
        values["done"] = texts["done"].format(date=f"{day:%d/%m/%Y}")

    escaped_values = {name: escape(value) for name, value in values.items()}
    content = _load_template(template_name).substitute(escaped_values)
    document = _load_template("layout").substitute(escaped_values, content=content)
    return HTMLResponse(document, state.status_code, {"Content-Security-Policy": SECURITY_POLICY})


def _format_error(text: str, details: dict[str, Any]) -> str:
    minutes = math.ceil(details.get("retryAfterSeconds", 0) / 60)
    names = ", ".join(organization["name"] for organization in details.get("organizations", []))
    return text.format(**details, minutes=minutes, names=names)


@cache
def _load_template(name: str) -> Template:
    return Template((files("mandali.deletion.page") / "templates" / f"{name}.html").read_text("utf-8"))
