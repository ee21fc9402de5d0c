"""The current user, for a route that waits on an upload or a service and holds no connection."""

from typing import Annotated

from fastapi import Depends

from counterdesk.auth.current_user import Principal, bearer_scheme, get_current_user
from counterdesk.core.dependencies import Context


async def get_detached_user(
    context: Context, token: Annotated[str, Depends(bearer_scheme)]
) -> Principal:
    async with context.begin_transaction() as session:
        return await get_current_user(context, session, token)


DetachedUser = Annotated[Principal, Depends(get_detached_user)]
