"""Finds the caller's own requests. Nobody acts on another person's request through the API."""

from leavebook.domain.entities import LeaveRequest
from leavebook.errors import PermissionDeniedError
from leavebook.resources import Resources
from leavebook.workbooks.access import Viewer
from leavebook.workbooks.request_views import build_request_views
from leavebook.workbooks.schemas import RequestView


def find_own_request(viewer: Viewer, request_id: str) -> LeaveRequest | None:
    requests = viewer.workbook.organization.list_requests()
    request = next((request for request in requests if request.request_id == request_id), None)
    if request and request.employee_id != viewer.employee.employee_id:
        raise PermissionDeniedError(f"Request {request_id} belongs to another employee")
    return request


def build_own_request_view(
    resources: Resources, viewer: Viewer, request: LeaveRequest
) -> RequestView:
    views = build_request_views(resources, viewer.workbook, [viewer.employee])
    return next(view for view in views if view["rowNumber"] == request.row_number)
