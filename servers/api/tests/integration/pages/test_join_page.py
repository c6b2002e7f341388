import re
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update
from sqlalchemy.orm import Session

from ginnel.core.errors import ErrorCode, ServiceUnavailableError
from ginnel.pubs.models import Pub
from ginnel.routing.service import RoutingService
from tests.support.clock import FakeClock
from tests.support.crawls import PUB_NAMES, PublishedCrawl


def fetch_page(crawl: PublishedCrawl) -> str:
    return crawl.client.get(f"/join/{crawl.code}").raise_for_status().text


def test_stops_are_listed_in_order(crawl: PublishedCrawl) -> None:
    assert tuple(re.findall("<h3>(.*)</h3>", fetch_page(crawl))) == PUB_NAMES


def test_times_add_the_stay_and_the_walk(crawl: PublishedCrawl) -> None:
    crawl.update_plan(startTime="19:30", minutesPerStop=50)

    assert re.findall("<time>(.*)</time>", fetch_page(crawl)) == ["19:30", "20:25", "21:20"]


def test_crawl_without_a_start_time_shows_no_times(crawl: PublishedCrawl) -> None:
    assert "<time>" not in fetch_page(crawl)


def test_each_pub_has_its_own_directions_link(crawl: PublishedCrawl) -> None:
    assert re.findall(r"destination=([-\d.,]+)", fetch_page(crawl)) == [
        "53.797418,-1.543794",
        "53.801015,-1.543794",
        "53.804613,-1.543794",
    ]


def test_button_opens_the_crawl_in_the_app(crawl: PublishedCrawl) -> None:
    assert f'href="ginnel://join/{crawl.code}">Open in Ginnel</a>' in fetch_page(crawl)


@pytest.mark.parametrize(
    "tag",
    [
        '<meta property="og:title" content="Birthday crawl">',
        'property="og:description" content="3 stops on Sat 16 Jan, starting at The Royal Oak."',
        '<meta name="robots" content="noindex, nofollow">',
    ],
)
def test_page_has_tags_for_link_previews_and_crawlers(crawl: PublishedCrawl, tag: str) -> None:
    assert tag in fetch_page(crawl)


def test_links_do_not_pass_the_code_on(client: TestClient, crawl: PublishedCrawl) -> None:
    assert client.get(f"/join/{crawl.code}").headers["Referrer-Policy"] == "no-referrer"


def test_markup_in_the_crawl_name_stays_text(crawl: PublishedCrawl) -> None:
    crawl.update_plan(name='"><script>')

    page = fetch_page(crawl)

    assert "<h1>&#34;&gt;&lt;script&gt;</h1>" in page
    assert "<script" not in page


def test_markup_in_pub_data_stays_text(crawl: PublishedCrawl, database: Session) -> None:
    database.execute(update(Pub).values(name='"><script>', address="<script>"))

    assert "<script" not in fetch_page(crawl)


def test_page_does_not_reveal_the_owners_progress(crawl: PublishedCrawl) -> None:
    expected_page = fetch_page(crawl)

    crawl.set_progress("node/2").raise_for_status()

    assert fetch_page(crawl) == expected_page


def test_closed_pub_is_labelled(crawl: PublishedCrawl, database: Session) -> None:
    database.execute(update(Pub).where(Pub.id == "node/2").values(is_closed=True))

    assert fetch_page(crawl).count("Closed down") == 1


def test_overloaded_routing_gives_labelled_straight_lines(
    crawl: PublishedCrawl, monkeypatch: pytest.MonkeyPatch
) -> None:
    error = ServiceUnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "routing queue is full")
    monkeypatch.setattr(RoutingService, "calculate_legs", AsyncMock(side_effect=error))

    assert fetch_page(crawl).count("straight line") == 2


def test_expired_code_shows_code_not_found(
    client: TestClient, crawl: PublishedCrawl, clock: FakeClock
) -> None:
    clock.advance(timedelta(days=8))

    response = client.get(f"/join/{crawl.code}")

    assert response.status_code == 404
    assert "<h1>Code not found</h1>" in response.text


def test_page_shares_the_apis_limit_on_failed_lookups(client: TestClient) -> None:
    for _ in range(100):
        client.get("/crawls/ZZZZZZ")

    response = client.get("/join/ZZZZZZ")

    assert (response.status_code, "Retry-After" in response.headers) == (429, True)
    assert "<h1>Too many tries</h1>" in response.text


@pytest.mark.parametrize("path", ["/join/{code}", "/join/ZZZZZZ", "/privacy", "/delete-account"])
def test_every_asset_is_served_by_the_api(
    client: TestClient, crawl: PublishedCrawl, path: str
) -> None:
    page = client.get(path.format(code=crawl.code)).text

    asset_urls = re.findall(r'<(?:link|img|script)[^>]*(?:href|src)="([^"]+)"', page)

    assert {(url.startswith("/static/"), client.get(url).status_code) for url in asset_urls} == {
        (True, 200)
    }
