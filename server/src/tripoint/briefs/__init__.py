"""Regional daily briefs, weekly digests and story analyses."""
