import { readdirSync, readFileSync } from "node:fs";
import openApi from "../../server/openapi.json";
import en from "../../src/i18n/locales/en.json";
import es from "../../src/i18n/locales/es.json";
import vi from "../../src/i18n/locales/vi.json";

const listKeys = (catalogue) =>
  Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === "string" ? [key] : listKeys(value).map((child) => `${key}.${child}`),
  );

const listSourceKeys = () =>
  readdirSync("src", { recursive: true })
    .filter((path) => path.endsWith(".js"))
    .flatMap((path) => readFileSync(`src/${path}`, "utf8").match(/(?<=\bt\(")[\w.]+/g) ?? []);

it("has every English key in Spanish", () => {
  expect(listKeys(es)).toEqual(listKeys(en));
});

it("has every English key in Vietnamese, which has no singular", () => {
  expect(listKeys(vi)).toEqual(listKeys(en).filter((key) => !key.endsWith("_one")));
});

it("has every key that the source names", () => {
  const keys = listKeys(en).map((key) => key.replace(/_other$/, ""));

  expect(listSourceKeys().filter((key) => !keys.includes(key))).toEqual([]);
});

it("explains every diagnostic that the server reports", () => {
  expect(Object.keys(en.diagnostics)).toEqual(
    openApi.components.schemas.DiagnosticView.properties.code.enum,
  );
});
