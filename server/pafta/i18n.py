"""Text that users read in mail, push alerts and web pages."""

import tomllib
from enum import StrEnum
from functools import cache
from pathlib import Path

LOCALE_DIRECTORY = Path(__file__).parent / "locales"


class Language(StrEnum):
    TR = "tr"
    EN = "en"
    AR = "ar"
    DE = "de"
    ES = "es"
    FA = "fa"
    FR = "fr"
    RU = "ru"

    @property
    def text_direction(self) -> str:
        return "rtl" if self in (Language.AR, Language.FA) else "ltr"


@cache
def load_messages(language: Language) -> dict[str, str]:
    return tomllib.loads((LOCALE_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))


def translate_message(language: Language, key: str, **values: object) -> str:
    return load_messages(language)[key].format(**values)


def negotiate_language(accept_language: str) -> Language:
    """Return the supported language with the highest weight in the header, else English."""
    supported_codes = {language.value for language in Language}
    best_language, best_weight = Language.EN, 0.0
    for preference in accept_language.lower().replace(" ", "").split(","):
        tag, _, weight_text = preference.partition(";q=")
        code = tag.partition("-")[0]
        try:
            weight = float(weight_text or 1)
        except ValueError:
            continue
        if code in supported_codes and weight > best_weight:
            best_language, best_weight = Language(code), weight
    return best_language
