"""News feeds, story clustering and source counting."""
