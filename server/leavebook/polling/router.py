from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from leavebook.errors import LeavebookError
from leavebook.polling.event_stream import EventStream
from leavebook.web.dependencies import AppResources
from leavebook.web.error_handlers import CONNECTION_ERRORS
from leavebook.workbooks.dependencies import WorkbookId

# A refusal closes the socket with this plus the HTTP status: 4401, 4403, 4404.
CLOSE_CODE_OFFSET = 4000

router = APIRouter()


@router.websocket("/workbooks/{workbook_id}/events")
async def stream_events(
    websocket: WebSocket, resources: AppResources, workbook_id: WorkbookId
) -> None:
    """The client's first message is its access token, which keeps the token out of URL logs."""
    await websocket.accept()
    close_code = status.WS_1013_TRY_AGAIN_LATER
    try:
        await EventStream(resources, websocket, workbook_id).serve_events()
    except* LeavebookError as group:
        refusal = group.exceptions[0]
        if isinstance(refusal, LeavebookError):
            close_code = CLOSE_CODE_OFFSET + refusal.status_code
    except* (WebSocketDisconnect, TimeoutError):
        close_code = status.WS_1000_NORMAL_CLOSURE
    except* CONNECTION_ERRORS:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    # Closing fails if the client has already gone.
    with suppress(RuntimeError, WebSocketDisconnect):
        await websocket.close(close_code)
