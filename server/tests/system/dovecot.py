"""An unprivileged Dovecot 2.3 on loopback, which accepts any user name."""

import grp
import os
import pwd
import shutil
import signal
import tempfile
from contextlib import contextmanager
from pathlib import Path

from tests.support.receivers import find_free_port
from tests.system.faults.processes import ManagedProcess

PASSWORD = "p@ss/word"
CONFIGURATION = """\
base_dir = {directory}/run
state_dir = {directory}/state
log_path = /dev/stderr
listen = 127.0.0.1
protocols = imap
ssl = no
default_login_user = {user}
default_internal_user = {user}
default_internal_group = {group}
first_valid_uid = 1
mail_location = maildir:{directory}/mail/%u
passdb {{
  driver = static
  args = password={password}
}}
userdb {{
  driver = static
  args = uid={user} gid={group} home={directory}/mail/%u
}}
service anvil {{
  chroot =
}}
service imap-login {{
  chroot =
  inet_listener imap {{
    port = {port}
  }}
}}
"""


@contextmanager
def run_dovecot():
    """Yield the server's port."""
    # Dovecot refuses to open mail as root.
    account = pwd.getpwnam("nobody") if os.geteuid() == 0 else pwd.getpwuid(os.geteuid())
    port = find_free_port()
    # Not under pytest's temporary directory, which only the current user can enter.
    with tempfile.TemporaryDirectory() as directory:
        configuration_path = Path(directory, "dovecot.conf")
        configuration_path.write_text(
            CONFIGURATION.format(
                directory=directory,
                user=account.pw_name,
                group=grp.getgrgid(account.pw_gid).gr_name,
                password=PASSWORD,
                port=port,
            )
        )
        log_path = Path(directory, "dovecot.log")
        log_path.touch()
        for path in (directory, log_path):
            shutil.chown(path, account.pw_uid)
        process = ManagedProcess(
            [shutil.which("dovecot") or "/usr/sbin/dovecot", "-F", "-c", configuration_path],
            log_path=log_path,
            ready_text="starting up",
            stop_signal=signal.SIGTERM,
            user=account.pw_uid,
            group=account.pw_gid,
        )
        try:
            process.start()
            yield port
        finally:
            process.stop()
