import socket
import threading
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer


def copy_stream(source, destination):
    with suppress(OSError):
        while data := source.recv(65536):
            destination.sendall(data)
    shut_down(destination)


def shut_down(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)


class ProxyHandler(BaseRequestHandler):
    def handle(self):
        if not self.server.is_available:
            return
        self.server.connections.append(self.request)
        with socket.create_connection(self.server.upstream_address) as upstream:
            for connection in (self.request, upstream):
                connection.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            threading.Thread(target=copy_stream, args=(upstream, self.request), daemon=True).start()
            copy_stream(self.request, upstream)


class TcpProxy(ThreadingTCPServer):
    """Simulates a restart of the upstream server, without affecting its other clients."""

    daemon_threads = True

    def __init__(self, upstream_address):
        super().__init__(("127.0.0.1", 0), ProxyHandler)
        self.upstream_address = upstream_address
        self.is_available = True
        self.connections = []
        threading.Thread(target=self.serve_forever, args=(0.01,), daemon=True).start()

    def start_outage(self):
        self.is_available = False
        while self.connections:
            shut_down(self.connections.pop())

    def end_outage(self):
        self.is_available = True

    def stop(self):
        self.shutdown()
        self.server_close()
