"""The late-night food-delivery index."""
