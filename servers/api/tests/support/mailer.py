import re
from email.message import EmailMessage

from ginnel.accounts.mailer import MailDeliveryError


class RecordingMailer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.is_available = True

    async def send_message(self, message: EmailMessage) -> None:
        if not self.is_available:
            raise MailDeliveryError("is_available is False")
        self.messages.append(message)

    def get_latest_code(self) -> str:
        [code] = re.findall(r"\d{6}", get_body_text(self.messages[-1], "plain"))
        return str(code)


def get_body_text(message: EmailMessage, subtype: str) -> str:
    body = message.get_body([subtype])
    assert body is not None
    return str(body.get_content())
