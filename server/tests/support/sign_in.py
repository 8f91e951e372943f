EMAIL = "reader@example.com"


class SignInFlow:
    """Calls the sign-in routes as the app does, and reads codes from the stand-in mailer."""

    def __init__(self, client, mailer):
        self._client = client
        self.mailer = mailer

    async def request_code(self, email=EMAIL, **fields):
        return await self._client.post("/auth/code", json={"email": email, **fields})

    async def verify_code(self, code=None, email=EMAIL, headers=None):
        """`code` defaults to the last one that was sent."""
        body = {"email": email, "code": code or self.mailer.get_last_code()}
        return await self._client.post("/auth/verify", json=body, headers=headers)

    async def sign_in(self, email=EMAIL, headers=None):
        """Return the headers of the new session."""
        await self.request_code(email)
        return build_session_headers(await self.verify_code(email=email, headers=headers))

    def get_wrong_code(self):
        return f"{(int(self.mailer.get_last_code()) + 1) % 1_000_000:06}"


def build_session_headers(response):
    return {"Authorization": f"Bearer {response.json()['token']}"}
