from counterdesk.core.context import AppContext


async def test_ready_when_the_database_answers(client):
    assert (await client.get("/health/ready")).json() == {"status": "ok"}


async def test_not_ready_when_the_database_is_unavailable(app, client, settings, adapters):
    missing_database_url = settings.database_url.replace("counterdesk_test", "counterdesk_missing")
    settings = settings.model_copy(update={"database_url": missing_database_url})
    app.state.context = AppContext(settings, adapters)

    response = await client.get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
