from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from ginnel.pubs.models import DataSet


async def get_tiles_directory_name(session: AsyncSession) -> str | None:
    """Return the current data set's tiles directory name, or None when it has no streets."""
    return await session.scalar(
        select(DataSet.tiles_directory_name).order_by(DataSet.id.desc()).limit(1)
    )
