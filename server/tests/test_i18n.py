from string import Formatter

import pytest

from pafta.i18n import Language, load_messages, negotiate_language


def get_placeholders(language):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in load_messages(language).items()
    }


@pytest.mark.parametrize("language", Language)
def test_locale_has_every_message_with_the_same_placeholders(language):
    assert get_placeholders(language) == get_placeholders(Language.EN)


@pytest.mark.parametrize(
    ("header", "expected_language"),
    [
        ("tr-TR,tr;q=0.9,en;q=0.8", "tr"),
        ("en;q=0.5, FA-ir; q=0.9", "fa"),
        ("ja,ru;q=0.3", "ru"),
        ("de;q=0", "en"),
        ("fr;q=high,es", "es"),
        ("*", "en"),
        ("", "en"),
    ],
)
def test_language_is_the_supported_one_with_the_highest_weight(header, expected_language):
    assert negotiate_language(header) == expected_language
