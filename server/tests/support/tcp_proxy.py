import socket
import threading
from contextlib import suppress


class TcpProxy:
    """Forwards a loopback port to the tests' MySQL or Redis, and can drop its connections."""

    def __init__(self, host, port):
        self.is_online = True
        self._target = (host, port)
        self._connections = []
        self._listener = socket.create_server(("127.0.0.1", 0))
        self.port = self._listener.getsockname()[1]
        threading.Thread(target=self._accept_connections, daemon=True).start()

    def go_offline(self):
        self.is_online = False
        for connection in self._connections:
            _close_socket(connection)

    def close(self):
        self.go_offline()
        _close_socket(self._listener)

    def _accept_connections(self):
        with suppress(OSError):
            while True:
                client, _ = self._listener.accept()
                if not self.is_online:
                    _close_socket(client)
                    continue
                server = socket.create_connection(self._target)
                self._connections += [client, server]
                for sockets in ((client, server), (server, client)):
                    threading.Thread(target=_copy_bytes, args=sockets, daemon=True).start()


def _copy_bytes(source, destination):
    with suppress(OSError):
        while data := source.recv(65_536):
            destination.sendall(data)


def _close_socket(connection):
    with suppress(OSError):
        connection.shutdown(socket.SHUT_RDWR)
    connection.close()
