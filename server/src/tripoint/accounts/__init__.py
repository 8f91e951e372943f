"""Users, sessions and sign-in by email code."""
