"""Groups headlines into stories. Nothing here performs I/O or reads the clock."""
