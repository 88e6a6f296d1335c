from dev.gateways import SmsInbox
from tests.helpers.factory import PASSWORD, UserClient
from tests.helpers.polling import wait_until
from tests.helpers.responses import read_body


class LoginFlow:
    """Requests codes, and reads them from the SMS inbox after the real worker has delivered them."""

    def __init__(self, client, settings):
        self.client = client
        self.inbox = SmsInbox(settings)

    async def post_code_request(self, phone, purpose="login", password=PASSWORD):
        return await self.client.post("/auth/code", json={"phone": phone, "purpose": purpose, "password": password})

    async def receive_code(self, phone, purpose="login", password=PASSWORD):
        return await self.capture_code(phone, self.post_code_request(phone, purpose, password))

    async def capture_code(self, phone, request):
        """Await `request`, and return the code that it sends to `phone`."""
        previous_count = len(self.inbox.list_messages(phone))
        response = await request
        assert response.is_success, response.text
        await wait_until(lambda: len(self.inbox.list_messages(phone)) > previous_count)
        return self.inbox.list_messages(phone)[0].code

    async def post_code(self, phone, code, purpose="login", **fields):
        body = {"phone": phone, "purpose": purpose, "code": code, "deviceId": "device", "appVersion": "1.0.0", **fields}
        return await self.client.post("/auth/verify", json=body)

    async def authenticate(self, phone, purpose="login", **fields):
        """Complete both steps, and return a client that has the resulting token."""
        body = read_body(await self.post_code(phone, await self.receive_code(phone, purpose), purpose, **fields))
        return UserClient(self.client, body["user"]["id"], phone, body["token"])


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"
