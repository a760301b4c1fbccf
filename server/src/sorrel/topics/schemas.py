from datetime import date
from typing import Annotated

from pydantic import Field

from sorrel.api_model import ApiModel

TopicCode = Annotated[str, Field(pattern=r"^[A-Z][0-9]{2}(\.[0-9A-Z]{1,4})?$")]


class TopicQuery(ApiModel):
    code: TopicCode = Field(description="An ICD-10 code, such as K76.0.")


class TopicSource(ApiModel):
    title: str = Field(min_length=1, description="The publishing body and the document's title.")
    url: str = Field(pattern=r"^https?://\S+$")


class TopicPage(ApiModel):
    id: str
    title: str
    summary: str
    body_markdown: str = Field(description="Headings, paragraphs, lists and bold only.")
    sources: list[TopicSource]
    reviewed_on: date | None = Field(description="Null until a clinician has reviewed the page.")


class TopicPages(ApiModel):
    pages: list[TopicPage] = Field(description="Empty for a code that has no page.")
