"""The plan package: one read-only SQLite file, shared by the builder, the server and the app."""

from pathlib import Path

FORMAT_VERSION = 1
SCHEMA_PATH = Path(__file__).with_name("schema.sql")
LANGUAGES = ("tr", "en", "ar", "de", "es", "fa", "fr", "ru")
