import "@shopify/flash-list/jestSetup";
import { act, render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";
import PagedList from "../../src/Components/lists/PagedList";
import "../../src/Config/i18n";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const Cell = props => <View testID={`cell ${props.index}`} {...props} />;
const listOf = length => (
    <PagedList
        items={Array.from({ length }, (_, id) => ({ id }))}
        renderItem={({ id }) => <Text>{`Row ${id}`}</Text>}
        CellRendererComponent={Cell}
    />
);
const rows = () => screen.queryAllByText(/^Row/).map(row => row.props.children);
const rowsUpTo = length => Array.from({ length }, (_, id) => `Row ${id}`);

test("a row's size may arrive after a search has taken the row away", async () => {
    render(listOf(12));
    await settle();
    const { onLayout } = screen.getByTestId("cell 4").props;
    screen.rerender(listOf(9));
    await act(() => onLayout({ nativeEvent: { layout: { width: 360, height: 80 } } }));
    expect(rows()).toEqual(rowsUpTo(9));
});

test("a list with room left after its first rows shows the next ones with them", () => {
    render(listOf(10));
    expect(rows()).toEqual(rowsUpTo(10));
});
