"""The development API: the real app with stand-ins, the SMS inbox, and CORS for the browser preview."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.gateways import SmsInbox, SmsMessage, create_dev_gateways
from dev.settings import DevSettings
from mandali.accounts.schemas import Phone
from mandali.app import create_app


def create_dev_app() -> FastAPI:
    settings = DevSettings()
    app = create_app(settings, create_dev_gateways(settings))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date", "Retry-After"],
    )

    @app.get("/dev/sms")
    def list_sms_messages(phone: Phone | None = None) -> dict[str, list[SmsMessage]]:
        return {"items": SmsInbox(settings).list_messages(phone)}

    return app
