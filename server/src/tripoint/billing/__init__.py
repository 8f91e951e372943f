"""Store purchases and the entitlement that they give."""
