"""Runs the `mandali` command as an operator does, against an SMS gateway on loopback."""

import json
import subprocess
import sys
import sysconfig
import threading
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, HTTPServer
from pathlib import Path

from dev.processes import find_free_port
from mandali.production.settings import SMS_TEMPLATE_NAMES
from tests.helpers.factory import PASSWORD, UserClient, generate_phone
from tests.helpers.polling import wait_until
from tests.helpers.responses import read_body

# `poetry -C server install` gives the script a relative shebang, which fails in any other directory.
CLI_COMMAND = (sys.executable, Path(sysconfig.get_path("scripts")) / "mandali")


class SmsHandler(BaseHTTPRequestHandler):
    """Records each request, answers with the server's next status, and echoes the body as some gateways do."""

    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        status = self.server.statuses.pop(0) if self.server.statuses else 200
        self.server.requests.append({"authorization": self.headers["Authorization"], **json.loads(body)})
        self.send_response(status)
        self.end_headers()
        self.wfile.write(body)


@contextmanager
def run_sms_server():
    with HTTPServer(("127.0.0.1", 0), SmsHandler) as server:
        server.requests, server.statuses = [], []
        threading.Thread(target=server.serve_forever, args=(0.01,)).start()
        try:
            yield server
        finally:
            server.shutdown()


def build_gateway_environment(sms_server):
    return {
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


def start_command(command, log_path, **options):
    with log_path.open("ab") as log:
        return subprocess.Popen(command, stdout=log, stderr=subprocess.STDOUT, cwd=log_path.parent, **options)


async def request_registration(http):
    request = {"phone": generate_phone(), "purpose": "register"}
    read_body(await http.post("/auth/code", json=request))
    return request


async def complete_registration(http, sms_server, request):
    [message, *_] = await wait_until(
        lambda: not sms_server.statuses and [item for item in sms_server.requests if item["to"] == request["phone"]]
    )
    fields = {"name": "Asha Jadhav", "password": PASSWORD, "deviceId": "test-device", "appVersion": "1.0.0"}
    login = read_body(await http.post("/auth/verify", json=request | fields | message["variables"]))
    return UserClient(http, login["user"]["id"], request["phone"], login["token"])


async def register_user(http, sms_server):
    return await complete_registration(http, sms_server, await request_registration(http))


async def register_admin(http, sms_server):
    user = await register_user(http, sms_server)
    return user.switch_to(read_body(await user.post("/orgs", {"name": "Jyoti Self-Help Group"}))["id"])
