import { getBody } from "../../../api";

const adminApi = {
  /** @returns {Promise<import("../../../api/schema").StaffImportResponse>} */
  importStaff(client, workbookId, { file, ...params }) {
    const form = new FormData();
    form.append("file", file.formPart);
    return client.postForm(`/workbooks/${workbookId}/staff/import`, form, { params }).then(getBody);
  },
  /** @returns {Promise<import("../../../api/schema").Country[]>} */
  listCountries(client, language) {
    return client.get("/holiday-countries", { params: { language } }).then(getBody);
  },
  /** @returns {Promise<import("../../../api/schema").PublicHoliday[]>} */
  listPublicHolidays(client, workbookId, params) {
    return client.get(`/workbooks/${workbookId}/public-holidays`, { params }).then(getBody);
  },
  /** @returns {Promise<import("../../../api/schema").HolidaysResponse>} */
  addHolidays(client, workbookId, holidays) {
    return client.post(`/workbooks/${workbookId}/holidays`, { holidays }).then(getBody);
  },
  /** @returns {Promise<import("../../../api/schema").InvitationPreview>} */
  previewInvitations(client, workbookId) {
    return client.get(`/workbooks/${workbookId}/invitations`).then(getBody);
  },
  /** @returns {Promise<import("../../../api/schema").InvitationProgress>} */
  startInvitations(client, workbookId) {
    return client.post(`/workbooks/${workbookId}/invitations`).then(getBody);
  },
  /** @returns {Promise<import("../../../api/schema").InvitationProgress>} */
  getInvitationProgress(client, workbookId) {
    return client.get(`/workbooks/${workbookId}/invitations/progress`).then(getBody);
  },
  /** @returns {Promise<import("../../../api/schema").NewYearPreview>} */
  previewNewYear(client, workbookId, params) {
    return client.get(`/workbooks/${workbookId}/new-year`, { params }).then(getBody);
  },
  /** @param {import("../../../api/schema").NewYearOptions} body */
  startNewYear(client, workbookId, body) {
    return client.post(`/workbooks/${workbookId}/new-year`, body);
  },
};

export default adminApi;
