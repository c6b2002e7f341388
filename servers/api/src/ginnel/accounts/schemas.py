import re
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from ginnel.core.schemas import ApiModel

CODE_LENGTH = 6


def _normalize_code(text: str) -> str:
    code = re.sub(r"[\s-]", "", text)
    if not (len(code) == CODE_LENGTH and code.isascii() and code.isdigit()):
        raise ValueError(f"code must have {CODE_LENGTH} digits")
    return code


def _normalize_email(email: str) -> str:
    # A mail header decodes an RFC 2047 encoded word, which would change the recipient.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    # Not str.casefold: it turns "ß" into "ss", which is another mailbox.
    return email.lower()


Email = Annotated[EmailStr, AfterValidator(_normalize_email)]
Code = Annotated[
    str,
    Field(max_length=32, description="Six digits. Spaces and dashes are ignored."),
    AfterValidator(_normalize_code),
]


class CodeRequest(ApiModel):
    email: Email


class VerifyRequest(ApiModel):
    email: Email
    code: Code


class SignInResponse(ApiModel):
    token: str
    user_id: UUID
