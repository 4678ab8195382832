import { createHash } from "node:crypto";
import FakeApiError from "./FakeApiError";

const openWorkbook = (api, { headers, workbookId }) => {
  const user = api.authenticateCall(headers);
  const workbook = api.workbooks.find(({ id }) => workbookId.includes(id));
  if (!workbook) throw new FakeApiError("workbook_unavailable");
  return { workbook, viewer: workbook.getEmployee(user.email) };
};

/** One handler for each of the app's core operations, by its ID in server/openapi.json. */
const HANDLERS = {
  start_sign_in: () => ({ data: { authorizationUrl: "https://consent.example/" } }),

  // The authorization code is the email of the account that consented.
  complete_sign_in(api, { body }) {
    if (body.error) throw new FakeApiError("access_denied");
    return { data: api.createSession(body.code) };
  },

  refresh_session: (api, { body }) => ({
    data: { accessToken: api.issueAccessToken(body.refreshToken) },
  }),

  sign_out(api, { headers }) {
    api.endSessions(api.authenticateCall(headers).email);
    return { status: 204 };
  },

  create_workbook(api, { body, headers }) {
    const { email, name } = api.authenticateCall(headers);
    const workbook = api.addWorkbook({
      title: body.title,
      staff: [{ employeeId: name, fullName: name, email }],
    });
    return { status: 201, data: workbook.buildView(workbook.staff[0]) };
  },

  connect_workbook(api, { body, headers }) {
    const { workbook, viewer } = openWorkbook(api, { headers, workbookId: body.urlOrId });
    return { data: workbook.buildView(viewer) };
  },

  get_snapshot(api, call) {
    const { workbook, viewer } = openWorkbook(api, call);
    const data = workbook.buildSnapshot(viewer);
    const etag = `"${createHash("sha256").update(JSON.stringify(data)).digest("hex")}"`;
    return call.headers["If-None-Match"] === etag ? { status: 304 } : { data, headers: { etag } };
  },

  append_request(api, call) {
    const { workbook, viewer } = openWorkbook(api, call);
    const storedRequest = workbook.findOwnRequest(viewer, { requestId: call.body.requestId });
    return storedRequest
      ? { data: storedRequest }
      : { status: 201, data: workbook.appendRequest(viewer, call.body) };
  },

  cancel_request(api, call) {
    const { workbook, viewer } = openWorkbook(api, call);
    return { data: workbook.cancelRequest(viewer, { ...call.body, requestId: call.requestId }) };
  },

  notify_approver(api, call) {
    const { workbook, viewer } = openWorkbook(api, call);
    return { data: workbook.notifyApprover(viewer, { requestId: call.requestId }) };
  },
};

export default HANDLERS;
