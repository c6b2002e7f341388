from collections.abc import Collection
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.pubs import service as pubs_service
from ginnel.pubs.schemas import PubResponse


async def get_referenced_pubs(
    session: AsyncSession, pub_ids: Collection[str], now: datetime
) -> dict[str, PubResponse]:
    """Return the pubs that a device must store before the records that hold `pub_ids`.

    A pub that an import has merged into another keeps the id by which the record refers to it.
    """
    pubs_by_id = await pubs_service.get_pubs_by_id(session, pub_ids, now)
    return {pub_id: pub.model_copy(update={"id": pub_id}) for pub_id, pub in pubs_by_id.items()}
