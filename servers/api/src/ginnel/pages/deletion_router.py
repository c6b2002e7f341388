"""Account deletion without the app. The pages use no cookie, so they need no CSRF token."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from ginnel.accounts import service as accounts_service
from ginnel.accounts.dependencies import CodeServiceDep
from ginnel.accounts.models import CodePurpose
from ginnel.accounts.schemas import CodeRequest, VerifyRequest
from ginnel.accounts.tasks import enqueue_purge
from ginnel.core.dependencies import NowDep, SessionDep, SettingsDep
from ginnel.core.errors import BadRequestError, ErrorCode, ServiceUnavailableError
from ginnel.pages.rendering import PageRoute, render_page

# Validated in the route, so that an error appears under its field.
FormField = Annotated[str, Form()]

router = APIRouter(prefix="/delete-account", route_class=PageRoute)


@router.get("")
async def show_deletion_form() -> HTMLResponse:
    return _render_form("deletion_email.html", email="")


@router.post("")
async def send_deletion_code(code_service: CodeServiceDep, email: FormField = "") -> HTMLResponse:
    try:
        request = CodeRequest(email=email)
        await code_service.send_code(request.email, CodePurpose.DELETE_ACCOUNT)
    except ValidationError:
        return _render_form(
            "deletion_email.html", email, ErrorCode.VALIDATION_FAILED, HTTPStatus.BAD_REQUEST
        )
    except ServiceUnavailableError as error:
        return _render_form("deletion_email.html", email, error.error_code, error.status)
    return _render_form("deletion_code.html", request.email)


@router.post("/confirm")
async def confirm_deletion(
    code_service: CodeServiceDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
    background_tasks: BackgroundTasks,
    email: FormField = "",
    code: FormField = "",
) -> HTMLResponse:
    try:
        request = VerifyRequest(email=email, code=code)
        await code_service.consume_code(request.email, request.code, CodePurpose.DELETE_ACCOUNT)
    except ValidationError:
        return _render_form(
            "deletion_code.html", email, ErrorCode.VALIDATION_FAILED, HTTPStatus.BAD_REQUEST
        )
    except BadRequestError as error:
        return _render_form("deletion_code.html", email, error.error_code, error.status)

    had_account = await accounts_service.delete_account_by_email(session, request.email, now)
    if had_account:
        background_tasks.add_task(enqueue_purge, settings)
    return render_page("deletion_done.html", {"email": request.email, "had_account": had_account})


def _render_form(
    template_name: str,
    email: str,
    error_code: ErrorCode | None = None,
    status_code: int = HTTPStatus.OK,
) -> HTMLResponse:
    return render_page(template_name, {"email": email, "error_code": error_code}, status_code)
