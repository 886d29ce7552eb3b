import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import DateInput from "../../src/Device/DateInput";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();
afterEach(jest.restoreAllMocks);

test("Android opens its dialog on the day shown, in local time", () => {
    jest.replaceProperty(Platform, "OS", "android");
    render(<DateInput label="Expiry" value="2027-03-01" min="2027-01-01" onChange={onChange} />);
    fireEvent.press(screen.getByRole("button", { name: "Expiry" }));

    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog).toMatchObject({
        value: new Date(2027, 2, 1),
        minimumDate: new Date(2027, 0, 1),
    });
    dialog.onValueChange({}, new Date(2027, 11, 31, 23, 59));
    expect(onChange).toHaveBeenLastCalledWith("2027-12-31");
});

test("iOS starts an empty field on the nearest allowed day, then shows its picker", () => {
    const field = value => (
        <DateInput label="Due" value={value} max="2020-02-29" onChange={onChange} />
    );
    render(field(null));
    fireEvent.press(screen.getByRole("button", { name: "Due" }));
    expect(onChange).toHaveBeenLastCalledWith("2020-02-29");

    screen.rerender(field("2020-02-29"));
    fireEvent(screen.getByLabelText("Due"), "valueChange", {}, new Date(2020, 1, 3));
    expect(onChange).toHaveBeenLastCalledWith("2020-02-03");
});
