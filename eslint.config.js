const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const DATA_FEATURES = ["auth", "workbooks", "sync"];
// The features that each feature may import, and only through their index.js.
const FEATURE_DEPENDENCIES = {
  settings: [],
  auth: [],
  workbooks: ["auth"],
  sync: ["auth", "workbooks"],
  leave: DATA_FEATURES,
  absences: DATA_FEATURES,
  directory: DATA_FEATURES,
  team: DATA_FEATURES,
  workbookAdmin: DATA_FEATURES,
};
const BASE_LAYER = ["api", "components", "domain", "i18n", "services", "theme"];
const TOP_LAYER = ["App.js", "navigators", "redux", "screens"];

const getSourcePaths = (names) => names.map((name) => `./src/${name}`);

const restrictFeatures = (names, allowedFeatures) => ({
  target: getSourcePaths(names),
  from: "./src/features",
  except: allowedFeatures,
});
const getIndexPath = (feature) => `./${feature}/index.js`;

const importZones = [
  { target: "./src", from: ["./dev", "./tests"] },
  { target: getSourcePaths([...BASE_LAYER, "features"]), from: getSourcePaths(TOP_LAYER) },
  restrictFeatures(BASE_LAYER, []),
  restrictFeatures(TOP_LAYER, Object.keys(FEATURE_DEPENDENCIES).map(getIndexPath)),
  ...Object.entries(FEATURE_DEPENDENCIES).map(([feature, dependencies]) =>
    restrictFeatures([`features/${feature}`], [`./${feature}`, ...dependencies.map(getIndexPath)]),
  ),
];

// Node has these, so no test would notice that the phone's engine does not.
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "crypto", property: "randomUUID" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "RelativeTimeFormat" },
];

module.exports = defineConfig([
  globalIgnores([
    "android",
    "ios",
    "build",
    "server",
    "**/.expo",
    "**/dist",
    "src/api/schema.d.ts",
  ]),
  expoConfig,
  {
    rules: {
      curly: ["error", "multi-line"],
      "import/newline-after-import": "error",
      "import/no-named-as-default-member": "off",
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true } }],
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["src/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-restricted-properties": ["error", ...MISSING_IN_HERMES],
    },
  },
  { ignores: ["src/**"], languageOptions: { globals: globals.node } },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
]);
