import { randomUUID } from "node:crypto";
import { AxiosError } from "axios";
import openApi from "../../server/openapi.json";
import FakeApiError from "./FakeApiError";
import FakeWorkbook from "./FakeWorkbook";
import HANDLERS from "./routes";

const parseCall = ({ method, url, data, headers }) => {
  for (const [template, operations] of Object.entries(openApi.paths)) {
    const match = new RegExp(`^${template.replace(/\{\w+\}/g, "([^/]+)")}$`).exec(url);
    if (match && operations[method]) {
      const [workbookId, requestId] = match.slice(1).map(decodeURIComponent);
      return {
        operationId: operations[method].operationId,
        workbookId,
        requestId,
        headers,
        body: data && JSON.parse(data),
      };
    }
  }
  throw new Error(`openapi.json has no operation for ${method} ${url}`);
};

/** An in-memory stand-in for the server. Give `adapter` to axios. */
export default class FakeApi {
  workbooks = [];
  users = [];
  usersByRefreshToken = new Map();
  usersByAccessToken = new Map();
  /** Every call so far, with its `reply` once it has one. */
  calls = [];
  /** By operation ID: a function that runs instead of the handler, and is given it to call. */
  interceptors = {};

  addWorkbook(values) {
    this.workbooks.push(
      new FakeWorkbook({ id: `workbook-${this.workbooks.length + 1}`, ...values }),
    );
    return this.workbooks.at(-1);
  }

  createSession(email) {
    if (!this.users.some((user) => user.email === email)) {
      this.users.push({ id: this.users.length + 1, email, name: email.split("@")[0] });
    }
    const user = this.users.find((candidate) => candidate.email === email);
    const refreshToken = randomUUID();
    this.usersByRefreshToken.set(refreshToken, user);
    return { accessToken: this.issueAccessToken(refreshToken), refreshToken, user };
  }

  issueAccessToken(refreshToken) {
    if (!this.usersByRefreshToken.has(refreshToken)) throw new FakeApiError("unauthenticated");
    const accessToken = randomUUID();
    this.usersByAccessToken.set(accessToken, this.usersByRefreshToken.get(refreshToken));
    return accessToken;
  }

  authenticateCall(headers) {
    const user = this.usersByAccessToken.get(headers.Authorization?.replace("Bearer ", ""));
    if (!user) throw new FakeApiError("unauthenticated");
    return user;
  }

  endSessions(email) {
    for (const usersByToken of [this.usersByRefreshToken, this.usersByAccessToken]) {
      usersByToken.forEach((user, token) => user.email === email && usersByToken.delete(token));
    }
  }

  failOperation(operationId, code, details) {
    this.interceptors[operationId] = () => new FakeApiError(code, details).reply;
  }

  listCalls(operationId) {
    return this.calls.filter((call) => call.operationId === operationId);
  }

  adapter = async (config) => {
    const call = parseCall(config);
    this.calls.push(call);
    const interceptCall = this.interceptors[call.operationId] ?? ((handleCall) => handleCall());
    const reply = await interceptCall(() => this.handleCall(call));
    // An interceptor that returns nothing has lost the reply.
    if (!reply) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);

    call.reply = { status: 200, headers: {}, ...reply };
    const response = { ...call.reply, data: JSON.stringify(reply.data), config };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError("Request failed", AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  handleCall(call) {
    try {
      // The copy keeps a delayed reply from changing with the workbook.
      return JSON.parse(JSON.stringify(HANDLERS[call.operationId](this, call)));
    } catch (error) {
      if (error instanceof FakeApiError) return error.reply;
      throw error;
    }
  }
}
