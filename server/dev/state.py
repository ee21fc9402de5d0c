from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from dev.captures import Captures
from dev.fakes.ai_provider import FakeAiProvider
from dev.fakes.push_devices import FakePushDevices


@dataclass(frozen=True)
class DevState:
    """The fakes that the dev routes read and control."""

    captures: Captures = field(default_factory=Captures)
    ai_provider: FakeAiProvider = field(default_factory=FakeAiProvider)
    push_devices: FakePushDevices = field(default_factory=FakePushDevices)


async def get_dev_state(connection: HTTPConnection) -> DevState:
    dev_state: DevState = connection.app.state.dev
    return dev_state


Dev = Annotated[DevState, Depends(get_dev_state)]
