import { Ajv2020 } from "ajv/dist/2020";
import addFormats from "ajv-formats";
import HANDLERS from "../../dev/fakeApi/routes";
import openApi from "../../server/openapi.json";
import {
  cancelRequest,
  connectAnotherWorkbook,
  launchApp,
  pressButton,
  signIn,
  signOut,
  submitRequest,
  typeText,
} from "../support/actions";
import { buildRequest, createScenario } from "../support/scenario";

const ajv = addFormats(new Ajv2020({ strict: false })).addSchema(openApi, "api");
const operations = Object.values(openApi.paths).flatMap(Object.values);

const listSchemaErrors = (declaration, data) => {
  const schema = declaration?.content?.["application/json"].schema;
  if (!schema) return data === undefined ? [] : [{ message: "undeclared body", data }];
  return ajv.validate(`api${schema.$ref}`, data) ? [] : ajv.errors;
};

const listCallErrors = ({ operationId, body, reply }) => {
  const { requestBody, responses } = operations.find(
    (operation) => operation.operationId === operationId,
  );
  const response = responses[reply.status] ?? responses[`${String(reply.status)[0]}XX`];
  return [...listSchemaErrors(requestBody, body), ...listSchemaErrors(response, reply.data)];
};

it("holds every call and reply of the fake API to openapi.json", async () => {
  const { api, phone, workbook } = createScenario();
  workbook.addRequest(buildRequest({ employeeId: "ben", status: "Approved" }));
  await launchApp(phone);
  await signIn(phone);
  await pressButton("Create from template");
  await typeText("Company or team name", "Newco");
  await pressButton("Create workbook");
  api.usersByAccessToken.clear();
  await connectAnotherWorkbook(workbook);
  await submitRequest();
  await cancelRequest();
  await signOut();

  expect(new Set(api.calls.map(({ operationId }) => operationId))).toEqual(
    new Set(Object.keys(HANDLERS)),
  );
  expect(api.calls.flatMap(listCallErrors)).toEqual([]);
});
