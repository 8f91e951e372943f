"""Follows regions and registers devices through the API."""

from uuid import uuid4


def build_follow(region_id="europe", time="13:30", **overrides):
    """By default, due 30 minutes after the default test clock."""
    return {
        "regionId": region_id,
        "notifyLocalTime": time,
        "timezone": "Europe/Berlin",
        "notificationsEnabled": True,
    } | overrides


async def put_follows(client, user, *follows):
    return await client.put("/follows", json={"items": follows}, headers=user.headers)


async def get_follows(client, user):
    return (await client.get("/follows", headers=user.headers)).json()["items"]


async def put_device(
    client, user, push_token="token-1", *, device_id=None, language="en", platform="ios"
):
    body = {"platform": platform, "pushToken": push_token, "language": language}
    return await client.put(f"/devices/{device_id or uuid4()}", json=body, headers=user.headers)
