import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import "../../src/i18n";
import DatePicker from "../../src/services/DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

const RANGE = { startDate: "2027-01-01", endDate: "2028-12-31" };

const openNativePicker = (onChange) => {
  render(<DatePicker value="2027-06-07" range={RANGE} onChange={onChange} onClose={jest.fn()} />);
  return Platform.OS === "android"
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType("DateTimePicker").props;
};

it("opens on the date in the phone's own time zone", () => {
  expect(openNativePicker().value).toEqual(new Date(2027, 5, 7, 12));
});

it.each([0, 23])("reports the local date of a pick at hour %i", (hour) => {
  const onChange = jest.fn();

  openNativePicker(onChange).onValueChange({}, new Date(2027, 5, 8, hour));

  expect(onChange).toHaveBeenCalledWith("2027-06-08");
});
