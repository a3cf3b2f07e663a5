"""Starts server processes on loopback, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 90


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process_id: int


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def start_server_process(
    python_arguments: Sequence[str], environment: Mapping[str, str], working_directory: Path
) -> Iterator[ServerProcess]:
    port = find_free_port()
    command = [sys.executable, *python_arguments, "--port", str(port)]
    with subprocess.Popen(
        command, cwd=working_directory, env={**os.environ, **environment}, stdout=subprocess.DEVNULL
    ) as process:
        try:
            deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
            while not is_listening(port):
                if process.poll() is not None or time.monotonic() > deadline:
                    raise RuntimeError(f"{command} did not start listening")
                time.sleep(0.05)
            yield ServerProcess(f"http://127.0.0.1:{port}", process.pid)
        finally:
            process.terminate()


def start_dev_server(
    database_url: str, worker_count: int = 1
) -> AbstractContextManager[ServerProcess]:
    arguments = ["-m", "dev", "--workers", str(worker_count)]
    return start_server_process(arguments, {"DATABASE_URL": database_url}, SERVER_DIRECTORY)
