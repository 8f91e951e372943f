"""Regions, the gazetteer and geometry."""
