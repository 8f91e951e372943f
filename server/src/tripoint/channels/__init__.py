"""The Live TV catalogue and its stream checks."""
