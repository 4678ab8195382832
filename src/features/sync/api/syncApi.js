import { getBody } from "../../../api";

/** @typedef {import("../../../api/schema").RequestView} RequestView */
/** @typedef {import("../../../api/schema").Snapshot} Snapshot */

const getRequestPath = (workbookId, { requestId }) =>
  `/workbooks/${workbookId}/requests/${encodeURIComponent(requestId)}`;

const syncApi = {
  /** @returns {Promise<{ etag: string, snapshot: Snapshot } | null>} null if `etag` is current */
  async getSnapshot(client, workbookId, { etag, bypassCache }) {
    const response = await client.get(`/workbooks/${workbookId}/snapshot`, {
      headers: { "If-None-Match": etag, "Cache-Control": bypassCache ? "no-cache" : undefined },
      validateStatus: (status) => status === 200 || status === 304,
    });
    return response.status === 304
      ? null
      : { etag: response.headers.etag, snapshot: response.data };
  },
  /** @returns {Promise<RequestView>} */
  appendRequest(client, workbookId, { requestId, startDate, endDate, type, note }) {
    const body = { requestId, startDate, endDate, type, note };
    return client.post(`/workbooks/${workbookId}/requests`, body).then(getBody);
  },
  /** @returns {Promise<RequestView>} */
  cancelRequest(client, workbookId, request) {
    const body = { startDate: request.startDate, endDate: request.endDate };
    return client.post(`${getRequestPath(workbookId, request)}/cancel`, body).then(getBody);
  },
  /** @returns {Promise<import("../../../api/schema").NoticeResponse>} */
  notifyApprover(client, workbookId, request) {
    return client.post(`${getRequestPath(workbookId, request)}/notify`).then(getBody);
  },
  getEventsUrl(client, workbookId) {
    return client.getUri({ url: `/workbooks/${workbookId}/events` }).replace(/^http/, "ws");
  },
};

export default syncApi;
