from sorrel.openapi import OPENAPI_PATH, render_openapi


def test_committed_openapi_file_is_current() -> None:
    assert OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi()
