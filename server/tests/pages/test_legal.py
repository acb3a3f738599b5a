import pytest


@pytest.mark.parametrize("path", ["/terms", "/privacy"])
@pytest.mark.parametrize(("language", "text_language"), [("tr", "tr"), ("en", "en"), ("ar", "en")])
def test_document_names_the_operator(api, settings, path, language, text_language):
    html = api.get(path, params={"lang": language}).text

    assert f'<article class="stack" lang="{text_language}"' in html
    assert settings.operator_name in html
    assert f'href="mailto:{settings.support_email}"' in html
