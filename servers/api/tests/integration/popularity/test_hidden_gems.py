import pytest
from fastapi.testclient import TestClient
from sqlalchemy.orm import Session

from tests.support.community import add_ratings_of_one_user, add_saves
from tests.support.pubs import LEEDS_QUERY, add_pub, calculate_lat_north_of_leeds, list_pub_ids


def add_saved_pubs(database: Session, save_counts: list[int]) -> None:
    """Insert `node/0`, `node/1` and so on, each 100 m further from the centre."""
    for index, save_count in enumerate(save_counts):
        lat = calculate_lat_north_of_leeds(100 * index)
        add_saves(database, add_pub(database, id=f"node/{index}", lat=lat), save_count)


def list_gem_ids(client: TestClient) -> list[str]:
    return list_pub_ids(client.get("/gems", params=LEEDS_QUERY))


@pytest.mark.parametrize(
    ("save_counts", "expected_counts"),
    [
        ([0, 0, 0, 0, 0, 1, 2, 4, 9, 20], [1, 2]),
        ([1, 1, 1, 5], []),
        ([1, 2], [1]),
        ([3], []),
        ([], []),
    ],
)
def test_gems_have_fewer_saves_than_the_median_of_saved_pubs(
    client: TestClient, database: Session, save_counts: list[int], expected_counts: list[int]
) -> None:
    add_saved_pubs(database, save_counts)

    gems = client.get("/gems", params=LEEDS_QUERY).json()["pubs"]

    assert [gem["totalSaves"] for gem in gems] == expected_counts


def test_the_median_ignores_pubs_outside_the_radius(client: TestClient, database: Session) -> None:
    add_saved_pubs(database, [1])
    add_saves(database, add_pub(database, id="way/1", lat=calculate_lat_north_of_leeds(2000)), 5)

    assert list_gem_ids(client) == []


def test_gems_are_ordered_by_rating_with_unrated_pubs_last(
    client: TestClient, database: Session
) -> None:
    add_saved_pubs(database, [1, 1, 1, 2, 2, 2])
    add_ratings_of_one_user(database, "node/1", 1)
    add_ratings_of_one_user(database, "node/2", 4)

    assert list_gem_ids(client) == ["node/2", "node/1", "node/0"]


def test_ratings_are_averaged_per_user_first(client: TestClient, database: Session) -> None:
    add_saved_pubs(database, [1, 1, 2, 2])
    add_ratings_of_one_user(database, "node/0", 5, 5, 5, 5, 5)
    add_ratings_of_one_user(database, "node/0", 1)
    add_ratings_of_one_user(database, "node/1", 4)

    assert list_gem_ids(client) == ["node/1", "node/0"]


def test_ratings_are_never_returned(client: TestClient, database: Session) -> None:
    add_saved_pubs(database, [1, 2])
    [unrated_gem] = client.get("/gems", params=LEEDS_QUERY).json()["pubs"]

    add_ratings_of_one_user(database, "node/0", 4)

    assert client.get("/gems", params=LEEDS_QUERY).json()["pubs"] == [unrated_gem]
