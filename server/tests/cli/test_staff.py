import time

import pytest

from tests.support.login import EMAIL, complete_invite, get_profile, sign_in

INVITE = f"staff invite {EMAIL} --name 'Test Agent'"

pytestmark = pytest.mark.usefixtures("store", "other_store")


async def test_invite_leads_to_a_signed_in_user(cli, client):
    invited = await cli.read_json(f"{INVITE} --role lead --store 'Store A'")

    _, recovery_codes = await complete_invite(client, invited["inviteUrl"])

    profile = (await get_profile(client, await sign_in(client, recovery_codes[0]))).json()
    assert (profile["id"], profile["role"]) == (invited["id"], "lead")


async def test_store_option_takes_an_id_or_a_name(cli, store):
    invited = await cli.read_json(f"{INVITE} --store {store.id} --store 'store b'")

    assert invited["stores"] == ["Store A", "Store B"]


async def test_store_option_takes_several_values(cli):
    invited = await cli.read_json(f"{INVITE} --store 'Store A' 'Store B' --role lead")

    assert invited["stores"] == ["Store A", "Store B"]


async def test_unquoted_name_is_refused(cli):
    message = await cli.read_error(f"staff invite {EMAIL} --name Test Agent --all-stores")

    assert "unexpected argument 'Agent'" in message


@pytest.mark.parametrize("command_line", ["--json staff list", "staff --json list"])
async def test_json_option_can_precede_the_command(cli, command_line):
    assert (await cli.run(command_line)).output == "[]\n"


async def test_all_stores_excludes_later_stores(cli):
    await cli.read_json(f"{INVITE} --all-stores")

    await cli.read_json("store create Later")

    assert (await cli.read_json("staff list"))[0]["stores"] == ["Store A", "Store B"]


async def test_failed_invite_stores_nothing(cli):
    await cli.read_error(f"{INVITE} --store Missing")

    assert await cli.read_json("staff list") == []


async def test_grant_adds_a_store(cli):
    await cli.read_json(f"{INVITE} --store 'Store A'")

    granted = await cli.read_json(f"staff grant {EMAIL} --store 'Store B'")

    assert granted["stores"] == ["Store A", "Store B"]


async def test_revoke_removes_a_store(cli):
    await cli.read_json(f"{INVITE} --all-stores")

    assert (await cli.read_json(f"staff revoke {EMAIL} --store 'Store A'"))["stores"] == ["Store B"]


async def test_deactivate_marks_the_user_inactive(cli):
    await cli.read_json(INVITE)

    await cli.read_json(f"staff deactivate {EMAIL.upper()}")

    assert (await cli.read_json("staff list"))[0]["active"] is False


@pytest.mark.parametrize(
    ("option", "field", "value"),
    [
        ("--name Renamed", "name", "Renamed"),
        ("--role lead", "role", "lead"),
        ("--new-email New@Example.com", "email", "new@example.com"),
    ],
)
async def test_update_changes_one_field(cli, option, field, value):
    await cli.read_json(INVITE)
    [original] = await cli.read_json("staff list")

    await cli.read_json(f"staff update {EMAIL} {option}")

    assert await cli.read_json("staff list") == [original | {field: value}]


async def test_list_shows_an_expired_invite(cli, time_machine):
    await cli.read_json(INVITE)
    time_machine.move_to(time.time() + 8 * 24 * 60 * 60)

    assert (await cli.read_json("staff list"))[0]["login"] == "needs reset-login"


async def test_reset_login_prints_a_working_link(cli, client):
    await cli.read_json(INVITE)

    reset = await cli.read_json(f"staff reset-login {EMAIL}")

    assert (await client.get(reset["inviteUrl"])).status_code == 200


async def test_list_prints_a_table(cli):
    invited = await cli.read_json(f"{INVITE} --all-stores")

    assert (await cli.run("staff list")).stdout.splitlines() == [
        f"{'id':36}  email              name        role   active  login    stores",
        f"{invited['id']}  agent@example.com  Test Agent  agent  yes     invited  Store A, Store B",
    ]


@pytest.mark.parametrize(
    ("command", "message"),
    [
        ("invite Agent@example.com --name A", "'agent@example.com' already exists"),
        ("invite agent --name A", "email must be a mail address, got 'agent'"),
        ("invite b@example.com --name B --role boss", "is not one of 'agent', 'lead'"),
        ("invite b@example.com", "Missing option '--name'"),
        ("grant b@example.com --all-stores", "no staff user has the email 'b@example.com'"),
        (f"revoke {EMAIL}", "pass --store or --all-stores"),
    ],
)
async def test_bad_input_is_explained_in_one_line(cli, command, message):
    await cli.read_json(INVITE)

    assert message in await cli.read_error(f"staff {command}")


async def test_deactivated_user_gets_no_new_link(cli):
    await cli.read_json(INVITE)
    await cli.read_json(f"staff deactivate {EMAIL}")

    assert "is deactivated" in await cli.read_error(f"staff reset-login {EMAIL}")
