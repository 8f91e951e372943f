"""HTTP fetching, source state and back-off, written once for every feed."""
