from leavebook.domain.entities import MAX_ALLOWANCE_DAYS, Employee
from leavebook.domain.work_week import WorkWeek, parse_work_week
from leavebook.spreadsheet import cells
from leavebook.spreadsheet.cells import normalize_key
from leavebook.spreadsheet.table import Row, Table

ACTIVE_VALUES = frozenset({"", "true", "yes", "y", "1", "active"})
INACTIVE_VALUES = frozenset({"false", "no", "n", "0", "inactive"})


def parse_staff(table: Table) -> list[Employee]:
    """Return employees with unique IDs, whose `approver_id` is another active employee or None."""
    employees = [employee for row in table if (employee := _parse_employee(row))]
    employees_by_key = _remove_duplicates(table, employees)
    staff = sorted(employees_by_key.values(), key=lambda employee: employee.row_number)
    for employee in staff:
        employee.approver_id = _resolve_approver_id(table, employee, employees_by_key)
    _report_approver_cycles(table, staff)
    return staff


def _parse_employee(row: Row) -> Employee | None:
    employee_id = cells.parse_text(row.values["employeeId"])
    if not employee_id or cells.is_error(employee_id):
        row.report("missing_employee_id", "employeeId")
        return None
    row.employee_id = employee_id

    email = row.read_text("email").lower()
    if email and not cells.is_email(email):
        row.report("invalid_email", "email")
        email = ""
    allowance = _read_day_count(row, "annualAllowance")
    if not 0 <= allowance <= MAX_ALLOWANCE_DAYS:
        row.report("allowance_out_of_range", "annualAllowance")

    return Employee(
        employee_id=employee_id,
        full_name=" ".join(row.read_text("fullName").split()) or email or employee_id,
        email=email,
        mobile=row.read_text("mobile"),
        position=row.read_text("position"),
        department=row.read_text("department"),
        approver_id=row.read_text("approverId") or None,
        annual_allowance=allowance,
        carry_over=_read_day_count(row, "carryOver"),
        active=_read_active(row),
        work_week=_read_work_week(row),
        row_number=row.number,
    )


def _read_day_count(row: Row, column: str) -> float:
    value = row.values[column]
    if cells.is_blank(value):
        return 0
    day_count = cells.parse_number(value)
    if day_count is None:
        row.report("invalid_number", column)
        return 0
    if isinstance(value, str):
        row.report("number_as_text", column)
    return day_count


def _read_active(row: Row) -> bool:
    key = normalize_key(row.values["active"])
    if key not in ACTIVE_VALUES and key not in INACTIVE_VALUES:
        row.report("invalid_active", "active")
    return key not in INACTIVE_VALUES


def _read_work_week(row: Row) -> WorkWeek | None:
    text = row.read_text("workWeek")
    if not text:
        return None
    work_week = parse_work_week(text)
    if work_week is None:
        row.report("invalid_work_week", "workWeek")
    return work_week


def _remove_duplicates(table: Table, employees: list[Employee]) -> dict[str, Employee]:
    """Index employees by normalized ID. Of rows with one ID or email, the first active counts."""
    employees_by_key: dict[str, Employee] = {}
    seen_emails: set[str] = set()
    for employee in sorted(employees, key=lambda employee: not employee.active):
        original = employees_by_key.setdefault(normalize_key(employee.employee_id), employee)
        if original is not employee:
            table.report(
                "duplicate_employee_id", employee.row_number, "employeeId", original.employee_id
            )
        elif employee.email in seen_emails:
            table.report("duplicate_email", employee.row_number, "email", employee.employee_id)
            employee.active = False
        elif employee.email:
            seen_emails.add(employee.email)
    return employees_by_key


def _resolve_approver_id(
    table: Table, employee: Employee, employees_by_key: dict[str, Employee]
) -> str | None:
    if not employee.active or employee.approver_id is None:
        return None
    approver = employees_by_key.get(normalize_key(employee.approver_id))
    location = (employee.row_number, "approverId", employee.employee_id)
    if approver is None:
        table.report("unknown_approver", *location)
    elif approver is employee:
        table.report("circular_approver", *location)
    elif not approver.active:
        table.report("inactive_approver", *location)
    else:
        return approver.employee_id
    return None


def _report_approver_cycles(table: Table, staff: list[Employee]) -> None:
    unvisited = {employee.employee_id: employee for employee in staff}
    for first_employee in staff:
        chain: list[Employee] = []
        next_id: str | None = first_employee.employee_id
        while next_id in unvisited:
            chain.append(unvisited.pop(next_id))
            next_id = chain[-1].approver_id
        chain_ids = [employee.employee_id for employee in chain]
        if next_id in chain_ids:
            for employee in chain[chain_ids.index(next_id) :]:
                table.report(
                    "circular_approver", employee.row_number, "approverId", employee.employee_id
                )
