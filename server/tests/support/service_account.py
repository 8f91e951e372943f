"""A Google service account whose token endpoint is the loopback upstream."""

import json

import jwt
from aiohttp import web
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


def create_service_account_file(upstream, directory):
    """Return the path of a key file. Its access tokens are "token-for:" and the requested scope."""

    async def issue_token(request):
        form = await request.post()
        assert form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        claims = jwt.decode(
            form["assertion"],
            jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"),
            ["RS256"],
            audience=account["token_uri"],
            issuer=account["client_email"],
            options={"verify_exp": False, "verify_iat": False},
        )
        return web.json_response(
            {"access_token": f"token-for:{claims['scope']}", "expires_in": 3600}
        )

    private_key = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    account = {
        "project_id": "tripoint-test",
        "client_email": "server@tripoint-test.example.com",
        "private_key": private_key.decode(),
        "token_uri": upstream.set_handler("/token", issue_token),
    }
    key_file = directory / "service-account.json"
    key_file.write_text(json.dumps(account))
    return key_file
