import asyncio
import json
import socket
import threading
import time
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import uvicorn

from tallyjar.database import create_database_engine

WAIT_TIMEOUT_SECONDS = 20


def wait_until(condition):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, "The condition did not become true"
        time.sleep(0.01)


def run_job(database_url, job, *arguments, worker_count=1):
    """Runs a scheduled job as `worker_count` workers would, all at once."""

    async def run_workers():
        engine = create_database_engine(database_url, pool_size=4)
        await asyncio.gather(*(job(engine, *arguments) for _ in range(worker_count)))
        await engine.dispose()

    asyncio.run(run_workers())


@contextmanager
def serve_app(app):
    """Serves `app` from a thread, and yields its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, timeout_keep_alive=300))
        thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
        thread.start()
        wait_until(lambda: server.started)
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            thread.join()


class StubHttpServer(ThreadingHTTPServer):
    """Answers from `responses`: path -> (status, JSON value), or a function of the request body."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StubRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = {}
        self.authorization_by_path = {}
        threading.Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def stop(self):
        self.shutdown()
        self.server_close()


class StubRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        request_body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.authorization_by_path[self.path] = self.headers["Authorization"]
        response = self.server.responses.get(self.path, (404, {}))
        status, content = response(request_body) if callable(response) else response
        self.send_response(status)
        self.send_header("Content-Type", "application/json")
        self.end_headers()
        self.wfile.write(content if isinstance(content, bytes) else json.dumps(content).encode())

    def do_POST(self):
        self.do_GET()
