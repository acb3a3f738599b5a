import pytest
from sqlmodel import update

from pafta.i18n import Language, translate_message
from pafta.plans.models import Plan
from tests.support.plans import CHANGED_ID, REMOVED_ID


@pytest.fixture(autouse=True)
def published_plan(publish_plan):
    publish_plan("1")


def test_page_names_the_parcel_and_offers_the_app(api, settings):
    html = api.get(f"/p/{CHANGED_ID}").text

    assert "<title>Baklalı · Block 142, parcel 7 · Pafta</title>" in html
    for link in (f"pafta://p/{CHANGED_ID}", settings.app_store_url, settings.play_store_url):
        assert f'href="{link}"' in html


def test_page_is_the_same_whatever_the_zoning(api, publish_plan):
    html_before_change = api.get(f"/p/{CHANGED_ID}").text

    publish_plan("2")

    assert api.get(f"/p/{CHANGED_ID}").text == html_before_change


def test_parcel_without_a_block_is_not_called_block_0(api):
    assert "<title>Boyalık · Parcel 8 · Pafta</title>" in api.get(f"/p/{REMOVED_ID}").text


@pytest.mark.parametrize("language", Language)
def test_page_follows_accept_language(api, language):
    html = api.get(f"/p/{CHANGED_ID}", headers={"Accept-Language": language}).text

    expected_direction = "rtl" if language in ("ar", "fa") else "ltr"
    assert f'<html lang="{language}" dir="{expected_direction}">' in html
    assert translate_message(language, "parcel_heading") in html


def test_language_link_overrides_the_header(api):
    assert '<html lang="ru"' in api.get(f"/p/{CHANGED_ID}?lang=ru", {"Accept-Language": "tr"}).text


@pytest.mark.parametrize("path", ["/p/baklali-142-7/", "/p/Baklali-142-7?utm_source=chat"])
def test_link_altered_by_a_messenger_still_works(api, path):
    assert f'href="pafta://p/{CHANGED_ID}"' in api.get(path).text


@pytest.mark.parametrize("parcel_id", ["baklali-142-99", "baklali-142", "", "<b>", "a/b", "%00"])
def test_unknown_or_malformed_link_gets_a_clear_page(api, parcel_id):
    response = api.get(f"/p/{parcel_id}")

    assert response.status_code == 404
    assert "We could not find this parcel" in response.text


def test_neighbourhood_name_stays_text(api, session):
    session.exec(update(Plan).values(neighbourhood_names={"baklali": {"tr": "<b>&\"'"}}))
    session.commit()

    html = api.get(f"/p/{CHANGED_ID}").text

    assert "<h1>&lt;b&gt;&amp;&#34;&#39;</h1>" in html
    assert "<b>" not in html


def test_apple_association_claims_only_parcel_links(start_api):
    api = start_api(apple_app_id="TEAMID1234.com.example.pafta")

    details = api.get("/.well-known/apple-app-site-association").json()["applinks"]["details"]

    assert details == [{"appIDs": ["TEAMID1234.com.example.pafta"], "components": [{"/": "/p/*"}]}]


def test_android_association_names_the_package_and_its_certificates(start_api):
    api = start_api(android_package="com.example.pafta", android_certificate_fingerprints=["AB:CD"])

    assert api.get("/.well-known/assetlinks.json").json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "com.example.pafta",
                "sha256_cert_fingerprints": ["AB:CD"],
            },
        }
    ]


def test_unconfigured_associations_claim_no_app(api):
    assert api.get("/.well-known/assetlinks.json").json() == []
    assert api.get("/.well-known/apple-app-site-association").json()["applinks"]["details"] == []
