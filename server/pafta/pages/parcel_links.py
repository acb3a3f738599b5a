"""Parcel links: the files that make a phone open them in the app, and the page for the others."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from pafta.dependencies import ServicesDep, SessionDep
from pafta.errors import DATABASE_OUTAGE_ERRORS
from pafta.pages.rendering import RendererDep
from pafta.plans.models import PlanParcel
from pafta.plans.service import find_latest_plan, get_neighbourhood_name, parse_old_parcel_id

router = APIRouter()


@router.get("/.well-known/apple-app-site-association")
def get_apple_association(services: ServicesDep) -> dict[str, object]:
    app_id = services.settings.apple_app_id
    details = [{"appIDs": [app_id], "components": [{"/": "/p/*"}]}] if app_id else []
    return {"applinks": {"details": details}}


@router.get("/.well-known/assetlinks.json")
def get_android_association(services: ServicesDep) -> list[dict[str, object]]:
    settings = services.settings
    if not settings.android_package:
        return []
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]


@router.get("/p/{path:path}")
def show_parcel(path: str, session: SessionDep, renderer: RendererDep) -> HTMLResponse:
    """Name the parcel and offer the app. Its zoning is paid data and is not on the page."""
    old_parcel_id = path.rstrip("/").lower()
    number = parse_old_parcel_id(old_parcel_id)
    try:
        plan = find_latest_plan(session)
        is_absent_from_plan = bool(
            number and plan and session.get(PlanParcel, (plan.id, old_parcel_id)) is None
        )
    except DATABASE_OUTAGE_ERRORS:
        # The link still opens the app, which has its own copy of the plan.
        plan, is_absent_from_plan = None, False
    if number is None or is_absent_from_plan:
        return renderer.render_page("unknown_parcel.html", 404)
    name = get_neighbourhood_name(plan, number.neighbourhood_id, renderer.language) if plan else ""
    return renderer.render_page(
        "parcel.html", old_parcel_id=old_parcel_id, number=number, neighbourhood_name=name
    )
