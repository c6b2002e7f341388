from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from ginnel.accounts import service as accounts_service
from ginnel.accounts.dependencies import TokenDep
from ginnel.core.dependencies import NowDep, SessionDep, SettingsDep
from ginnel.core.errors import describe_errors
from ginnel.crawls import access, socket_router
from ginnel.crawls.dependencies import CrawlServiceDep, PresenterDep, ShareCodeLookupDep
from ginnel.crawls.schemas import (
    CrawlListResponse,
    CrawlPlan,
    CrawlPreview,
    CrawlPublishRequest,
    ProgressRequest,
    SharedCrawl,
)

router = APIRouter(prefix="/crawls", tags=["crawls"], responses=describe_errors(401, 429))
router.include_router(socket_router.router)


@router.post("", responses=describe_errors(403, 404, 409))
async def publish_crawl(
    body: CrawlPublishRequest, service: CrawlServiceDep, presenter: PresenterDep
) -> SharedCrawl:
    """Issue a share code. Repeating the request keeps the code and acts as an update."""
    return await presenter.build_member_view(await service.publish_crawl(body), service.login)


@router.get("")
async def list_crawls(service: CrawlServiceDep, presenter: PresenterDep) -> CrawlListResponse:
    """List every crawl that the user owns or has joined, latest date first."""
    crawls = await service.list_crawls()
    return CrawlListResponse(crawls=await presenter.build_member_views(crawls, service.login))


# The empty security requirement declares the token optional.
@router.get("/{id}", responses=describe_errors(404), openapi_extra={"security": [{}]})
async def get_crawl(
    id_or_code: Annotated[str, Path(alias="id", description="A crawl id or a share code.")],
    token: TokenDep,
    lookup: ShareCodeLookupDep,
    presenter: PresenterDep,
    session: SessionDep,
    settings: SettingsDep,
    now: NowDep,
) -> SharedCrawl | CrawlPreview:
    """A share code gives anyone the preview. An id gives a member the full crawl."""
    crawl_id = _parse_uuid(id_or_code)
    if crawl_id is None:
        return await presenter.build_preview(await lookup.get_crawl(id_or_code))

    # Exempt from the account's rate limit, because other members' actions prompt this request.
    login = await accounts_service.authenticate_token(session, token, settings.secret_key, now)
    crawl = await access.get_joined_crawl(session, crawl_id, login.user_id)
    return await presenter.build_member_view(crawl, login)


@router.put("/{id}", responses=describe_errors(403, 404))
async def update_crawl(
    crawl_id: Annotated[UUID, Path(alias="id")],
    body: CrawlPlan,
    service: CrawlServiceDep,
    presenter: PresenterDep,
) -> SharedCrawl:
    """Replace the plan unless the stored one is as new or newer. Returns the winner."""
    crawl = await service.update_crawl(crawl_id, body)
    return await presenter.build_member_view(crawl, service.login)


@router.delete("/{id}", status_code=204, responses=describe_errors(403, 404))
async def delete_crawl(
    crawl_id: Annotated[UUID, Path(alias="id")], service: CrawlServiceDep
) -> None:
    """Delete the crawl for every member."""
    await service.delete_crawl(crawl_id)


@router.post("/{code}/join", responses=describe_errors(404))
async def join_crawl(
    code: str, service: CrawlServiceDep, lookup: ShareCodeLookupDep, presenter: PresenterDep
) -> SharedCrawl:
    """Become a member. Members keep access after the code expires."""
    crawl = await service.join_crawl(await lookup.get_crawl(code))
    return await presenter.build_member_view(crawl, service.login)


@router.delete("/{id}/membership", status_code=204, responses=describe_errors(409))
async def leave_crawl(
    crawl_id: Annotated[UUID, Path(alias="id")], service: CrawlServiceDep
) -> None:
    """Stop being a member. Succeeds also when the user is not one."""
    await service.leave_crawl(crawl_id)


@router.put("/{id}/progress", status_code=204, responses=describe_errors(403, 404))
async def set_crawl_progress(
    crawl_id: Annotated[UUID, Path(alias="id")], body: ProgressRequest, service: CrawlServiceDep
) -> None:
    """Show members, for three hours, the stop that the owner has reached."""
    await service.set_progress(crawl_id, body)


def _parse_uuid(text: str) -> UUID | None:
    try:
        return UUID(text)
    except ValueError:
        return None
