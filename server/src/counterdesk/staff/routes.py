from fastapi import APIRouter
from sqlalchemy import func, select

from counterdesk.auth.current_user import CurrentUser
from counterdesk.core.dependencies import Context, DatabaseSession
from counterdesk.core.schemas import ItemList
from counterdesk.core.text import get_natural_sort_key
from counterdesk.models.account import Account
from counterdesk.models.staff import StaffUser, StoreAccess
from counterdesk.models.store import Store
from counterdesk.staff.schemas import Features, Me, StaffMember, StoreSummary

router = APIRouter(tags=["staff"])


@router.get("/me")
async def get_me(context: Context, session: DatabaseSession, user: CurrentUser) -> Me:
    account = await session.get_one(Account, user.claims.account_id)
    stores = await session.execute(
        select(Store.id, Store.name, Store.active)
        .join(StoreAccess)
        .where(StoreAccess.user_id == user.id)
    )
    return Me(
        id=user.id,
        name=user.name,
        role=user.role,
        email=account.email,
        stores=[
            StoreSummary.model_validate(store)
            for store in sorted(stores, key=lambda store: get_natural_sort_key(store.name))
        ],
        features=Features(
            push=context.adapters.push_gateway is not None,
            ai=context.adapters.ai_provider is not None,
        ),
    )


@router.get("/staff")
async def list_staff(session: DatabaseSession, user: CurrentUser) -> ItemList[StaffMember]:
    """The active staff who share a store with the caller, the caller included."""
    own_store_ids = select(StoreAccess.store_id).where(StoreAccess.user_id == user.id)
    colleague_ids = select(StoreAccess.user_id).where(StoreAccess.store_id.in_(own_store_ids))
    staff = await session.scalars(
        select(StaffUser)
        .where(StaffUser.active, StaffUser.id.in_(colleague_ids))
        .order_by(func.lower(StaffUser.name))
    )
    return ItemList(items=[StaffMember.model_validate(member) for member in staff])
