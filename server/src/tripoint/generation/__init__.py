"""Model-written text and the validation of its output."""
