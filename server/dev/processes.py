"""Starts real server processes for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import TypeVar

Result = TypeVar("Result")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def wait_until(get_result: Callable[[], Result], *, timeout_seconds: float = 30) -> Result:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} seconds")
        time.sleep(0.05)
    return result


@contextmanager
def run_module(command: str, environment: dict[str, str]) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m <command>` until the block ends."""
    arguments = [sys.executable, "-m", *command.split()]
    with subprocess.Popen(
        arguments, env=os.environ | environment, stdout=subprocess.DEVNULL
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_api(
    environment: dict[str, str], *, port: int, worker_count: int = 1
) -> Iterator[subprocess.Popen[bytes]]:
    command = f"uvicorn --factory leavebook.main:create_app --port {port} --workers {worker_count}"
    with run_module(f"{command} --log-level warning", environment) as process:
        wait_until(lambda: is_listening(port), timeout_seconds=60)
        yield process
