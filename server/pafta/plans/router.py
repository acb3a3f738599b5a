from typing import Annotated

from fastapi import APIRouter, Path, Request
from fastapi.responses import FileResponse

from pafta.dependencies import ServicesDep, SessionDep
from pafta.errors import ApiError, ErrorCode
from pafta.plans.files import get_package_path
from pafta.plans.schemas import PlanPublic
from pafta.plans.service import find_latest_plan

PACKAGE_MEDIA_TYPE = "application/vnd.sqlite3"

router = APIRouter(tags=["plan"])


@router.get("/plan/latest")
def get_latest_plan(session: SessionDep) -> PlanPublic:
    """Describe the newest published package. Answers 404 before the first publication."""
    plan = find_latest_plan(session)
    if plan is None:
        raise ApiError(ErrorCode.NOT_FOUND, "No plan has been published")
    return PlanPublic.model_validate(plan)


@router.get(
    "/plan/files/{sha256}",
    response_class=FileResponse,
    responses={200: {"content": {PACKAGE_MEDIA_TYPE: {}}}},
)
def download_plan(
    sha256: Annotated[str, Path(pattern=r"^[0-9a-f]{64}$")], request: Request, services: ServicesDep
) -> FileResponse:
    """Return a package file, gzip-encoded if the client accepts that and requests no range."""
    accepts_gzip = "gzip" in request.headers.get("accept-encoding", "")
    is_compressed = accepts_gzip and "range" not in request.headers
    path = get_package_path(services.settings.plan_directory, sha256, is_compressed=is_compressed)
    if not path.is_file():
        raise ApiError(ErrorCode.NOT_FOUND, f"No package has the SHA-256 {sha256}")
    headers = {"Cache-Control": "public, max-age=31536000, immutable", "Vary": "Accept-Encoding"}
    if is_compressed:
        headers["Content-Encoding"] = "gzip"
    return FileResponse(path, media_type=PACKAGE_MEDIA_TYPE, headers=headers)
