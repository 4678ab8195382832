// Acts on a running stack as its users do: through the API, and in fake Google's spreadsheets.
const { createHash } = require("node:crypto");
const axios = require("axios");

const CODE_VERIFIER = "v".repeat(43);
const SERIAL_OF_UNIX_EPOCH = 25_569;
const DAY_MS = 86_400_000;
const DATE_COLUMNS = ["date", "startDate", "endDate", "createdAt", "decidedAt", "yearStart"];

const convertToSerial = (date) => Date.parse(date) / DAY_MS + SERIAL_OF_UNIX_EPOCH;

/** Turns the header "Employee ID" into the key "employeeId". */
const getColumnKey = (header) =>
  header.toLowerCase().replace(/ (\w)/g, (_, letter) => letter.toUpperCase());

const buildCell = (record, key) =>
  record[key] && DATE_COLUMNS.includes(key) ? convertToSerial(record[key]) : (record[key] ?? "");

const createSpreadsheetClient = (google, id) => {
  const readRows = async (tab) => (await google.get(`/dev/spreadsheets/${id}/tabs/${tab}`)).data;
  const writeRows = (tab, rows) => google.put(`/dev/spreadsheets/${id}/tabs/${tab}`, rows);

  return {
    id,
    readRows,
    writeRows,
    setRole: (email, role) => google.put(`/dev/spreadsheets/${id}/permissions/${email}`, { role }),

    async readRecords(tab) {
      const [headers, ...rows] = await readRows(tab);
      return rows.map((row) =>
        Object.fromEntries(
          headers.map((header, index) => [getColumnKey(header), row[index] ?? ""]),
        ),
      );
    },
    async writeRecords(tab, records) {
      const [headers] = await readRows(tab);
      const keys = headers.map(getColumnKey);
      await writeRows(tab, [
        headers,
        ...records.map((record) => keys.map((key) => buildCell(record, key))),
      ]);
    },
    async setCell(tab, rowNumber, key, value) {
      const rows = await readRows(tab);
      rows[rowNumber - 1][rows[0].map(getColumnKey).indexOf(key)] = buildCell(
        { [key]: value },
        key,
      );
      await writeRows(tab, rows);
    },
  };
};

const createStackClient = ({ apiUrl, googleUrl }) => {
  const google = axios.create({ baseURL: googleUrl, proxy: false });

  /** Resolves with an axios instance that is signed in as `email`. */
  const signIn = async (email) => {
    const api = axios.create({ baseURL: apiUrl, proxy: false });
    const codeChallenge = createHash("sha256").update(CODE_VERIFIER).digest("base64url");
    const start = await api.post("/auth/start", { redirectUri: "leavebook://auth", codeChallenge });
    const consent = await fetch(start.data.authorizationUrl, {
      method: "POST",
      body: new URLSearchParams({ email }),
      redirect: "manual",
    });
    const result = Object.fromEntries(new URL(consent.headers.get("location")).searchParams);
    const session = await api.post("/auth/callback", { ...result, codeVerifier: CODE_VERIFIER });
    api.defaults.headers.Authorization = `Bearer ${session.data.accessToken}`;
    return api;
  };

  const openSpreadsheet = (id) => createSpreadsheetClient(google, id);

  /** Creates a workbook as the first of `staff`, fills it in and shares it with the others. */
  const createWorkbook = async ({
    title,
    staff,
    requests = [],
    holidays = [],
    timeZone = "UTC",
  }) => {
    const [owner, ...colleagues] = staff;
    const api = await signIn(owner.email);
    const spreadsheet = openSpreadsheet(
      (await api.post("/workbooks", { title, timeZone })).data.id,
    );
    await spreadsheet.writeRecords("Staff", staff);
    await spreadsheet.writeRecords("Requests", requests);
    await spreadsheet.writeRecords("Holidays", holidays);
    await Promise.all(colleagues.map(({ email }) => spreadsheet.setRole(email, "writer")));
    return spreadsheet;
  };

  return { google, signIn, openSpreadsheet, createWorkbook };
};

module.exports = { convertToSerial, createStackClient };
