"""The routes and middleware, without the resources that they use."""

from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import Lifespan

from tallyjar import health
from tallyjar.auth.router import router as auth_router
from tallyjar.billing.router import router as billing_router
from tallyjar.error_handlers import PayloadTooLargeMiddleware, add_exception_handlers
from tallyjar.logs import RequestLogMiddleware
from tallyjar.sync.live import router as live_router
from tallyjar.sync.router import router as sync_router

DEFAULT_MAX_BODY_BYTES = 32 * 1024


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Tallyjar API",
        version=version("tallyjar"),
        lifespan=lifespan,
        openapi_url=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        middleware=[
            Middleware(RequestLogMiddleware),
            Middleware(PayloadTooLargeMiddleware),
            Middleware(RequestBodyLimitMiddleware, max_body_size=DEFAULT_MAX_BODY_BYTES),
        ],
    )
    add_exception_handlers(app)
    for router in (health.router, auth_router, sync_router, live_router, billing_router):
        app.include_router(router)
    return app
