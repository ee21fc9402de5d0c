"""Readable logs for a terminal, with exception messages, which the release leaves out."""

import logging
from http import HTTPStatus

import structlog
from structlog.typing import EventDict, WrappedLogger


def drop_successful_requests(_: WrappedLogger, __: str, event: EventDict) -> EventDict:
    if event["event"] == "request" and event["status"] < HTTPStatus.BAD_REQUEST:
        raise structlog.DropEvent
    return event


def configure_dev_logging() -> None:
    logging.basicConfig(level=logging.WARNING)
    renderer = structlog.dev.ConsoleRenderer(
        colors=False, exception_formatter=structlog.dev.plain_traceback
    )
    structlog.configure(
        processors=[drop_successful_requests, structlog.processors.add_log_level, renderer]
    )
