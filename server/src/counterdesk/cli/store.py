from typing import Annotated

import typer

from counterdesk.administration import stores
from counterdesk.administration.access import grant_store_access
from counterdesk.administration.queries import list_stores_with_staff_counts
from counterdesk.administration.staff import get_staff_user
from counterdesk.cli.list_options import ALLOW_EXTRA_ARGUMENTS, get_option_values
from counterdesk.cli.output import JsonOption, print_record, print_records
from counterdesk.cli.runtime import begin_transaction, create_command_app, run_in_event_loop
from counterdesk.models.store import Store

SECRET_HINT = "Save each key and secret now: it is not shown again."

StoreArgument = Annotated[str, typer.Argument(metavar="STORE", help="The store's id or name.")]
InboundAddressOption = Annotated[
    str | None, typer.Option(help='The address that routes mail to the store; "" removes it.')
]
WebhookUrlOption = Annotated[
    str | None, typer.Option(help='Receives replies on the webhook channel; "" removes it.')
]
FALLBACK_HELP = "Receive polled mail that matches no other store."

app = create_command_app("Create and change stores.")


def build_store_record(store: Store) -> dict[str, object]:
    return {
        "id": store.id,
        "name": store.name,
        "active": store.active,
        "fallback": store.is_fallback,
        "inboundAddress": store.inbound_address,
        "webhookUrl": store.webhook_url,
    }


def print_store(
    store: Store, *, as_json: bool, intake_key: str | None = None, show_webhook_secret: bool = False
) -> None:
    secrets = {}
    if intake_key:
        secrets["intakeKey"] = intake_key
    if show_webhook_secret and store.webhook_secret:
        secrets["webhookSecret"] = store.webhook_secret
    record = {**build_store_record(store), **secrets}
    print_record(record, as_json=as_json, hint=SECRET_HINT if secrets else None)


@app.command("create", context_settings=ALLOW_EXTRA_ARGUMENTS)
@run_in_event_loop
async def create_store(
    ctx: typer.Context,
    name: str,
    inbound_address: InboundAddressOption = None,
    webhook_url: WebhookUrlOption = None,
    fallback: Annotated[bool, typer.Option("--fallback", help=FALLBACK_HELP)] = False,
    staff: Annotated[
        list[str] | None, typer.Option(metavar="EMAIL...", help="Grant access.")
    ] = None,
    as_json: JsonOption = False,
) -> None:
    """Create a store, and print its intake key once."""
    staff_emails = get_option_values(ctx, staff)
    async with begin_transaction() as session:
        created = await stores.create_store(
            session,
            name=name,
            inbound_address=inbound_address,
            webhook_url=webhook_url,
            is_fallback=fallback,
        )
        for email in staff_emails:
            user = await get_staff_user(session, email)
            await grant_store_access(session, user, [created.store.id])
    print_store(
        created.store, as_json=as_json, intake_key=created.intake_key, show_webhook_secret=True
    )


@app.command("list")
@run_in_event_loop
async def list_stores(as_json: JsonOption = False) -> None:
    """List the stores."""
    async with begin_transaction() as session:
        rows = await list_stores_with_staff_counts(session)
    print_records(
        [{**build_store_record(store), "staffCount": staff_count} for store, staff_count in rows],
        as_json=as_json,
        empty_hint="No stores yet. Run `counterdesk store create NAME`.",
    )


@app.command("update")
@run_in_event_loop
async def update_store(
    id_or_name: StoreArgument,
    name: Annotated[str | None, typer.Option(help="A new name.")] = None,
    inbound_address: InboundAddressOption = None,
    webhook_url: WebhookUrlOption = None,
    fallback: Annotated[bool | None, typer.Option(help=FALLBACK_HELP)] = None,
    activate: Annotated[bool, typer.Option("--activate", help="Undo a deactivation.")] = False,
    as_json: JsonOption = False,
) -> None:
    """Change a store. A first webhook URL prints the signing secret once."""
    async with begin_transaction() as session:
        store = await stores.get_store(session, id_or_name)
        had_webhook = store.webhook_url is not None
        if activate:
            store.active = True
        if name is not None:
            await stores.rename_store(session, store, name)
        if inbound_address is not None:
            await stores.set_inbound_address(session, store, inbound_address)
        if webhook_url is not None:
            stores.set_webhook_url(store, webhook_url)
        if fallback is not None:
            await stores.set_fallback(session, store, is_fallback=fallback)
    print_store(store, as_json=as_json, show_webhook_secret=not had_webhook)


@app.command("rotate-key")
@run_in_event_loop
async def rotate_intake_key(id_or_name: StoreArgument, as_json: JsonOption = False) -> None:
    """Replace the intake key. The old one stops working at once."""
    async with begin_transaction() as session:
        store = await stores.get_store(session, id_or_name)
        intake_key = stores.rotate_intake_key(store)
    print_store(store, as_json=as_json, intake_key=intake_key)


@app.command("rotate-webhook-secret")
@run_in_event_loop
async def rotate_webhook_secret(id_or_name: StoreArgument, as_json: JsonOption = False) -> None:
    """Replace the secret that signs webhooks."""
    async with begin_transaction() as session:
        store = await stores.get_store(session, id_or_name)
        stores.rotate_webhook_secret(store)
    print_store(store, as_json=as_json, show_webhook_secret=True)


@app.command("deactivate")
@run_in_event_loop
async def deactivate_store(id_or_name: StoreArgument, as_json: JsonOption = False) -> None:
    """Refuse the store's intake. Its tickets stay readable."""
    async with begin_transaction() as session:
        store = await stores.get_store(session, id_or_name)
        stores.deactivate_store(store)
    print_store(store, as_json=as_json)
