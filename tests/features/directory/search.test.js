import { buildSearchIndex, searchStaff } from "../../../src/features/directory/lib/search";

const STAFF = [
  {
    fullName: "Linh Đặng",
    position: "Motion designer",
    department: "Studio",
    email: "ld@acme.example",
  },
  {
    fullName: "Łukasz Wójcik",
    position: "Engineer",
    department: "Platform",
    email: "lw@acme.example",
  },
  { fullName: "Søren Weiß", position: "Engineer", department: "Mobile", email: "sw@acme.example" },
  { fullName: "Sean O'Neill", position: "Seller", department: "Sales", email: "so@acme.example" },
];

const listNames = (staff, query, language = "en") =>
  searchStaff(buildSearchIndex(staff, language), query).map(({ fullName }) => fullName);

it.each([
  ["dang", "Linh Đặng"],
  ["lukasz", "Łukasz Wójcik"],
  ["weiss soren", "Søren Weiß"],
  ["  DESIGN ", "Linh Đặng"],
  ["mobile engineer", "Søren Weiß"],
  ["lw@", "Łukasz Wójcik"],
  ["o’neill", "Sean O'Neill"],
])("finds one person for %p", (query, expectedName) => {
  expect(listNames(STAFF, query)).toEqual([expectedName]);
});

it.each([
  ["en", ["Ñato", "Nuria"]],
  ["es", ["Nuria", "Ñato"]],
])("sorts for the language %s", (language, expectedNames) => {
  const staff = ["Nuria", "Ñato"].map((fullName) => ({ ...STAFF[0], fullName }));

  expect(listNames(staff, "", language)).toEqual(expectedNames);
});
