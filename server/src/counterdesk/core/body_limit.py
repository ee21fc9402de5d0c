"""A problem body for Starlette's 413, which is plain text and bypasses exception handlers."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from counterdesk.core.errors import BodyTooLargeError
from counterdesk.core.problems import PROBLEM_MEDIA_TYPE, build_body_too_large_response

MAX_JSON_BODY_BYTES = 1024 * 1024


def is_plain_refusal(message: Message) -> bool:
    return (
        message.get("status") == BodyTooLargeError.status
        and Headers(raw=message["headers"]).get("content-type") != PROBLEM_MEDIA_TYPE
    )


class BodyLimitProblemMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_refusal(message):
                is_replaced = True
                await build_body_too_large_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
