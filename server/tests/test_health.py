from httpx import ASGITransport, AsyncClient

from dev.settings import create_development_settings
from sorrel.app import create_app


async def test_health_is_ok_when_postgresql_answers(database_url: str) -> None:
    app = create_app(create_development_settings(database_url))
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        response = await client.get("/health")
    await app.state.context.database.close()

    assert response.json() == {"status": "ok"}
