import json
import threading
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest

from dev.databases import open_disposable_settings
from dev.processes import build_environment, find_free_port
from mandali.production.settings import SMS_TEMPLATE_NAMES


class SmsHandler(BaseHTTPRequestHandler):
    """Records each request, answers with the server's next status, and echoes the body as some gateways do."""

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        status = self.server.statuses.pop(0) if self.server.statuses else 200
        self.server.requests.append({"authorization": self.headers["Authorization"], **json.loads(body)})
        self.send_response(status)
        self.end_headers()
        self.wfile.write(body)


@pytest.fixture
def sms_server():
    with HTTPServer(("127.0.0.1", 0), SmsHandler) as server:
        server.requests, server.statuses = [], []
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="package")
def data_environment():
    """A database and a queue of their own, so that the development worker takes none of these tasks."""
    with open_disposable_settings("production") as settings:
        yield build_environment(settings)


@pytest.fixture
def environment(data_environment, sms_server):
    return {
        **data_environment,
        "SECRET_KEY": "secret-key-of-the-production-tests",
        "SMS_GATEWAY_URL": f"http://127.0.0.1:{sms_server.server_port}/send",
        "SMS_GATEWAY_TOKEN": "gateway-token",
        "SMS_TEMPLATE_IDS": json.dumps({name: f"id-of-{name}" for name in SMS_TEMPLATE_NAMES}),
        "MAIL_SERVER": "127.0.0.1",
        "MAIL_PORT": str(find_free_port()),
        "MAIL_SECURITY": "none",
        "MAIL_FROM": "mandali@example.org",
        "OPERATOR_EMAIL": "operator@example.org",
    }


@pytest.fixture
def process_environment(monkeypatch, environment):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
