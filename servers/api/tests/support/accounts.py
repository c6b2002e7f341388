from fastapi.testclient import TestClient
from httpx2 import Response

from tests.support.mailer import RecordingMailer

EMAIL = "user@example.com"

type Headers = dict[str, str]


def request_code(client: TestClient, mailer: RecordingMailer, email: str = EMAIL) -> str:
    client.post("/auth/code", json={"email": email}).raise_for_status()
    return mailer.get_latest_code()


def verify_code(client: TestClient, code: str, email: str = EMAIL) -> Response:
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client: TestClient, mailer: RecordingMailer, email: str = EMAIL) -> Headers:
    """Sign in as a new device, and return its request headers."""
    response = verify_code(client, request_code(client, mailer, email), email)
    return {"Authorization": f"Bearer {response.raise_for_status().json()['token']}"}


def get_token(headers: Headers) -> str:
    return headers["Authorization"].removeprefix("Bearer ")


def create_wrong_code(code: str) -> str:
    return "111111" if code == "000000" else "000000"
