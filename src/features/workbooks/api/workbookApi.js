import { getBody } from "../../../api";

/** @typedef {import("../../../api/schema").WorkbookView} WorkbookView */

const workbookApi = {
  /**
   * @param {import("../../../api/schema").WorkbookCreateBody} body
   * @returns {Promise<WorkbookView>}
   */
  createWorkbook(client, body) {
    return client.post("/workbooks", body).then(getBody);
  },
  /** @returns {Promise<WorkbookView>} */
  connectWorkbook(client, urlOrId) {
    return client.post("/workbooks/connect", { urlOrId }).then(getBody);
  },
};

export default workbookApi;
