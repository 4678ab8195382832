"""Works out which Staff cells an import changes."""

import re
from collections import defaultdict
from dataclasses import dataclass, field

from leavebook.domain.employee_ids import generate_employee_id
from leavebook.domain.entities import Employee
from leavebook.domain.organization import Organization
from leavebook.domain.work_week import format_work_week
from leavebook.spreadsheet.cells import CellValue, normalize_key
from leavebook.workbook_admin.schemas import RowProblem, RowProblemCode
from leavebook.workbook_admin.staff_import.people import ImportedPerson

StaffRow = dict[str, CellValue]


@dataclass
class RowChange:
    """A Staff row before and after the import. A new row has no number and no old values."""

    row_number: int | None
    old_values: StaffRow
    new_values: StaffRow

    def list_changed_columns(self) -> list[str]:
        return [
            column
            for column, value in self.new_values.items()
            if value != self.old_values.get(column)
        ]


@dataclass
class ImportPlan:
    changes: list[RowChange] = field(default_factory=list)
    skipped_rows: list[RowProblem] = field(default_factory=list)
    unresolved_managers: list[RowProblem] = field(default_factory=list)


def plan_import(
    organization: Organization, people: list[ImportedPerson], default_allowance: float
) -> ImportPlan:
    plan = ImportPlan()
    existing_ids = {normalize_key(employee.employee_id) for employee in organization.staff}
    existing_emails = {employee.email for employee in organization.staff}
    changes: list[tuple[ImportedPerson, RowChange]] = []
    for person in people:
        if employee := organization.find_employee(person.email):
            old_values = _build_staff_row(employee)
            changes.append(
                (person, RowChange(employee.row_number, old_values, old_values | person.values))
            )
        elif person.email in existing_emails:
            plan.skipped_rows.append(_build_problem(person, "inactive", person.email))
        else:
            employee_id = generate_employee_id(person.email, existing_ids)
            existing_ids.add(employee_id)
            defaults = _build_default_row(employee_id, person.email, default_allowance)
            changes.append((person, RowChange(None, {}, defaults | person.values)))

    managers = ManagerIndex(
        [
            *map(_build_staff_row, organization.active_staff),
            *(change.new_values for _, change in changes),
        ]
    )
    for person, change in changes:
        if problem := _assign_approver(person, change, managers):
            plan.unresolved_managers.append(problem)
        if change.list_changed_columns():
            plan.changes.append(change)
    return plan


class ManagerIndex:
    """Finds employee IDs by email, by name in any word order, or by ID."""

    def __init__(self, rows: list[StaffRow]) -> None:
        self._ids_by_key: dict[str, set[str]] = defaultdict(set)
        self._ids_by_name: dict[str, set[str]] = defaultdict(set)
        for row in rows:
            employee_id = str(row["employeeId"])
            self._ids_by_key[normalize_key(row["email"])].add(employee_id)
            self._ids_by_key[normalize_key(employee_id)].add(employee_id)
            self._ids_by_name[_normalize_person_name(str(row["fullName"]))].add(employee_id)

    def find_ids(self, reference: str) -> set[str]:
        ids_by_key = self._ids_by_key[normalize_key(reference)]
        return ids_by_key | self._ids_by_name[_normalize_person_name(reference)]


def _assign_approver(
    person: ImportedPerson, change: RowChange, managers: ManagerIndex
) -> RowProblem | None:
    if not person.manager:
        return None
    manager_ids = managers.find_ids(person.manager)
    if len(manager_ids) != 1:
        return _build_problem(
            person, "ambiguous_manager" if manager_ids else "unknown_manager", person.manager
        )
    [manager_id] = manager_ids
    if manager_id != change.new_values["employeeId"]:
        change.new_values["approverId"] = manager_id
    return None


def _normalize_person_name(name: str) -> str:
    return " ".join(sorted(re.findall(r"\w+", name.casefold())))


def _build_staff_row(employee: Employee) -> StaffRow:
    return {
        "employeeId": employee.employee_id,
        "fullName": employee.full_name,
        "email": employee.email,
        "mobile": employee.mobile,
        "position": employee.position,
        "department": employee.department,
        "approverId": employee.approver_id or "",
        "annualAllowance": employee.annual_allowance,
        "carryOver": employee.carry_over,
        "workWeek": format_work_week(employee.work_week) if employee.work_week else "",
    }


def _build_default_row(employee_id: str, email: str, allowance: float) -> StaffRow:
    return {
        "employeeId": employee_id,
        "fullName": email,
        "email": email,
        # Written although empty, which gives the cells the text format that keeps leading zeros.
        "mobile": "",
        "approverId": "",
        "annualAllowance": allowance,
        "carryOver": 0,
        "active": True,
    }


def _build_problem(person: ImportedPerson, code: RowProblemCode, value: str) -> RowProblem:
    return RowProblem(row_number=person.row_number, code=code, value=value)
