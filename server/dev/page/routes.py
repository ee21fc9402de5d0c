"""The dev page. Its script polls the parts that change, which are rendered here too."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse
from fastapi.templating import Jinja2Templates

from dev.accounts import TEST_PASSWORD, derive_totp
from dev.demo.schemas import get_demo_intake_key, read_company
from dev.fakes.smtp_sink import REFUSED_LOCAL_PART
from dev.settings import DevSettings
from dev.state import Dev

PAGE_DIRECTORY = Path(__file__).parent

router = APIRouter(prefix="/dev")
templates = Jinja2Templates(PAGE_DIRECTORY / "templates")


@router.get("")
async def render_page(request: Request, dev: Dev) -> Response:
    context = {
        "password": TEST_PASSWORD,
        "logins": read_company().logins.values(),
        "stores": {get_demo_intake_key(key): store for key, store in read_company().stores.items()},
        "ai_mode": dev.ai_provider.settings.mode,
        "refused_local_part": REFUSED_LOCAL_PART,
        "preview_url": f"http://{request.url.hostname}:{DevSettings().rct_metro_port}",
    }
    return templates.TemplateResponse(request, "page.html", context)


@router.get("/page/codes")
async def get_current_codes() -> dict[str, str]:
    return {login.email: derive_totp(login.email).now() for login in read_company().logins.values()}


@router.get("/page/captures")
async def render_captures(request: Request, dev: Dev) -> Response:
    return templates.TemplateResponse(request, "captures.html", {"captures": dev.captures})


@router.get("/page/style.css")
async def get_stylesheet() -> Response:
    return FileResponse(PAGE_DIRECTORY / "static" / "style.css")


@router.get("/page/script.js")
async def get_script() -> Response:
    return FileResponse(PAGE_DIRECTORY / "static" / "script.js")
