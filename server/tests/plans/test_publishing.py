import hashlib

import pytest

from pafta.database import open_session
from pafta.plans.publishing import PublishError, publish_package
from tests.support.api import get_error, run_concurrently


def get_latest_version(api):
    return api.get("/plan/latest").json()["version"]


def test_latest_is_not_found_before_the_first_publication(api):
    assert get_error(api.get("/plan/latest")) == (404, "not_found")


def test_latest_describes_the_newest_package(api, publish_plan, packages):
    publish_plan("1")
    publish_plan("2")

    content = packages["2"].read_bytes()
    sha256 = hashlib.sha256(content).hexdigest()
    assert api.get("/plan/latest").json() == {
        "version": "2",
        "formatVersion": 1,
        "publishedAt": "2027-01-10",
        "legalStatus": "unknown",
        "isSample": True,
        "sizeBytes": len(content),
        "sha256": sha256,
        "downloadPath": f"/plan/files/{sha256}",
    }


@pytest.mark.parametrize("encoding", ["gzip", "identity"])
def test_download_is_the_package_in_the_accepted_encoding(api, publish_plan, packages, encoding):
    publish_plan("1")
    path = api.get("/plan/latest").json()["downloadPath"]

    response = api.get(path, headers={"Accept-Encoding": encoding})

    assert response.headers.get("Content-Encoding", "identity") == encoding
    assert response.content == packages["1"].read_bytes()


def test_interrupted_download_can_resume(api, publish_plan, packages):
    publish_plan("1")
    path = api.get("/plan/latest").json()["downloadPath"]

    response = api.get(path, headers={"Range": "bytes=1000-"})

    assert (response.status_code, response.content) == (206, packages["1"].read_bytes()[1000:])


def test_unknown_file_is_not_found(api):
    assert get_error(api.get(f"/plan/files/{'0' * 64}")) == (404, "not_found")


def test_publishing_reports_how_many_parcels_changed(publish_plan):
    publish_plan("1")

    assert "1 changed, 0 added, 1 removed, 1 unchanged" in publish_plan("2").stdout


def test_sample_needs_the_flag(api, run_cli, packages):
    result = run_cli("plan", "publish", packages["1"])

    assert result.exit_code == 1
    assert "--allow-sample" in result.stderr
    assert api.get("/plan/latest").status_code == 404


@pytest.mark.parametrize(
    ("version", "expected_cause"), [("2", "already been published"), ("1", "is not newer")]
)
def test_reused_or_older_version_is_refused(
    api, run_cli, publish_plan, packages, version, expected_cause
):
    publish_plan("2")

    result = run_cli("plan", "publish", packages[version], "--allow-sample")

    assert result.exit_code == 1
    assert expected_cause in result.stderr
    assert get_latest_version(api) == "2"


def test_truncated_package_is_refused(api, run_cli, publish_plan, packages, tmp_path):
    publish_plan("1")
    truncated_path = tmp_path / "truncated.db"
    truncated_path.write_bytes(packages["2"].read_bytes()[:8192])

    result = run_cli("plan", "publish", truncated_path, "--allow-sample")

    assert result.exit_code == 1
    assert "truncated.db" in result.stderr
    assert get_latest_version(api) == "1"


def test_unwritable_plan_directory_publishes_nothing(api, run_cli, packages):
    not_a_directory = str(packages["2"])

    result = run_cli(
        "plan", "publish", packages["1"], "--allow-sample", PLAN_DIRECTORY=not_a_directory
    )

    assert result.exit_code == 1
    assert api.get("/plan/latest").status_code == 404


def test_one_of_two_concurrent_publications_is_refused(engine, settings, publish_plan, packages):
    publish_plan("1")

    def try_publishing(_):
        try:
            with open_session(engine) as session, session.begin():
                publish_package(session, packages["2"], settings.plan_directory, allow_sample=True)
        except PublishError:
            return "refused"
        return "published"

    assert sorted(run_concurrently(try_publishing, 2)) == ["published", "refused"]


def test_missing_database_address_is_explained(run_cli, packages):
    result = run_cli("plan", "publish", packages["1"], DATABASE_URL=None)

    assert result.exit_code == 1
    assert "Set DATABASE_URL" in result.stderr
