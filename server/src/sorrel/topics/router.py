from typing import Annotated

from fastapi import APIRouter, Query

from sorrel.topics import service
from sorrel.topics.schemas import TopicPages, TopicQuery

router = APIRouter(tags=["topics"])


@router.get("/topics")
async def get_topics(query: Annotated[TopicQuery, Query()]) -> TopicPages:
    """Takes no token, so that reading is not tied to an account."""
    return TopicPages(pages=service.list_pages(query.code))
