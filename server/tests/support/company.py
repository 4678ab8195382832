from functools import cached_property

from dev.fake_google.state import Fault
from leavebook.notifications.delivery import send_due_mails
from leavebook.polling.poll import poll_workbook
from leavebook.workbooks.cache import get_fresh_hash_key
from tests.support.api_user import ApiUser
from tests.support.rows import COLUMNS, build_request, build_row, build_staff


class Company:
    """A workbook from the template. Olivia owns it, and Priya approves for Maya and Ben."""

    def __init__(self, api, google, resources):
        self.api = api
        self.google = google
        self.resources = resources
        self.owner = ApiUser(api, "olivia")
        self.id = self.owner.workbook_id = self.owner.create_workbook().json()["id"]
        self.spreadsheet = google.spreadsheets[self.id]
        self.add_staff("priya", approverId="olivia")
        self.add_staff("maya", approverId="priya")
        self.add_staff("ben", approverId="priya")
        self.expire_cache()

    @cached_property
    def priya(self):
        return self.sign_in("priya")

    @cached_property
    def maya(self):
        return self.sign_in("maya")

    @cached_property
    def ben(self):
        return self.sign_in("ben")

    def sign_in(self, name, decision="allow"):
        return ApiUser(self.api, name, self.id, decision)

    def get_rows(self, tab_title):
        """Return the tab's live rows, header included, for a test to read or edit."""
        return self.spreadsheet.find_sheet(tab_title).rows

    def list_values(self, tab_title, column):
        sheet = self.spreadsheet.find_sheet(tab_title)
        column_index = COLUMNS[tab_title].index(column)
        return [sheet.get_value(index, column_index) for index in range(1, len(sheet.rows))]

    def edit_row(self, tab_title, row_number, **values):
        sheet = self.spreadsheet.find_sheet(tab_title)
        for column, value in values.items():
            sheet.set_value(row_number - 1, COLUMNS[tab_title].index(column), value)

    def replace_tabs(self, rows_by_tab):
        for title, rows in rows_by_tab.items():
            self.get_rows(title)[:] = rows

    def add_staff(self, employee_id, **values):
        record = build_staff(employee_id, **values)
        self.get_rows("Staff").append(build_row("Staff", record))
        self.spreadsheet.roles[record["email"]] = "writer"

    def add_request(self, **values):
        self.get_rows("Requests").append(build_row("Requests", build_request(**values)))

    def reverse_requests(self):
        rows = self.get_rows("Requests")
        rows[1:] = reversed(rows[1:])

    def remove_access(self, name):
        del self.spreadsheet.roles[f"{name}@acme.example"]

    def add_fault(self, operation, mode, **values):
        fault = Fault(operation=operation, mode=mode, **values)
        self.google.faults.append(fault)
        return fault

    def expire_cache(self):
        self.resources.redis.delete(get_fresh_hash_key(self.id))

    def run_polls(self, poll_count=1):
        """Do the worker's jobs: poll, then send what is due."""
        for _ in range(poll_count):
            poll_workbook(self.resources, self.id)
            send_due_mails(self.resources)
