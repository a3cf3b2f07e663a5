from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from tallyjar.context import Context
from tallyjar.errors import describe_errors
from tallyjar.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"]


@router.get("/health", responses=describe_errors())
async def get_health(context: Context) -> Health:
    """Succeeds if this worker reaches the database."""
    async with context.engine.connect() as connection:
        await connection.execute(select(1))
    return Health(status="ok")
