from typing import Literal

from fastapi import APIRouter
from pydantic import Field
from redis import RedisError
from sqlalchemy import select

from ginnel.core.dependencies import ReadSessionDep, RedisDep
from ginnel.core.schemas import ApiModel


class HealthResponse(ApiModel):
    status: Literal["ok", "degraded"] = Field(description="degraded means that Redis is down")


router = APIRouter(tags=["health"])


@router.get("/health/live")
async def check_liveness() -> HealthResponse:
    """Answer as long as the worker's event loop runs."""
    return HealthResponse(status="ok")


@router.get("/health/ready")
async def check_readiness(session: ReadSessionDep, redis: RedisDep) -> HealthResponse:
    """Answer 503 without PostgreSQL.

    Without Redis the answer stays 200, because browsing still works and a load balancer
    would otherwise remove every worker.
    """
    await session.execute(select(1))
    try:
        await redis.ping()
    except RedisError:
        return HealthResponse(status="degraded")
    return HealthResponse(status="ok")
