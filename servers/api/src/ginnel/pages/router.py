from email.utils import parseaddr

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles

from ginnel.core.dependencies import SessionDep, SettingsDep
from ginnel.core.geo import Coordinate
from ginnel.crawls.dependencies import PresenterDep, ShareCodeLookupDep
from ginnel.pages import deletion_router
from ginnel.pages.itinerary import calculate_arrival_times, calculate_legs
from ginnel.pages.rendering import PageRoute, render_page
from ginnel.pages.route_drawing import draw_route
from ginnel.routing.dependencies import RoutingServiceDep

static_files = StaticFiles(packages=[("ginnel.pages", "static")])

router = APIRouter(route_class=PageRoute, include_in_schema=False)
router.include_router(deletion_router.router)


@router.get("/join/{code}")
async def show_join_page(
    code: str,
    lookup: ShareCodeLookupDep,
    presenter: PresenterDep,
    routing_service: RoutingServiceDep,
    session: SessionDep,
    settings: SettingsDep,
) -> HTMLResponse:
    crawl = await presenter.build_preview(await lookup.get_crawl(code))
    # Routing takes a connection of its own; holding two at once could exhaust the pool.
    await session.commit()

    waypoints = [Coordinate(stop.pub.lat, stop.pub.lon) for stop in crawl.stops]
    legs = await calculate_legs(routing_service, waypoints)
    arrival_times = (
        calculate_arrival_times(crawl.date, crawl.start_time, crawl.minutes_per_stop, legs)
        if crawl.start_time
        else None
    )
    return render_page(
        "join.html",
        {
            "crawl": crawl,
            "legs": legs,
            "arrival_times": arrival_times,
            "drawing": draw_route(waypoints, legs),
            "public_url": settings.public_url,
        },
    )


@router.get("/privacy")
async def show_privacy_page(settings: SettingsDep) -> HTMLResponse:
    _, contact_email = parseaddr(settings.mail_from)
    return render_page("privacy.html", {"contact_email": contact_email})
