import uvicorn

# The only client message is `AuthenticateMessage`.
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


def run_server(app_factory: str, host: str, port: int, worker_count: int) -> None:
    """Serves the app that `app_factory` (`module:function`) creates in each worker process."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        log_config=None,
        access_log=False,
        server_header=False,
        # Above the 60 seconds for which common load balancers reuse an idle connection.
        timeout_keep_alive=75,
        timeout_graceful_shutdown=10,
        # A worker on a busy host can need longer than the default 5 seconds to import the app.
        timeout_worker_healthcheck=30,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        # A compression context costs more memory per connection than the messages are long.
        ws_per_message_deflate=False,
    )
