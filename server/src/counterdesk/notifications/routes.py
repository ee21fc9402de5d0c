from http import HTTPStatus

from fastapi import APIRouter

from counterdesk.auth.current_user import CurrentUser
from counterdesk.auth.detached_user import DetachedUser
from counterdesk.core.dependencies import Context, DatabaseSession
from counterdesk.notifications.alert_check import check_alert_delivery
from counterdesk.notifications.devices import save_device
from counterdesk.notifications.prefs import load_prefs, save_prefs
from counterdesk.notifications.schemas import (
    AlertResultResponse,
    DeviceRegistration,
    NotificationPrefsResponse,
    NotificationPrefsUpdate,
)

router = APIRouter(prefix="/me", tags=["notifications"])


@router.get("/notification-prefs")
async def get_notification_prefs(
    session: DatabaseSession, user: CurrentUser
) -> NotificationPrefsResponse:
    return NotificationPrefsResponse.model_validate(await load_prefs(session, user.id))


@router.put("/notification-prefs")
async def update_notification_prefs(
    session: DatabaseSession, user: CurrentUser, update: NotificationPrefsUpdate
) -> NotificationPrefsResponse:
    return NotificationPrefsResponse.model_validate(await save_prefs(session, user.id, update))


@router.put("/device", status_code=HTTPStatus.NO_CONTENT)
async def register_device(
    session: DatabaseSession, user: CurrentUser, registration: DeviceRegistration
) -> None:
    await save_device(session, user, registration)


@router.post("/test-alert")
async def send_test_alert(context: Context, user: DetachedUser) -> AlertResultResponse:
    return await check_alert_delivery(context, user)
