import limits
import pytest
from fastapi.testclient import TestClient
from httpx2 import Response
from sqlalchemy.orm import Session

from tests.support.accounts import Headers
from tests.support.community import delete_and_purge_account
from tests.support.concurrency import run_concurrently
from tests.support.pubs import LEEDS_QUERY, add_pub, list_pub_ids


def cast_vote(
    client: TestClient, headers: Headers, is_present: bool, feature: str = "dogFriendly"
) -> Response:
    body = {"feature": feature, "isPresent": is_present}
    return client.put("/pubs/node/1/feature-report", json=body, headers=headers)


def get_feature(client: TestClient, feature: str = "dogFriendly") -> bool | None:
    pub = client.get("/pubs/node/1").json()
    return None if feature in pub["unknownFeatures"] else bool(pub[feature])


@pytest.mark.parametrize(
    ("osm_tag", "votes", "expected"),
    [
        (None, [True], True),
        (None, [False], False),
        (None, [True, False], None),
        (None, [True, False, True], True),
        (True, [False], None),
        (True, [False, False], False),
        (False, [True, True], True),
        (True, [True, False], True),
    ],
)
def test_the_majority_of_the_votes_and_the_tag_wins(
    client: TestClient,
    database: Session,
    users: list[Headers],
    osm_tag: bool | None,
    votes: list[bool],
    expected: bool | None,
) -> None:
    add_pub(database, dog_friendly=osm_tag)

    for user, is_present in zip(users, votes, strict=False):
        cast_vote(client, user, is_present)

    assert get_feature(client) is expected


@pytest.mark.usefixtures("default_pub")
class TestPubWithoutTags:
    def test_a_vote_replaces_the_accounts_earlier_one(
        self, client: TestClient, user: Headers
    ) -> None:
        cast_vote(client, user, True)

        cast_vote(client, user, False)

        assert get_feature(client) is False

    def test_a_vote_leaves_the_other_feature_unknown(
        self, client: TestClient, user: Headers
    ) -> None:
        cast_vote(client, user, True, "dogFriendly").raise_for_status()

        assert get_feature(client, "beerGarden") is None

    @pytest.mark.parametrize("feature", ["dogFriendly", "beerGarden"])
    def test_a_vote_feeds_the_filter(self, client: TestClient, user: Headers, feature: str) -> None:
        cast_vote(client, user, True, feature)

        response = client.get("/pubs", params={**LEEDS_QUERY, "filters": feature})

        assert list_pub_ids(response) == ["node/1"]

    def test_concurrent_duplicates_count_once(
        self, client: TestClient, users: list[Headers]
    ) -> None:
        cast_vote(client, users[0], False)

        run_concurrently(lambda: cast_vote(client, users[1], True).raise_for_status(), 6)

        assert get_feature(client) is None

    def test_deleting_an_account_removes_its_vote(
        self, client: TestClient, database: Session, user: Headers
    ) -> None:
        cast_vote(client, user, True).raise_for_status()

        delete_and_purge_account(client, database, user)

        assert get_feature(client) is None

    def test_only_dogs_and_beer_gardens_can_be_reported(
        self, client: TestClient, user: Headers
    ) -> None:
        assert cast_vote(client, user, True, "food").status_code == 422

    def test_a_vote_is_accepted_without_redis(
        self, client_without_redis: TestClient, user: Headers
    ) -> None:
        assert cast_vote(client_without_redis, user, True).status_code == 200

    def test_a_flood_gets_429_with_retry_after(
        self, client: TestClient, user: Headers, monkeypatch: pytest.MonkeyPatch
    ) -> None:
        monkeypatch.setattr("ginnel.pubs.reports.router.REPORT_LIMIT", limits.parse("1/hour"))
        cast_vote(client, user, True)

        response = cast_vote(client, user, True)

        assert response.status_code == 429
        assert 3000 < int(response.headers["Retry-After"]) <= 3600
