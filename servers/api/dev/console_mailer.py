import re
from email.message import EmailMessage

import typer

CODE_PATTERN = re.compile(r"Your code is (\d{6})")


class ConsoleMailer:
    """Prints each emailed code instead of sending it, and remembers the latest per address."""

    def __init__(self) -> None:
        self._codes_by_address: dict[str, str] = {}

    async def send_message(self, message: EmailMessage) -> None:
        code = CODE_PATTERN.findall(message.as_string())[0]
        self._codes_by_address[message["To"]] = code
        typer.secho(f"Code for {message['To']}: {code}", bold=True)

    def find_code(self, address: str) -> str | None:
        return self._codes_by_address.get(address.strip().casefold())
