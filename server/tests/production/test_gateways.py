from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from dev.processes import find_free_port
from mandali.core.gateways import DeliveryError, Mail
from mandali.production.gateways import HttpSmsGateway, SmtpMailSender
from mandali.production.settings import ProductionSettings
from tests.helpers.images import create_image

pytestmark = pytest.mark.usefixtures("process_environment")


class Mailbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  aiosmtpd's hook name.
        self.envelopes.append(envelope)
        return self.reply


@pytest.fixture
def mailbox(environment):
    controller = Controller(Mailbox(), "127.0.0.1", int(environment["MAIL_PORT"]), server_hostname="localhost")
    controller.start()
    yield controller.handler
    controller.stop()


def send_login_code(**settings):
    HttpSmsGateway(ProductionSettings(**settings)).send_sms("+919876543210", "login_code", {"code": "004217"})


async def send_mail(attachments=(), **settings):
    mail = Mail("बचत दिसत नाही", "₹200 <b>missing</b>", attachments)
    await SmtpMailSender(ProductionSettings(**settings)).send_to_operator(mail)


def test_sms_is_posted_with_the_registered_template_id(sms_server):
    send_login_code()

    assert sms_server.requests == [
        {
            "authorization": "Bearer gateway-token",
            "to": "+919876543210",
            "templateId": "id-of-login_code",
            "variables": {"code": "004217"},
        }
    ]


@pytest.mark.parametrize("status", [302, 401, 429, 503])
def test_refused_sms_is_a_delivery_error(sms_server, status):
    sms_server.statuses.append(status)

    with pytest.raises(DeliveryError, match=f"status {status}"):
        send_login_code()


def test_stopped_sms_gateway_is_a_delivery_error():
    with pytest.raises(DeliveryError, match="ConnectError"):
        send_login_code(sms_gateway_url=f"http://127.0.0.1:{find_free_port()}")


async def test_mail_reaches_the_operator_as_plain_text_with_its_attachment(mailbox, tmp_path):
    image_path = tmp_path / "screenshot.jpg"
    image_path.write_bytes(create_image("JPEG"))

    await send_mail((image_path,))

    [envelope] = mailbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.rcpt_tos, message["Subject"]) == (["operator@example.org"], "बचत दिसत नाही")
    assert message.get_body(["plain"]).get_content() == "₹200 <b>missing</b>"
    assert [part.get_content() for part in message.iter_attachments()] == [image_path.read_bytes()]


async def test_refused_mail_is_a_delivery_error(mailbox):
    mailbox.reply = "451 Try again later"

    with pytest.raises(DeliveryError, match="451"):
        await send_mail()


async def test_stopped_mail_server_is_a_delivery_error():
    with pytest.raises(DeliveryError):
        await send_mail()


async def test_mail_is_not_sent_in_clear_text_when_starttls_is_unavailable(mailbox):
    with pytest.raises(DeliveryError, match="STARTTLS"):
        await send_mail(mail_security="starttls")

    assert mailbox.envelopes == []
