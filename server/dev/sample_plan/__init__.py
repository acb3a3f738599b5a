"""Seeded generator of the sample plan. Coordinates are metres in EPSG:5254."""
