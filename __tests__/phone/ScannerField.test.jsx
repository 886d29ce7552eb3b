import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import ScannerField from "../../src/Device/ScannerField";

/** Types `code` after what the field still `holds`, and presses Enter. */
const scan = (field, code, holds = "") => {
    for (let keys = 1; keys <= code.length; keys++)
        fireEvent.changeText(field, holds + code.slice(0, keys));
    fireEvent(field, "submitEditing", { nativeEvent: { text: holds + code } });
};

const findField = () => screen.getByTestId("scanner field", { includeHiddenElements: true });

test("the scanner's field takes the focus only from nobody, with no keyboard, and hands each code on", () => {
    jest.useFakeTimers();
    const focused = jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({});
    const onScan = jest.fn();
    render(<ScannerField onScan={onScan} />);
    const { focus, clear } = screen.UNSAFE_getByType(TextInput).instance;
    const field = findField();
    expect(field.props.showSoftInputOnFocus).toBe(false);

    act(() => jest.advanceTimersByTime(1000));
    expect(focus).not.toHaveBeenCalled();
    focused.mockReturnValue(null);
    act(() => jest.advanceTimersByTime(1000));
    expect(focus).toHaveBeenCalled();

    for (const text of ["4006381333931", " "]) scan(field, text);
    expect(onScan.mock.calls).toEqual([["4006381333931"]]);
    expect(clear).toHaveBeenCalledTimes(2);
    jest.useRealTimers();
});

test("each code counts once, whether or not the field was cleared in time for the next", () => {
    const onScan = jest.fn();
    render(<ScannerField onScan={onScan} />);
    scan(findField(), "1234");
    scan(findField(), "5678", "1234");
    scan(findField(), "5678");
    scan(findField(), "5678");
    scan(findField(), "56789");
    expect(onScan.mock.calls.flat()).toEqual(["1234", "5678", "5678", "5678", "56789"]);
});
