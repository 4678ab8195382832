import re
from collections.abc import Container


def generate_employee_id(email: str, existing_ids: Container[str]) -> str:
    """Derive a readable ID from `email` that is not among the lower-case `existing_ids`."""
    local_part = email.lower().partition("@")[0]
    base_id = re.sub(r"[^\w.-]", "", local_part).strip("._-") or "employee"
    employee_id = base_id
    suffix = 1
    while employee_id in existing_ids:
        suffix += 1
        employee_id = f"{base_id}{suffix}"
    return employee_id
