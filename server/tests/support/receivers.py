"""Real SMTP and HTTP servers on loopback that record what they receive."""

import socket
from contextlib import contextmanager
from email import message_from_bytes, policy
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


class SmtpReceiver:
    def __init__(self):
        self.port = find_free_port()
        self.envelopes = []
        self.recipient_response = "250 OK"
        self.data_response = "250 OK"

    @property
    def mails(self):
        return [message_from_bytes(item.content, policy=policy.default) for item in self.envelopes]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_response

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.data_response


@contextmanager
def run_smtp_receiver(receiver):
    controller = Controller(receiver, "127.0.0.1", receiver.port, server_hostname="localhost")
    controller.start()
    try:
        yield receiver
    finally:
        controller.stop()


class RecordingHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = self.rfile.read(int(self.headers["Content-Length"]))
        self.server.requests.append((dict(self.headers), body))
        self.send_response(self.server.status_code)
        self.send_header("Location", "/elsewhere")
        self.send_header("Content-Length", "2")
        self.end_headers()
        self.wfile.write(b"{}")

    def log_message(self, *arguments):
        """Keep requests out of the test output."""


@contextmanager
def run_http_receiver():
    with ThreadingHTTPServer(("127.0.0.1", 0), RecordingHandler) as server:
        server.url = f"http://127.0.0.1:{server.server_port}"
        server.requests = []
        server.status_code = 200
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield server
        finally:
            server.shutdown()
