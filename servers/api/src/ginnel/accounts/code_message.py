from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from typing import NamedTuple

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from ginnel.accounts.models import CodePurpose

CODE_LIFETIME = timedelta(minutes=10)


class _Wording(NamedTuple):
    subject: str
    instruction: str


_WORDING_BY_PURPOSE = {
    CodePurpose.SIGN_IN: _Wording(
        subject="Your Ginnel sign-in code",
        instruction="Enter this code in Ginnel to sign in.",
    ),
    CodePurpose.DELETE_ACCOUNT: _Wording(
        subject="Your code to delete your Ginnel account",
        instruction="Enter this code to delete your account and its data. This can't be undone.",
    ),
}

_templates = Environment(
    loader=PackageLoader("ginnel.accounts"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def build_code_message(
    *, sender: str, recipient: str, code: str, purpose: CodePurpose, now: datetime
) -> EmailMessage:
    wording = _WORDING_BY_PURPOSE[purpose]
    context = {
        "wording": wording,
        "code": code,
        "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1),
    }
    _, sender_address = parseaddr(sender)

    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = wording.subject
    message["Date"] = format_datetime(now)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(_templates.get_template("code.txt").render(context))
    message.add_alternative(_templates.get_template("code.html").render(context), subtype="html")
    return message
