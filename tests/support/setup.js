import "react-native-gesture-handler/jestSetup";
import MockNativeMethods from "@react-native/jest-preset/jest/MockNativeMethods";
import AsyncStorage from "@react-native-async-storage/async-storage";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// The dropdown opens only once it has measured itself.
MockNativeMethods.measureInWindow.mockImplementation((callback) => callback(16, 100, 300, 48));

// The real sheet never finishes closing without native layout. The end-to-end tests use it.
jest.mock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/mock"));

beforeEach(async () => {
  // A Tuesday.
  jest.useFakeTimers({ now: new Date("2027-03-09T10:00:00Z") });
  await AsyncStorage.clear();
});
