import asyncio
import os
import signal
import subprocess
from collections.abc import Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path


@dataclass
class ChildProcess:
    """A restartable program in its own process group. Its output is appended to `log_path`."""

    command: Sequence[str]
    working_directory: Path
    log_path: Path
    environment: Mapping[str, str] | None = None
    user: str | None = None
    stop_signal: signal.Signals = signal.SIGKILL
    _process: asyncio.subprocess.Process | None = field(default=None, init=False)

    async def start(self) -> None:
        await self._spawn()

    async def run_to_completion(self) -> None:
        exit_code = await (await self._spawn()).wait()
        self._process = None
        if exit_code != 0:
            raise subprocess.CalledProcessError(exit_code, self.command)

    async def stop(self) -> None:
        if self._process is None:
            return
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, self.stop_signal)
        await self._process.wait()
        self._process = None

    async def _spawn(self) -> asyncio.subprocess.Process:
        with self.log_path.open("ab") as log_file:
            self._process = await asyncio.create_subprocess_exec(
                *self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )
        return self._process
