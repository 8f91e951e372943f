"""The Premium analysis of a story: what its sources agree on, and where they differ."""
