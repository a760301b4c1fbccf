import re
from pathlib import Path

import pytest

from sorrel.topics.service import PAGE_DIRECTORY, InvalidPageError, parse_page
from tests.support.clients import get_error_code
from tests.support.driver import Driver

LIBRARY_CODES = [
    *("K76.0", "K74.0", "K74.6", "K70.9", "K71.9"),
    *("B15.9", "B18.1", "B18.2", "B17.0", "B17.2"),
    *("R94.5", "Z71.3", "Z72.3", "Z23", "E66.9"),
]
# Links, images, HTML, code, tables, quotations and italics.
UNSUPPORTED_MARKDOWN = re.compile(r"[\[\]<>`|_]|(?<!\*)\*(?!\*)")
VALID_PAGE = """---
title: Title
summary: Summary
codes: [K76.0]
sources: [{title: Source, url: "https://example.com"}]
reviewedOn:
---

Body
"""

each_page = pytest.mark.parametrize(
    "path", sorted(PAGE_DIRECTORY.glob("*.md")), ids=lambda path: path.stem
)


async def test_visitor_gets_the_pages_of_a_code(driver: Driver) -> None:
    (page,) = (await driver.http.get("/topics?code=B17.2")).json()["pages"]

    assert page["id"] == "cooking-pork-safely"
    assert page["bodyMarkdown"].startswith("You can catch hepatitis E")
    assert page["sources"][0]["title"] == "Food Standards Agency, Hepatitis E"


@pytest.mark.parametrize("code", LIBRARY_CODES)
async def test_library_code_has_a_page(driver: Driver, code: str) -> None:
    assert (await driver.http.get("/topics", params={"code": code})).json()["pages"] != []


async def test_unknown_code_has_no_pages(driver: Driver) -> None:
    assert (await driver.http.get("/topics?code=A00.0")).json() == {"pages": []}


@pytest.mark.parametrize("query", ["", "code=", "code=k76.0", "code=liver", "code=K76.00000"])
async def test_malformed_code_is_refused(driver: Driver, query: str) -> None:
    assert get_error_code(await driver.http.get(f"/topics?{query}")) == "invalid_request"


@each_page
def test_page_has_200_to_400_words(path: Path) -> None:
    _, body = parse_page(path)

    assert 200 <= len(re.findall(r"\w\S*", body)) <= 400


@each_page
def test_page_uses_only_library_codes(path: Path) -> None:
    front_matter, _ = parse_page(path)

    assert front_matter.codes <= set(LIBRARY_CODES)


@each_page
def test_page_uses_only_supported_markdown(path: Path) -> None:
    _, body = parse_page(path)

    assert UNSUPPORTED_MARKDOWN.findall(body) == []


def test_empty_review_date_is_parsed_as_none(tmp_path: Path) -> None:
    path = tmp_path / "page.md"
    path.write_text(VALID_PAGE)

    assert parse_page(path)[0].reviewed_on is None


@pytest.mark.parametrize(
    ("valid_text", "invalid_text"),
    [
        ("title: Title\n", ""),
        ("[K76.0]", "[liver]"),
        ("[K76.0]", "[K76.0"),
        ("https://example.com", "example"),
        ("reviewedOn:", "reviewedOn: soon"),
        ("reviewedOn:", "reviewedOn: 2027-13-01"),
        ("reviewedOn:", "reviewedOn:\nunknown: 1"),
        ("Body\n", ""),
    ],
)
def test_invalid_page_is_refused_by_name(
    tmp_path: Path, valid_text: str, invalid_text: str
) -> None:
    path = tmp_path / "page.md"
    path.write_text(VALID_PAGE.replace(valid_text, invalid_text))

    with pytest.raises(InvalidPageError, match=r"^page\.md: "):
        parse_page(path)
