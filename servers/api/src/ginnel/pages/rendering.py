from collections.abc import Callable, Coroutine, Mapping
from http import HTTPStatus

from fastapi import Request, Response
from fastapi.responses import HTMLResponse
from fastapi.routing import APIRoute
from jinja2 import Environment, PackageLoader, StrictUndefined

from ginnel.core.error_handlers import OUTAGE_ERRORS, handle_error
from ginnel.core.errors import DomainError
from ginnel.pages.formatting import format_date, format_distance, format_duration

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    # A page's URL can hold a share code, which a directions link must not pass on.
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}

_templates = Environment(
    loader=PackageLoader("ginnel.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
_templates.filters.update(
    format_date=format_date, format_distance=format_distance, format_duration=format_duration
)


def render_page(
    template_name: str,
    context: Mapping[str, object],
    status_code: int = HTTPStatus.OK,
) -> HTMLResponse:
    html = _templates.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


class PageRoute(APIRoute):
    """Answers expected errors with a page, under the status that the API would use."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[None, None, Response]]:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            try:
                return await handle_request(request)
            except (DomainError, *OUTAGE_ERRORS) as error:
                api_response = await handle_error(request, error)
                status_code = api_response.status_code
                page = render_page("error.html", {"status_code": status_code}, status_code)
                if retry_after := api_response.headers.get("Retry-After"):
                    page.headers["Retry-After"] = retry_after
                return page

        return handle_page_request
