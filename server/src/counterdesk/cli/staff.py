from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

import typer
from pydantic import AfterValidator, AnyHttpUrl
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from counterdesk.administration import access, staff
from counterdesk.administration.queries import StaffSummary, list_staff_summaries
from counterdesk.administration.stores import get_store
from counterdesk.auth.invites import INVITE_LIFETIME, create_invite
from counterdesk.cli.list_options import ALLOW_EXTRA_ARGUMENTS, get_option_values
from counterdesk.cli.output import JsonOption, Record, print_record, print_records
from counterdesk.cli.runtime import begin_transaction, create_command_app, run_in_event_loop
from counterdesk.core.settings import DatabaseSettings, ReleaseSettings
from counterdesk.models.staff import StaffRole, StaffUser
from counterdesk.models.store import Store

INVITE_HINT = (
    f"Send inviteUrl to this person alone. It works once, for {INVITE_LIFETIME.days} days."
)

StoresOption = Annotated[
    list[str] | None, typer.Option("--store", metavar="STORE...", help="Ids or names.")
]
AllStoresOption = Annotated[
    bool, typer.Option("--all-stores", help="Each store that exists now, but no later one.")
]

app = create_command_app("Invite staff and control their access.")


class InviteSettings(DatabaseSettings):
    public_url: Annotated[AnyHttpUrl, AfterValidator(ReleaseSettings.require_https)]


async def resolve_store_ids(
    session: AsyncSession, references: list[str], all_stores: bool
) -> list[UUID]:
    if all_stores:
        return list(await session.scalars(select(Store.id)))
    return [(await get_store(session, reference)).id for reference in references]


def require_store_option(references: list[str] | None, all_stores: bool) -> None:
    if not references and not all_stores:
        raise typer.BadParameter("pass --store or --all-stores")


def build_staff_record(summary: StaffSummary) -> Record:
    return {
        "id": summary.user.id,
        "email": summary.email,
        "name": summary.user.name,
        "role": summary.user.role,
        "active": summary.user.active,
        "login": summary.login_state,
        "stores": summary.store_names,
    }


async def load_staff_record(session: AsyncSession, user: StaffUser) -> Record:
    [summary] = await list_staff_summaries(session, user_id=user.id)
    return build_staff_record(summary)


@app.command("invite", context_settings=ALLOW_EXTRA_ARGUMENTS)
@run_in_event_loop
async def invite_staff_user(
    ctx: typer.Context,
    email: str,
    name: Annotated[str, typer.Option(help="The name that colleagues and requesters see.")],
    role: StaffRole = StaffRole.AGENT,
    stores: StoresOption = None,
    all_stores: AllStoresOption = False,
    as_json: JsonOption = False,
) -> None:
    """Create a staff user, and print the link that sets up their login."""
    public_url = str(InviteSettings().public_url)
    async with begin_transaction() as session:
        store_ids = await resolve_store_ids(session, get_option_values(ctx, stores), all_stores)
        user = await staff.create_staff_user(
            session, email=email, name=name, role=role, store_ids=store_ids
        )
        url = await create_invite(session, account_id=user.auth_subject, public_url=public_url)
        record = await load_staff_record(session, user)
    print_record({**record, "inviteUrl": url}, as_json=as_json, hint=INVITE_HINT)


@app.command("list")
@run_in_event_loop
async def list_staff(as_json: JsonOption = False) -> None:
    """List the staff, with their stores."""
    async with begin_transaction() as session:
        summaries = await list_staff_summaries(session)
    print_records(
        [build_staff_record(summary) for summary in summaries],
        as_json=as_json,
        empty_hint="No staff yet. Run `counterdesk staff invite EMAIL --name NAME --store STORE`.",
    )


@app.command("update")
@run_in_event_loop
async def update_staff_user(
    email: str,
    name: Annotated[str | None, typer.Option(help="A new name.")] = None,
    role: StaffRole | None = None,
    new_email: Annotated[str | None, typer.Option(help="A new address to sign in with.")] = None,
    activate: Annotated[bool, typer.Option("--activate", help="Undo a deactivation.")] = False,
    as_json: JsonOption = False,
) -> None:
    """Change a staff user."""
    async with begin_transaction() as session:
        user = await staff.get_staff_user(session, email)
        await staff.update_staff_user(
            session, user, name=name, role=role, email=new_email, activate=activate
        )
        record = await load_staff_record(session, user)
    print_record(record, as_json=as_json)


async def change_store_access(
    apply_change: Callable[[AsyncSession, StaffUser, list[UUID]], Awaitable[None]],
    ctx: typer.Context,
    email: str,
    stores: list[str] | None,
    all_stores: bool,
) -> Record:
    require_store_option(stores, all_stores)
    async with begin_transaction() as session:
        user = await staff.get_staff_user(session, email)
        store_ids = await resolve_store_ids(session, get_option_values(ctx, stores), all_stores)
        await apply_change(session, user, store_ids)
        return await load_staff_record(session, user)


@app.command("grant", context_settings=ALLOW_EXTRA_ARGUMENTS)
@run_in_event_loop
async def grant_store_access(
    ctx: typer.Context,
    email: str,
    stores: StoresOption = None,
    all_stores: AllStoresOption = False,
    as_json: JsonOption = False,
) -> None:
    """Give access to stores."""
    record = await change_store_access(access.grant_store_access, ctx, email, stores, all_stores)
    print_record(record, as_json=as_json)


@app.command("revoke", context_settings=ALLOW_EXTRA_ARGUMENTS)
@run_in_event_loop
async def revoke_store_access(
    ctx: typer.Context,
    email: str,
    stores: StoresOption = None,
    all_stores: AllStoresOption = False,
    as_json: JsonOption = False,
) -> None:
    """End access to stores, and unassign the user's unresolved tickets there."""
    record = await change_store_access(access.revoke_store_access, ctx, email, stores, all_stores)
    print_record(record, as_json=as_json)


@app.command("deactivate")
@run_in_event_loop
async def deactivate_staff_user(email: str, as_json: JsonOption = False) -> None:
    """Sign a user out everywhere, refuse their sign-in, and unassign their unresolved tickets."""
    async with begin_transaction() as session:
        user = await staff.get_staff_user(session, email)
        await access.deactivate_staff_user(session, user)
        record = await load_staff_record(session, user)
    print_record(record, as_json=as_json)


@app.command("reset-login")
@run_in_event_loop
async def reset_login(email: str, as_json: JsonOption = False) -> None:
    """Delete a user's password, authenticator and sessions, and print a new setup link."""
    public_url = str(InviteSettings().public_url)
    async with begin_transaction() as session:
        user = await staff.get_staff_user(session, email)
        url = await staff.reset_login(session, user, public_url=public_url)
        record = await load_staff_record(session, user)
    print_record({**record, "inviteUrl": url}, as_json=as_json, hint=INVITE_HINT)
