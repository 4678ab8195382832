from collections import defaultdict
from collections.abc import Iterable, Sequence

from leavebook.domain.balance import LeaveAccount
from leavebook.domain.entities import Employee, Holiday, LeaveRequest, LeaveSettings
from leavebook.domain.work_calendar import WorkCalendar


class Organization:
    """The leave data of one workbook, indexed by employee."""

    def __init__(
        self, settings: LeaveSettings, staff: Sequence[Employee], holidays: Sequence[Holiday]
    ) -> None:
        self.settings = settings
        self.staff = staff
        self.holidays = holidays
        self.active_staff = [employee for employee in staff if employee.active]
        self._active_by_id = {employee.employee_id: employee for employee in self.active_staff}
        self._active_by_email = {employee.email: employee for employee in self.active_staff}
        self._requests: dict[str, list[LeaveRequest]] = defaultdict(list)
        holiday_dates = [holiday.date for holiday in holidays]
        self._calendars = {
            work_week: WorkCalendar(work_week or settings.work_week, holiday_dates)
            for work_week in {None, *(employee.work_week for employee in staff)}
        }
        self.default_calendar = self._calendars[None]

    def add_requests(self, requests: Iterable[LeaveRequest]) -> None:
        for request in requests:
            self._requests[request.employee_id].append(request)

    def get_employee(self, employee_id: str) -> Employee:
        return self._active_by_id[employee_id]

    def find_employee(self, email: str | None) -> Employee | None:
        """Return the active employee with the lower-case address `email`."""
        return self._active_by_email.get(email) if email else None

    def find_notice_recipient(
        self, employee: Employee, creator_email: str | None
    ) -> Employee | None:
        """Return who is told of the requests of `employee`: the approver, else the creator."""
        if employee.approver_id:
            return self.get_employee(employee.approver_id)
        creator = self.find_employee(creator_email)
        return None if creator is employee else creator

    def get_direct_reports(self, approver: Employee) -> list[Employee]:
        return [
            employee
            for employee in self.active_staff
            if employee.approver_id == approver.employee_id
        ]

    def get_requests(self, employee: Employee) -> Sequence[LeaveRequest]:
        return self._requests.get(employee.employee_id, ())

    def list_requests(self, employees: Iterable[Employee] | None = None) -> list[LeaveRequest]:
        """Return the requests of `employees`, by default those of all active staff."""
        employees = self.active_staff if employees is None else employees
        return [request for employee in employees for request in self.get_requests(employee)]

    def get_calendar(self, employee: Employee) -> WorkCalendar:
        return self._calendars[employee.work_week]

    def get_account(self, employee: Employee) -> LeaveAccount:
        return LeaveAccount(
            allowance=employee.annual_allowance,
            carry_over=employee.carry_over,
            year_start=self.settings.year_start,
            calendar=self.get_calendar(employee),
            requests=self.get_requests(employee),
        )
