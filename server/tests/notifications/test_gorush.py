from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.responses import HTMLResponse, JSONResponse

from counterdesk.core.push_gateway import Push, PushDevice, PushRelayError
from counterdesk.models.notification import DevicePlatform
from counterdesk.notifications.gorush import GorushGateway
from tests.support.asgi_server import reserve_closed_port, serve_json_stub

TICKET_ID = uuid4()
PUSH = Push(
    user_id=uuid4(), title="[Store A] #1: Till", body="Frozen", ticket_id=TICKET_ID, badge_count=3
)
IOS_DEVICE = PushDevice(token="ios-token", platform=DevicePlatform.IOS)
ANDROID_DEVICE = PushDevice(token="android-token", platform=DevicePlatform.ANDROID)


@pytest.fixture
async def relay():
    async with serve_json_stub() as stub:
        stub.response = JSONResponse({"success": "ok", "counts": 1, "logs": []})
        yield stub


async def send_push(base_url, *devices, push=PUSH):
    gateway = GorushGateway(base_url=base_url, ios_bundle_id="com.example.staff")
    return await gateway.send(push, devices)


def build_failure_response(error, notification_id="0"):
    entry = {"notif_id": notification_id, "type": "failed-push", "token": "***", "error": error}
    return JSONResponse({"success": "ok", "counts": 1, "logs": [entry]})


async def test_accepted_push_has_no_rejections(relay):
    assert await send_push(f"{relay.url}/relay/", IOS_DEVICE) == []
    assert relay.requests[0].url.path == "/relay/api/push"


async def test_ios_notification_nests_its_data_and_collapses_by_ticket(relay):
    await send_push(relay.url, IOS_DEVICE)

    assert relay.bodies[0]["notifications"] == [
        {
            "notif_id": "0",
            "tokens": ["ios-token"],
            "platform": 1,
            "title": "[Store A] #1: Till",
            "message": "Frozen",
            "priority": "high",
            "sound": "default",
            "topic": "com.example.staff",
            "push_type": "alert",
            "badge": 3,
            "interruption_level": "active",
            "collapse_id": str(TICKET_ID),
            "data": {"body": {"ticketId": str(TICKET_ID)}},
        }
    ]


async def test_android_notification_has_flat_data_and_a_ticket_tag(relay):
    await send_push(relay.url, ANDROID_DEVICE)

    [notification] = relay.bodies[0]["notifications"]
    assert notification["platform"] == 2
    assert notification["data"] == {"ticketId": str(TICKET_ID), "tag": str(TICKET_ID)}
    assert notification["android"]["notification"] == {
        "channel_id": "tickets",
        "tag": str(TICKET_ID),
    }


async def test_urgent_push_is_time_sensitive_and_on_the_urgent_channel(relay):
    await send_push(relay.url, IOS_DEVICE, ANDROID_DEVICE, push=replace(PUSH, is_urgent=True))

    ios_notification, android_notification = relay.bodies[0]["notifications"]
    assert ios_notification["interruption_level"] == "time-sensitive"
    assert android_notification["android"]["notification"]["channel_id"] == "urgent"


async def test_failure_is_matched_to_its_device_by_notification_id(relay):
    relay.response = build_failure_response("NotRegistered", notification_id="1")

    [rejection] = await send_push(relay.url, IOS_DEVICE, ANDROID_DEVICE)

    assert rejection.token == "android-token"


@pytest.mark.parametrize(
    ("error", "is_token_unregistered", "is_transient"),
    [
        ("Unregistered", True, False),
        ("ExpiredToken", True, False),
        ("Requested entity was not found.", True, False),
        ("NotRegistered", True, False),
        ("BadDeviceToken", False, False),
        ("InvalidProviderToken", False, False),
        ("ServiceUnavailable", False, True),
        ("TooManyRequests", False, True),
        ("dial tcp: i/o timeout", False, True),
    ],
)
async def test_failure_is_classified(relay, error, is_token_unregistered, is_transient):
    relay.response = build_failure_response(error)

    [rejection] = await send_push(relay.url, IOS_DEVICE)

    assert rejection.is_token_unregistered is is_token_unregistered
    assert rejection.is_transient is is_transient


async def test_rejection_reason_omits_the_token(relay):
    relay.response = build_failure_response('Post "/3/device/ios-token": EOF')

    [rejection] = await send_push(relay.url, IOS_DEVICE)

    assert rejection.reason == 'Post "/3/device/<token>": EOF'


async def test_platform_that_the_relay_has_disabled_is_a_rejection(relay):
    relay.response = JSONResponse({"success": "ok", "counts": 0, "logs": []})

    [rejection] = await send_push(relay.url, IOS_DEVICE)

    assert rejection.reason == "the relay has this phone's platform turned off"


@pytest.mark.parametrize(
    "response", [JSONResponse({}, status_code=503), HTMLResponse("<h1>It works</h1>")]
)
async def test_response_of_another_kind_is_a_relay_error(relay, response):
    relay.response = response

    with pytest.raises(PushRelayError, match="response"):
        await send_push(relay.url, IOS_DEVICE)


async def test_refused_connection_is_a_relay_error():
    with reserve_closed_port() as url, pytest.raises(PushRelayError, match="ConnectError"):
        await send_push(url, IOS_DEVICE)
