"""Server processes that a test starts, interrupts and restarts."""

import os
import signal
import subprocess
import time

START_TIMEOUT_SECONDS = 120


class ManagedProcess:
    """A process in a group of its own, which counts as started once it logs ready_text."""

    def __init__(self, command, *, log_path, ready_text, stop_signal=signal.SIGKILL, **options):
        self._command = [str(argument) for argument in command]
        self._log_path = log_path
        self._ready_text = ready_text
        self._stop_signal = stop_signal
        self._options = options
        self._process = None

    def start(self):
        with self._log_path.open("ab") as log_file:
            log_offset = log_file.tell()
            self._process = subprocess.Popen(
                self._command,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                **self._options,
            )
        deadline = time.monotonic() + START_TIMEOUT_SECONDS
        while self._ready_text.encode() not in (log := self._log_path.read_bytes()[log_offset:]):
            if self._process.poll() is not None or time.monotonic() > deadline:
                raise RuntimeError(f"{self._command} did not start:\n{log.decode()}")
            time.sleep(0.1)

    def stop(self):
        if self._process is not None and self._process.poll() is None:
            os.killpg(self._process.pid, self._stop_signal)
            self._process.wait()

    def suspend(self):
        self._process.send_signal(signal.SIGSTOP)

    def resume(self):
        self._process.send_signal(signal.SIGCONT)
