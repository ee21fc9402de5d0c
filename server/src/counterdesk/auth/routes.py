from fastapi import APIRouter

from counterdesk.auth import invite_routes, login_routes, token_routes

router = APIRouter(prefix="/auth", tags=["auth"])
router.include_router(login_routes.router)
router.include_router(invite_routes.router)
router.include_router(token_routes.router)
