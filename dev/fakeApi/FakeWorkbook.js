import { createLeaveAccount } from "../../src/domain/balance";
import { compareStartDates } from "../../src/domain/dates";
import { findRequest } from "../../src/domain/requests";
import { assessDraft } from "../../src/domain/validation";
import FakeApiError from "./FakeApiError";

const EMPLOYEE_DEFAULTS = {
  mobile: "",
  position: "",
  department: "",
  approverId: null,
  annualAllowance: 20,
  carryOver: 0,
  active: true,
  workWeek: null,
};
const REQUEST_DEFAULTS = {
  type: "Annual",
  note: "",
  status: "Pending",
  createdAt: null,
  decidedAt: null,
  approverNote: "",
  source: "sheet",
  approverNotifiedAt: null,
  hasNoticeFailed: false,
};

const getToday = () => new Date().toISOString().slice(0, 10);

/** One spreadsheet, held as arrays that a test may edit. The first of `staff` is its owner. */
export default class FakeWorkbook {
  constructor({ id, title, staff }) {
    this.id = id;
    this.title = title;
    this.url = `https://sheets.example/${id}`;
    this.settings = {
      workWeek: "Mon-Fri",
      yearStart: `${getToday().slice(0, 4)}-01-01`,
      timeZone: "UTC",
    };
    this.staff = staff.map((employee) => ({ ...EMPLOYEE_DEFAULTS, ...employee }));
    this.requests = [];
    this.holidays = [];
    this.diagnostics = [];
    this.isMailWorking = true;
  }

  addRequest(values) {
    const rowNumber = this.requests.length + 2;
    const position = {
      requestId: `row-${rowNumber}`,
      rowNumber,
      statusCellUrl: `${this.url}#H${rowNumber}`,
    };
    this.requests.push({ ...REQUEST_DEFAULTS, ...position, ...values });
    return this.requests.at(-1);
  }

  getEmployee(email) {
    const employee = this.staff.find((candidate) => candidate.email === email);
    if (!employee) throw new FakeApiError("employee_not_found");
    return employee;
  }

  buildView(viewer) {
    const hasReports = this.staff.some(({ approverId }) => approverId === viewer.employeeId);
    const memberRole = hasReports ? "approver" : "employee";
    return {
      id: this.id,
      title: this.title,
      url: this.url,
      role: viewer === this.staff[0] ? "owner" : memberRole,
      myEmployeeId: viewer.employeeId,
      noticeRecipientId: viewer.approverId,
      templateVersion: 1,
    };
  }

  buildSnapshot(viewer) {
    const visibleIds = this.staff
      .filter((employee) => employee === viewer || employee.approverId === viewer.employeeId)
      .map(({ employeeId }) => employeeId);
    const isVisible = ({ employeeId }) => visibleIds.includes(employeeId);
    return {
      workbook: this.buildView(viewer),
      settings: this.settings,
      staff: this.staff.map((employee) =>
        isVisible(employee) ? employee : { ...employee, annualAllowance: null, carryOver: null },
      ),
      requests: this.requests.filter(isVisible),
      absences: this.requests
        .filter(({ status, endDate }) => status === "Approved" && endDate >= getToday())
        .map(({ employeeId, startDate, endDate }) => ({ employeeId, startDate, endDate }))
        .sort(compareStartDates),
      holidays: this.holidays,
      diagnostics: this.diagnostics,
      diagnosticCount: this.diagnostics.length,
    };
  }

  findOwnRequest({ employeeId }, reference) {
    const ownRequests = this.requests.filter((request) => request.employeeId === employeeId);
    return findRequest(ownRequests, { ...reference, employeeId });
  }

  appendRequest(viewer, draft) {
    const { employeeId } = viewer;
    const ownRequests = this.requests.filter((request) => request.employeeId === employeeId);
    const { days, error } = assessDraft(
      createLeaveAccount(this, viewer, ownRequests),
      draft,
      getToday(),
    );
    if (error) throw new FakeApiError(error.code, error.details);
    return this.addRequest({
      ...draft,
      employeeId,
      days,
      source: "app",
      createdAt: new Date().toISOString(),
    });
  }

  cancelRequest(viewer, reference) {
    const request = this.findOwnRequest(viewer, reference);
    if (!request) throw new FakeApiError("request_not_found");
    if (!["Pending", "Cancelled"].includes(request.status)) {
      throw new FakeApiError("request_not_pending", { status: request.status });
    }
    return Object.assign(request, { status: "Cancelled" });
  }

  notifyApprover(viewer, reference) {
    const request = this.findOwnRequest(viewer, reference);
    if (!request) throw new FakeApiError("request_not_found");
    if (this.isMailWorking && viewer.approverId) {
      request.approverNotifiedAt ??= new Date().toISOString();
    }
    request.hasNoticeFailed = request.approverNotifiedAt === null;
    return { approverNotifiedAt: request.approverNotifiedAt };
  }
}
