from dataclasses import dataclass
from functools import partial
from typing import Annotated

from fastapi import Depends, Header
from fastapi.responses import HTMLResponse

from pafta.dependencies import ServicesDep
from pafta.i18n import Language, negotiate_language, translate_message
from pafta.settings import ApiSettings
from pafta.templating import template_environment

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "Vary": "Accept-Language",
}
LANGUAGE_NAMES = {language: translate_message(language, "language_name") for language in Language}


@dataclass(frozen=True)
class PageRenderer:
    language: Language
    settings: ApiSettings

    def render_page(
        self, template_name: str, status_code: int = 200, **values: object
    ) -> HTMLResponse:
        html = template_environment.get_template(template_name).render(
            language=self.language,
            language_names=LANGUAGE_NAMES,
            settings=self.settings,
            translate=partial(translate_message, self.language),
            **values,
        )
        return HTMLResponse(html, status_code, PAGE_HEADERS)


async def get_page_renderer(
    services: ServicesDep, lang: str = "", accept_language: Annotated[str, Header()] = ""
) -> PageRenderer:
    """Choose the language by the `lang` query parameter, else by Accept-Language."""
    return PageRenderer(negotiate_language(f"{lang},{accept_language}"), services.settings)


RendererDep = Annotated[PageRenderer, Depends(get_page_renderer)]
