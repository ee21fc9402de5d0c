"""The test alert, with which staff learn whether their phone will ring before an outage does."""

import structlog

from counterdesk.auth.current_user import Principal
from counterdesk.core.context import AppContext
from counterdesk.core.push_gateway import Push, PushRelayError
from counterdesk.models.base import get_current_time
from counterdesk.models.notification import DeviceToken
from counterdesk.notifications.devices import delete_unregistered_devices, load_signed_in_devices
from counterdesk.notifications.prefs import load_prefs
from counterdesk.notifications.rules import is_in_quiet_hours
from counterdesk.notifications.schemas import AlertOutcome, AlertResultResponse

OUTCOME_DETAILS = {
    AlertOutcome.SENT: "Test alert sent. It should arrive in a few seconds.",
    AlertOutcome.NO_DEVICE: (
        "This phone isn't registered for alerts. Allow notifications, then reopen the app."
    ),
    AlertOutcome.NOT_CONFIGURED: "Alerts aren't set up on this server. Tell your administrator.",
    AlertOutcome.RELAY_UNREACHABLE: (
        "The alert service isn't answering. Try again, and tell your administrator if it persists."
    ),
    AlertOutcome.REJECTED: "The alert was refused. Give your administrator this reason:",
}
QUIET_HOURS_REMINDER = "Your quiet hours are on, so only urgent tickets will alert you for now."

logger = structlog.get_logger()


async def check_alert_delivery(context: AppContext, user: Principal) -> AlertResultResponse:
    """Push to the calling phone alone, whatever the preferences and quiet hours."""
    gateway = context.adapters.push_gateway
    if gateway is None:
        return build_result(AlertOutcome.NOT_CONFIGURED)
    async with context.begin_transaction() as session:
        prefs = await load_prefs(session, user.id)
        devices = await load_signed_in_devices(
            session, DeviceToken.auth_session_id == user.claims.auth_session_id
        )
    if not devices:
        return build_result(AlertOutcome.NO_DEVICE)

    push = Push(
        user_id=user.id, title="Test alert", body="Alerts reach this phone.", ticket_id=None
    )
    try:
        rejections = await gateway.send(push, devices)
    except PushRelayError as error:
        logger.warning("push_relay_failed", reason=str(error))
        return build_result(AlertOutcome.RELAY_UNREACHABLE)

    if rejections:
        async with context.begin_transaction() as session:
            await delete_unregistered_devices(session, rejections)
        return build_result(AlertOutcome.REJECTED, rejections[0].reason)
    if is_in_quiet_hours(prefs, get_current_time()):
        return build_result(AlertOutcome.SENT, QUIET_HOURS_REMINDER)
    return build_result(AlertOutcome.SENT)


def build_result(outcome: AlertOutcome, *remarks: str) -> AlertResultResponse:
    return AlertResultResponse(
        outcome=outcome, detail=" ".join([OUTCOME_DETAILS[outcome], *remarks])
    )
