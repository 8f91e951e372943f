from dataclasses import dataclass
from uuid import UUID

from tripoint.accounts.sessions import create_session_token
from tripoint.accounts.tables import User
from tripoint.billing.tables import Entitlement, EntitlementSource


@dataclass(frozen=True)
class CreatedUser:
    id: UUID
    headers: dict[str, str]


async def create_user(context, *, premium_duration=None, email=None, language="en"):
    """Create a user with a session, and a weekly entitlement that ends after `premium_duration`."""
    now = context.services.clock.now()
    async with context.begin_transaction() as session:
        user = User(email=email, language=language, created_at=now)
        session.add(user)
        await session.flush()
        if premium_duration is not None:
            session.add(
                Entitlement(
                    user_id=user.id,
                    source=EntitlementSource.WEEKLY,
                    expires_at=now + premium_duration,
                    updated_at=now,
                )
            )
        token = await create_session_token(context, session, user.id)
    return CreatedUser(user.id, {"Authorization": f"Bearer {token}"})


async def get_entitlement(client, headers):
    return (await client.get("/entitlement", headers=headers)).json()


async def submit_purchase(client, headers, proof="proof", *, store="apple", plan="weekly"):
    body = {"store": store, "plan": plan, "proof": proof}
    return await client.post("/purchases", json=body, headers=headers)
