import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

import psutil

# Names the interpreter, because `poetry -C` can give the script a relative shebang.
GINNEL_COMMAND = (sys.executable, str(Path(sys.executable).with_name("ginnel")))
LOOPBACK_HOST = "127.0.0.1"
TIMEOUT_S = 180
POLL_INTERVAL_S = 0.05


def wait_until(condition: Callable[[], object], description: str) -> None:
    deadline = time.monotonic() + TIMEOUT_S
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"waited {TIMEOUT_S} s until {description}")
        time.sleep(POLL_INTERVAL_S)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        port: int = listener.getsockname()[1]
        return port


@dataclass
class ManagedProcess:
    """A command that can be stopped and started again. It leads a process group of its own."""

    command: Sequence[str | Path]
    log_file: Path
    environment: dict[str, str] | None = None
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen[bytes] = field(init=False)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception: object) -> None:
        self.stop()

    def start(self) -> None:
        with self.log_file.open("a") as log:
            self.process = subprocess.Popen(
                self.command,
                env=self.environment,
                user=self.user,
                # Every user may enter it, and it has no .env that could override the settings.
                cwd="/",
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def stop(self, stop_signal: signal.Signals | None = None) -> None:
        if self.process.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.process.pid, stop_signal or self.stop_signal)
        self.process.wait(TIMEOUT_S)

    def list_children(self, command_fragment: str) -> list[psutil.Process]:
        children = []
        for child in psutil.Process(self.process.pid).children():
            with suppress(psutil.NoSuchProcess):
                if command_fragment in " ".join(child.cmdline()):
                    children.append(child)
        return children
