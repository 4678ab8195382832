import { getBody } from "../../../api";

const authApi = {
  /** @returns {Promise<import("../../../api/schema").SignInStartResponse>} */
  startSignIn(client, body) {
    return client.post("/auth/start", body, { isPublic: true }).then(getBody);
  },
  /** @returns {Promise<import("../../../api/schema").SignInResponse>} */
  completeSignIn(client, body) {
    return client.post("/auth/callback", body, { isPublic: true }).then(getBody);
  },
  signOut(client, accessToken) {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return client.post("/auth/signout", undefined, { isPublic: true, headers });
  },
};

export default authApi;
