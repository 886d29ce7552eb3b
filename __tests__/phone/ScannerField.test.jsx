import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import ScannerField from "../../src/Device/ScannerField";

test("the scanner's field takes the focus only from nobody, with no keyboard, and hands each code on", () => {
    jest.useFakeTimers();
    const focused = jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({});
    const onScan = jest.fn();
    render(<ScannerField onScan={onScan} />);
    const { focus, clear } = screen.UNSAFE_getByType(TextInput).instance;
    const field = screen.getByTestId("scanner field", { includeHiddenElements: true });
    expect(field.props.showSoftInputOnFocus).toBe(false);

    act(() => jest.advanceTimersByTime(1000));
    expect(focus).not.toHaveBeenCalled();
    focused.mockReturnValue(null);
    act(() => jest.advanceTimersByTime(1000));
    expect(focus).toHaveBeenCalled();

    for (const text of ["4006381333931", " "])
        fireEvent(field, "submitEditing", { nativeEvent: { text } });
    expect(onScan.mock.calls).toEqual([["4006381333931"]]);
    expect(clear).toHaveBeenCalledTimes(2);
    jest.useRealTimers();
});
