from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from counterdesk.auth.current_user import CurrentUser, Principal
from counterdesk.core.dependencies import DatabaseSession
from counterdesk.core.schemas import ItemList
from counterdesk.models.saved_reply import SavedReply
from counterdesk.saved_replies.schemas import SavedReplyInput, SavedReplyResponse
from counterdesk.saved_replies.service import (
    can_edit_scope,
    load_replies,
    lock_editable_reply,
    store_reply,
)

router = APIRouter(prefix="/saved-replies", tags=["saved-replies"])

ReplyId = Annotated[UUID, Path(alias="replyId")]


def build_response(user: Principal, reply: SavedReply) -> SavedReplyResponse:
    return SavedReplyResponse(
        id=reply.id,
        title=reply.title,
        body=reply.body,
        scope=reply.scope,
        can_edit=can_edit_scope(user, reply.scope),
    )


@router.get("")
async def list_saved_replies(
    session: DatabaseSession, user: CurrentUser
) -> ItemList[SavedReplyResponse]:
    replies = await load_replies(session, user)
    return ItemList(items=[build_response(user, reply) for reply in replies])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_saved_reply(
    session: DatabaseSession, user: CurrentUser, request: SavedReplyInput
) -> SavedReplyResponse:
    reply = SavedReply()
    await store_reply(session, user, reply, request)
    return build_response(user, reply)


@router.put("/{replyId}")
async def update_saved_reply(
    session: DatabaseSession, user: CurrentUser, reply_id: ReplyId, request: SavedReplyInput
) -> SavedReplyResponse:
    reply = await lock_editable_reply(session, user, reply_id)
    await store_reply(session, user, reply, request)
    return build_response(user, reply)


@router.delete("/{replyId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_saved_reply(
    session: DatabaseSession, user: CurrentUser, reply_id: ReplyId
) -> None:
    await session.delete(await lock_editable_reply(session, user, reply_id))
