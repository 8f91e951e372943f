"""One parser for each upstream format."""
