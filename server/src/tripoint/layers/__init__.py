"""Map layers, their features and live aircraft."""
