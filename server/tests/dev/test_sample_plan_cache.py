from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.sample_plan import cache
from dev.sample_plan.variants import Variant


@pytest.fixture
def code_path(tmp_path, monkeypatch):
    path = tmp_path / "code" / "generator.py"
    path.parent.mkdir()
    path.write_text("SEED = 1")
    monkeypatch.setattr(cache, "CODE_DIRECTORIES", [path.parent])
    return path


@pytest.fixture
def built_variants(code_path, monkeypatch):
    variants = []

    def record_build(variant, source_directory, package_path):
        variants.append(variant)
        package_path.touch()

    monkeypatch.setattr(cache, "build_variant", record_build)
    return variants


def test_reuses_a_fresh_package(tmp_path, built_variants):
    cache.ensure_package(Variant.TEST, tmp_path)
    cache.ensure_package(Variant.TEST, tmp_path)
    assert built_variants == [Variant.TEST]


def test_rebuilds_after_a_code_change(tmp_path, code_path, built_variants):
    cache.ensure_package(Variant.TEST, tmp_path)
    code_path.write_text("SEED = 2")
    cache.ensure_package(Variant.TEST, tmp_path)
    assert built_variants == [Variant.TEST, Variant.TEST]


def test_rebuilds_a_deleted_package(tmp_path, built_variants):
    cache.ensure_package(Variant.TEST, tmp_path).unlink()
    assert cache.ensure_package(Variant.TEST, tmp_path).exists()


def test_concurrent_calls_build_once(tmp_path, built_variants):
    with ThreadPoolExecutor(8) as executor:
        list(executor.map(cache.ensure_package, [Variant.TEST] * 8, [tmp_path] * 8))
    assert built_variants == [Variant.TEST]
