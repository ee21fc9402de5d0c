"""The sockets that this process holds, and which of them may be sent what."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from counterdesk.auth.current_user import Principal
from counterdesk.realtime.schemas import CloseCode

MAX_PENDING_FRAME_COUNT = 1_000


class Subscriber:
    """One socket's user and the frames that wait to be written to it."""

    def __init__(self, user: Principal) -> None:
        self.user = user
        self.store_ids = frozenset(user.store_ids)
        self.pending_frames: asyncio.Queue[str] = asyncio.Queue(MAX_PENDING_FRAME_COUNT)
        self.close_code: asyncio.Future[CloseCode] = asyncio.get_running_loop().create_future()

    def enqueue_frame(self, frame: str) -> None:
        if self.close_code.done():
            return
        try:
            self.pending_frames.put_nowait(frame)
        except asyncio.QueueFull:
            self.request_close(CloseCode.RESYNC_REQUIRED)

    def request_close(self, close_code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(close_code)


class SubscriberRegistry:
    def __init__(self) -> None:
        self._subscribers: set[Subscriber] = set()

    def __iter__(self) -> Iterator[Subscriber]:
        return iter(self._subscribers)

    def __len__(self) -> int:
        return len(self._subscribers)

    @contextmanager
    def subscribe(self, user: Principal) -> Iterator[Subscriber]:
        subscriber = Subscriber(user)
        self._subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)

    def find_by_store(self, store_id: UUID) -> list[Subscriber]:
        return [subscriber for subscriber in self if store_id in subscriber.store_ids]

    def close_all(self) -> None:
        for subscriber in self:
            subscriber.request_close(CloseCode.RESYNC_REQUIRED)

    def close_by_user(self, user_id: UUID) -> None:
        for subscriber in self:
            if subscriber.user.id == user_id:
                subscriber.request_close(CloseCode.RESYNC_REQUIRED)

    def close_by_auth_session(self, auth_session_id: UUID) -> None:
        for subscriber in self:
            if subscriber.user.claims.auth_session_id == auth_session_id:
                subscriber.request_close(CloseCode.UNAUTHORIZED)
