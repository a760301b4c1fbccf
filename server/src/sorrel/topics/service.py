"""Loading and validation of the Markdown pages."""

import re
from collections import defaultdict
from datetime import date
from functools import cache
from pathlib import Path

import yaml
from pydantic import ConfigDict, Field

from sorrel.api_model import ApiModel
from sorrel.topics.schemas import TopicCode, TopicPage, TopicSource

PAGE_DIRECTORY = Path(__file__).parent / "pages"
PAGE_PATTERN = re.compile(r"---\n(?P<front_matter>.*?)\n---\n+(?P<body>\S.*)", re.DOTALL)


class InvalidPageError(Exception):
    pass


class FrontMatter(ApiModel):
    model_config = ConfigDict(extra="forbid")

    title: str = Field(min_length=1, max_length=80)
    summary: str = Field(min_length=1, max_length=200)
    codes: set[TopicCode] = Field(min_length=1)
    sources: list[TopicSource] = Field(min_length=1)
    reviewed_on: date | None


def parse_page(path: Path) -> tuple[FrontMatter, str]:
    """Return the page's front matter and its Markdown body."""
    match = PAGE_PATTERN.fullmatch(path.read_text(encoding="utf-8"))
    if match is None:
        raise InvalidPageError(f"{path.name}: expected YAML between two --- lines, then a body")
    try:
        front_matter = FrontMatter.model_validate(yaml.safe_load(match["front_matter"]))
    except (yaml.YAMLError, ValueError) as error:
        raise InvalidPageError(f"{path.name}: {error}") from error
    return front_matter, match["body"].strip()


@cache
def load_pages_by_code() -> dict[str, list[TopicPage]]:
    pages_by_code = defaultdict(list)
    for path in sorted(PAGE_DIRECTORY.glob("*.md")):
        front_matter, body = parse_page(path)
        page = TopicPage(
            id=path.stem,
            title=front_matter.title,
            summary=front_matter.summary,
            body_markdown=body,
            sources=front_matter.sources,
            reviewed_on=front_matter.reviewed_on,
        )
        for code in front_matter.codes:
            pages_by_code[code].append(page)
    return dict(pages_by_code)


def list_pages(code: str) -> list[TopicPage]:
    return load_pages_by_code().get(code, [])
