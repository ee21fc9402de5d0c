from datetime import UTC, datetime

import pytest
from standardwebhooks import Webhook

from counterdesk.models.store import Store
from tests.support.intake import build_request

WEBHOOK_OPTION = "--webhook-url https://example.com/hook"


async def post_intake(client, intake_key):
    headers = {"Authorization": f"Bearer {intake_key}"}
    return await client.post("/intake", json=build_request(), headers=headers)


async def test_printed_intake_key_opens_a_ticket(cli, client):
    created = await cli.read_json("store create Shop")

    assert (await post_intake(client, created["intakeKey"])).json()["ticketNumber"] == 1


async def test_printed_webhook_secret_verifies_signatures(cli, factory):
    created = await cli.read_json(f"store create Shop {WEBHOOK_OPTION}")

    [store] = await factory.load_rows(Store)
    arguments = ("message-id", datetime.now(UTC), "{}")
    assert created["webhookSecret"].startswith("whsec_")
    assert Webhook(created["webhookSecret"]).sign(*arguments) == Webhook(store.webhook_secret).sign(
        *arguments
    )


@pytest.mark.parametrize(
    "command", ["store list", "store update Shop --webhook-url https://b.test"]
)
async def test_secrets_are_printed_once(cli, command):
    created = await cli.read_json(f"store create Shop {WEBHOOK_OPTION}")

    output = (await cli.run(command)).stdout

    assert "Shop" in output
    assert created["intakeKey"] not in output
    assert created["webhookSecret"] not in output


async def test_first_webhook_url_prints_its_secret(cli, store):
    updated = await cli.read_json(f"store update {store.id} {WEBHOOK_OPTION}")

    assert updated["webhookSecret"].startswith("whsec_")


async def test_webhook_secret_can_be_rotated(cli):
    created = await cli.read_json(f"store create Shop {WEBHOOK_OPTION}")

    rotated = await cli.read_json("store rotate-webhook-secret Shop")

    assert rotated["webhookSecret"] != created["webhookSecret"]


async def test_key_rotation_replaces_the_old_key(cli, client, store):
    rotated = await cli.read_json(f"store rotate-key {store.id}")

    assert (await post_intake(client, store.intake_key)).status_code == 401
    assert (await post_intake(client, rotated["intakeKey"])).is_success


async def test_deactivated_store_refuses_intake(cli, client, store):
    await cli.read_json(f"store deactivate {store.id}")

    assert (await post_intake(client, store.intake_key)).is_client_error


async def test_activated_store_accepts_intake_again(cli, client, store):
    await cli.read_json(f"store deactivate {store.id}")

    await cli.read_json(f"store update {store.id} --activate")

    assert (await post_intake(client, store.intake_key)).is_success


async def test_staff_option_grants_access(cli):
    await cli.read_json("staff invite agent@example.com --name Agent")

    await cli.read_json("store create Shop --staff agent@example.com")

    assert (await cli.read_json("staff list"))[0]["stores"] == ["Shop"]


async def test_staff_option_takes_several_values(cli):
    await cli.read_json("staff invite agent@example.com --name Agent")
    await cli.read_json("staff invite lead@example.com --name Lead")

    await cli.read_json("store create Shop --staff agent@example.com lead@example.com")

    assert (await cli.read_json("store list"))[0]["staffCount"] == 2


async def test_failed_create_stores_nothing(cli):
    await cli.read_error("store create Shop --staff nobody@example.com")

    assert await cli.read_json("store list") == []


async def test_new_fallback_store_replaces_the_previous_one(cli):
    await cli.read_json("store create First --fallback")

    await cli.read_json("store create Second --fallback")

    assert [store["fallback"] for store in await cli.read_json("store list")] == [False, True]


async def test_fallback_store_can_be_named_again(cli):
    await cli.read_json("store create First --fallback")

    await cli.read_json("store update First --fallback")

    assert (await cli.read_json("store list"))[0]["fallback"] is True


async def test_update_keeps_what_it_does_not_name(cli):
    await cli.read_json("store create Shop --inbound-address Shop@Example.com")

    updated = await cli.read_json("store update shop --name SHOP")

    assert (updated["name"], updated["inboundAddress"]) == ("SHOP", "shop@example.com")


async def test_empty_value_removes_the_inbound_address(cli):
    await cli.read_json("store create Shop --inbound-address shop@example.com")

    assert (await cli.read_json("store update Shop --inbound-address ''"))["inboundAddress"] is None


@pytest.mark.parametrize(
    ("command", "message"),
    [
        ("create ' shop '", "a store named 'shop' already exists"),
        ("create ' '", "name must be 1..100 characters, got 0"),
        ("create 'a\x1b[2J'", "name must not contain control characters"),
        ("create B --inbound-address b", "inbound address must be a mail address, got 'b'"),
        ("create B --inbound-address shop@example.com", "belongs to the store 'Shop'"),
        ("create B --webhook-url http://example.com", "webhook URL must be https://"),
        ("create B --webhook-url example", "webhook URL must be https://"),
        ("update Missing --name B", "no store has the id or name 'Missing'"),
        ("rotate-webhook-secret Shop", "the store 'Shop' has no webhook URL"),
        ("deactivate Shop", "'Shop' is the fallback store"),
        ("create", "Missing argument"),
    ],
)
async def test_bad_input_is_explained_in_one_line(cli, command, message):
    await cli.read_json("store create Shop --inbound-address shop@example.com --fallback")

    assert message in await cli.read_error(f"store {command}")
