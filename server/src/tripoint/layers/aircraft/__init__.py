"""Live military aircraft."""
