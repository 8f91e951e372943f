"""US incidents with units, reports, dispatch audio and photos."""
