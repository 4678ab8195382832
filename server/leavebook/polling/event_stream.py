"""One phone's socket. It carries no leave data, only the signal to sync."""

import asyncio
import secrets

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from leavebook.auth.sessions import decode_session_id, get_session_account, get_session_channel
from leavebook.errors import UnauthenticatedError, WorkbookUnavailableError
from leavebook.notifications.events import get_workbook_channel, is_addressed_to
from leavebook.polling import presence
from leavebook.resources import Resources
from leavebook.workbooks.access import WorkbookAccess

AUTHENTICATION_TIMEOUT_SECONDS = 10


class EventStream:
    def __init__(self, resources: Resources, websocket: WebSocket, workbook_id: str) -> None:
        self._resources = resources
        self._websocket = websocket
        self._workbook_id = workbook_id
        self._socket_id = secrets.token_hex(8)

    async def serve_events(self) -> None:
        """Authenticate, then forward events. It ends by raising the reason."""
        message = await asyncio.wait_for(self._websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        session_id = decode_session_id(self._resources, message.get("text") or "")
        session_channel = get_session_channel(session_id)

        async with (
            Redis.from_url(self._resources.settings.redis_url) as redis,
            redis.pubsub() as pubsub,
        ):
            # Subscribing before admission misses neither a change nor a sign-out during it.
            await pubsub.subscribe(get_workbook_channel(self._workbook_id), session_channel)
            account = await run_in_threadpool(get_session_account, self._resources, session_id)
            access = WorkbookAccess(self._resources, account, self._workbook_id)
            employee_id = await run_in_threadpool(_get_employee_id, access)
            try:
                async with asyncio.TaskGroup() as tasks:
                    tasks.create_task(self._forward_events(pubsub, session_channel, employee_id))
                    tasks.create_task(self._send_heartbeats(access))
                    tasks.create_task(self._wait_for_disconnect())
            finally:
                await run_in_threadpool(
                    presence.mark_socket_closed,
                    self._resources.redis,
                    self._workbook_id,
                    self._socket_id,
                )

    async def _forward_events(self, pubsub: PubSub, session_channel: str, employee_id: str) -> None:
        while True:
            message = await pubsub.get_message(
                ignore_subscribe_messages=True, timeout=presence.HEARTBEAT_INTERVAL_SECONDS
            )
            if message and message["channel"].decode() == session_channel:
                raise UnauthenticatedError("The session has ended")
            if message and is_addressed_to(message["data"], employee_id):
                await self._websocket.send_json({"type": "workbook_changed"})

    async def _send_heartbeats(self, access: WorkbookAccess) -> None:
        while True:
            await run_in_threadpool(self._renew_presence, access)
            await asyncio.sleep(presence.HEARTBEAT_INTERVAL_SECONDS)

    def _renew_presence(self, access: WorkbookAccess) -> None:
        if not access.is_member():
            raise WorkbookUnavailableError("The user has lost access to the workbook")
        presence.mark_socket_open(self._resources.redis, self._workbook_id, self._socket_id)

    async def _wait_for_disconnect(self) -> None:
        while (await self._websocket.receive())["type"] != "websocket.disconnect":
            pass
        raise WebSocketDisconnect


def _get_employee_id(access: WorkbookAccess) -> str:
    return access.open_unverified().employee.employee_id
