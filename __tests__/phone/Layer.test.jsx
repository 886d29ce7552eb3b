import { act, render, screen } from "@testing-library/react-native";
import { Modal, Text, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import Layer from "../../src/Components/sheets/Layer";

// React Native's preset stands in for iOS.

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
    await wait();
    jest.useRealTimers();
});

const wait = (ms = 1000) => act(() => jest.advanceTimersByTimeAsync(ms));
const layer = (name, inner) => (
    <Layer key={name}>
        <Text>{name}</Text>
        {inner}
    </Layer>
);

test("a layer that replaces another is presented only after that one has gone", async () => {
    render(<View>{layer("Cart")}</View>);
    await wait(0);
    expect(screen.queryByText("Cart")).not.toBeNull();
    screen.rerender(<View>{layer("Pay")}</View>);
    await wait(0);
    expect(screen.queryByText("Pay")).toBeNull();
    await wait();
    expect(screen.queryByText("Pay")).not.toBeNull();
});

test("a layer inside another is no second Modal, and waits for the first to show", async () => {
    render(layer("Customers", layer("New customer")));
    await wait();
    expect(screen.queryByText("New customer")).toBeNull();
    act(() => screen.UNSAFE_getByType(Modal).props.onShow());
    expect(screen.queryByText("New customer")).not.toBeNull();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    expect(screen.UNSAFE_getAllByType(FullWindowOverlay)).toHaveLength(1);
});
