from leavebook.domain.entities import Employee
from leavebook.spreadsheet import readers
from leavebook.spreadsheet.cells import normalize_key
from leavebook.spreadsheet.table import Table, build_entities


def parse_staff(table: Table) -> list[Employee]:
    """Return employees with unique IDs, whose `approver_id` is another active employee or None."""
    employees = _read_employees(table)
    employees_by_key = _remove_duplicates(table, employees)
    staff = sorted(employees_by_key.values(), key=lambda employee: employee.row_number)
    for employee in staff:
        employee.approver_id = _resolve_approver_id(table, employee, employees_by_key)
    _report_approver_cycles(table, staff)
    return staff


def _read_employees(table: Table) -> list[Employee]:
    table.keep_rows(table.read_column("employeeId", readers.read_employee_id))
    employee_ids = table.read_column("employeeId", readers.read_text)
    table.assign_employees(employee_ids)
    employees = build_entities(
        Employee,
        employee_id=employee_ids,
        full_name=table.read_column("fullName", readers.read_text),
        email=table.read_column("email", readers.read_email),
        mobile=table.read_column("mobile", readers.read_text),
        position=table.read_column("position", readers.read_text),
        department=table.read_column("department", readers.read_text),
        approver_id=table.read_column("approverId", readers.read_text),
        annual_allowance=table.read_column("annualAllowance", readers.read_allowance),
        carry_over=table.read_column("carryOver", readers.read_number),
        active=table.read_column("active", readers.read_active),
        work_week=table.read_column("workWeek", readers.read_work_week),
        row_number=table.row_numbers,
    )
    for employee in employees:
        employee.full_name = (
            " ".join(employee.full_name.split()) or employee.email or employee.employee_id
        )
    return employees


def _remove_duplicates(table: Table, employees: list[Employee]) -> dict[str, Employee]:
    """Index employees by normalized ID. Of rows with one ID or email, the first active counts."""
    employees_by_key: dict[str, Employee] = {}
    seen_emails: set[str] = set()
    for employee in sorted(employees, key=lambda employee: not employee.active):
        original = employees_by_key.setdefault(normalize_key(employee.employee_id), employee)
        if original is not employee:
            table.report_cell("duplicate_employee_id", employee.row_number, "employeeId")
        elif employee.email in seen_emails:
            table.report_cell("duplicate_email", employee.row_number, "email")
            employee.active = False
        elif employee.email:
            seen_emails.add(employee.email)
    return employees_by_key


def _resolve_approver_id(
    table: Table, employee: Employee, employees_by_key: dict[str, Employee]
) -> str | None:
    if not employee.active or not employee.approver_id:
        return None
    approver = employees_by_key.get(normalize_key(employee.approver_id))
    location = (employee.row_number, "approverId")
    if approver is None:
        table.report_cell("unknown_approver", *location)
    elif approver is employee:
        table.report_cell("circular_approver", *location)
    elif not approver.active:
        table.report_cell("inactive_approver", *location)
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
                table.report_cell("circular_approver", employee.row_number, "approverId")
