"""Tripoint's API server and worker."""
