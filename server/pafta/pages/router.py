from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from pafta.i18n import Language
from pafta.pages import account_deletion, parcel_links
from pafta.pages.rendering import PageRenderer, RendererDep

router = APIRouter()
router.include_router(parcel_links.router)
router.include_router(account_deletion.router)


def render_legal_page(renderer: PageRenderer, document_name: str) -> HTMLResponse:
    """The documents exist in Turkish and English. Other languages get the English text."""
    document_language = Language.TR if renderer.language is Language.TR else Language.EN
    return renderer.render_page(
        "legal.html", document_name=document_name, document_language=document_language
    )


@router.get("/terms")
def show_terms(renderer: RendererDep) -> HTMLResponse:
    return render_legal_page(renderer, "terms")


@router.get("/privacy")
def show_privacy_policy(renderer: RendererDep) -> HTMLResponse:
    return render_legal_page(renderer, "privacy")
