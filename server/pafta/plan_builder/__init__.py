"""Turns the GIS files of a zoning plan into a plan package."""
