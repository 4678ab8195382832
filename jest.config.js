// A zone with clock changes, so that date code which depends on the zone fails.
process.env.TZ = "Europe/Paris";

const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "standard-navigation",
];

const buildProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/tests"],
  testMatch: ["<rootDir>/tests/**/*.test.js"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
});

module.exports = {
  projects: ["ios", "android"].map(buildProject),
  maxWorkers: 2,
  // The first test of a run also compiles the React Native modules that load lazily.
  testTimeout: 120_000,
};
