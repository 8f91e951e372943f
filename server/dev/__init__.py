"""Development entry points, which pass stand-ins to the real API and worker."""
