from datetime import date

from pydantic import computed_field

from pafta.schemas import ApiModel


class PlanPublic(ApiModel):
    version: str
    format_version: int
    published_at: date
    legal_status: str
    is_sample: bool
    size_bytes: int
    """Size of the package file, uncompressed."""
    sha256: str
    """Lowercase hexadecimal SHA-256 of the package file, uncompressed."""

    @computed_field  # type: ignore[prop-decorator]
    @property
    def download_path(self) -> str:
        """Path of the package file, relative to the API's base URL."""
        return f"/plan/files/{self.sha256}"
