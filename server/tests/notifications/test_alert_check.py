from dataclasses import replace

from counterdesk.core.push_gateway import PushRejection, PushRelayError
from tests.support.pushes import build_current_quiet_hours, put_prefs, register_device


async def send_test_alert(client):
    return (await client.post("/me/test-alert")).raise_for_status().json()


async def test_alert_goes_to_the_calling_phone_alone(
    agent_device, agent_client, create_staff_client, agent, gateway
):
    await register_device(await create_staff_client(agent), "tablet-token")

    result = await send_test_alert(agent_client)

    assert (result["outcome"], gateway.tokens) == ("sent", ["agent-token"])


async def test_alert_in_quiet_hours_is_sent_with_a_reminder(agent_device, agent_client):
    await put_prefs(agent_client, **build_current_quiet_hours())

    result = await send_test_alert(agent_client)

    assert result["outcome"] == "sent"
    assert "quiet hours are on" in result["detail"]


async def test_alert_reports_an_unregistered_phone(agent_client):
    assert (await send_test_alert(agent_client))["outcome"] == "no_device"


async def test_alert_reports_a_server_without_a_relay(agent_device, agent_client, context):
    context.adapters = replace(context.adapters, push_gateway=None)

    assert (await send_test_alert(agent_client))["outcome"] == "not_configured"


async def test_alert_reports_an_unreachable_relay(agent_device, agent_client, gateway):
    gateway.error = PushRelayError("request failed with ConnectError")

    assert (await send_test_alert(agent_client))["outcome"] == "relay_unreachable"


async def test_alert_reports_the_reason_of_a_rejection(agent_device, agent_client, gateway):
    gateway.rejections = [PushRejection(token="agent-token", reason="BadDeviceToken")]

    result = await send_test_alert(agent_client)

    assert result["outcome"] == "rejected"
    assert result["detail"].endswith("BadDeviceToken")
