import "react-native-gesture-handler/jestSetup";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import App from "../../src/App";
import ErrorState from "../../src/Components/page/ErrorState";
import ScannerField from "../../src/Device/ScannerField";
import Loading from "../../src/Components/page/Loading";
import { navigationRef } from "../../src/stores/navigation";
import { SCREENS } from "../../src/Routes/screens";
import { loadOtherScreens } from "../../src/Routes/useOtherScreens";
import { changeServer } from "../../src/stores/signIn";
import { queryClient } from "../../src/stores/queries";
import { closeCurrentShop } from "../../src/stores/currentShop";
import { useSession } from "../../src/stores/session";
import { sandbox } from "./hardware/fileSystem";

// The real app on React Native's own components and the phone's adapters, against the demo server.

jest.mock("react-native-nitro-modules", () => require("./hardware/nitro"));
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
    require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));

const PATIENCE = { timeout: 60_000 };
let server;

const startDemo = async () => {
    const env = { PORT: "0", DATA_DIR: `${sandbox}/server`, LOG_LEVEL: "silent" };
    server = spawn(process.execPath, ["bin/shop-pos.js", "--demo"], { env });
    let printed = "";
    while (!/running at \S+\n/.test(printed)) printed += (await once(server.stdout, "data"))[0];
    return /running at (\S+)/.exec(printed)[1];
};

afterAll(async () => {
    await closeCurrentShop();
    server.kill();
});

const paramsFor = async ({ db }) => {
    const first = async (table, where = "1") =>
        (await db.get(`SELECT id FROM ${table} WHERE ${where}`)).id;
    const customer = await first("contacts", "kind = 'customer' AND balance > 0");
    const product = { productId: await first("products") };
    const sale = await first("documents", "kind = 'sale'");
    const forAll = (names, params) => Object.fromEntries(names.map(name => [name, params]));
    return {
        ...forAll(["Contacts", "Ageing", "ContactImport", "Duplicates"], { kind: "customer" }),
        ...forAll(["Contact", "ContactHistory", "Statement", "ContactEdit", "ContactMerge"], {
            id: customer,
        }),
        ...forAll(["Adjust", "Transfer", "Convert", "Receive"], product),
        ...forAll(["Payment", "AdjustBalance", "Debt"], { contactId: customer }),
        PaymentReceipt: { id: await first("documents", "kind = 'payment'") },
        Delivery: { id: await first("documents", "kind = 'delivery'") },
        SupplierReturn: { supplierId: await first("contacts", "kind = 'supplier'") },
        Order: { id: await first("orders") },
        ...forAll(["Product", "ProductEdit"], { id: product.productId }),
        TillClose: { id: await first("documents", "kind = 'close'") },
        UncostedSales: { from: "2020-01-01", to: "2099-12-31" },
        Receipt: { id: sale },
        SaleReturn: { saleId: sale },
    };
};

const settled = () =>
    waitFor(() => {
        expect(queryClient.isFetching()).toBe(0);
        expect(screen.UNSAFE_queryAllByType(Loading)).toHaveLength(0);
    }, PATIENCE);

/** Text outside a Text draws in a browser, but crashes a phone. */
const looseText = (node, inText = false) =>
    typeof node === "string"
        ? [node].filter(() => !inText)
        : (node?.children ?? [node].flat().filter(() => Array.isArray(node))).flatMap(child =>
              looseText(child, inText || node.type === "Text"),
          );

test("the owner signs in and opens every screen", async () => {
    const url = await startDemo();
    // Data arrives from real SQLite and a real server, outside React's `act`.
    jest.spyOn(console, "error").mockImplementation(() => {});
    render(<App />);
    await waitFor(() => expect(useSession.getState().started).toBe(true), PATIENCE);
    await act(() => changeServer(url));
    fireEvent.press(await screen.findByText("Owner", {}, PATIENCE));
    await waitFor(() => expect(useSession.getState().shop?.historyReady).toBe(true), PATIENCE);
    await screen.findByText("Today's sales", {}, PATIENCE);
    await act(loadOtherScreens);
    const params = await paramsFor(useSession.getState().shop);

    for (const { name, component } of SCREENS.filter(one => one.name !== "Home")) {
        await act(async () => navigationRef.navigate(name, params[name]));
        await settled();
        expect({
            name,
            drawn: screen.UNSAFE_queryAllByType(component).length,
            errors: screen.UNSAFE_queryAllByType(ErrorState).map(state => state.props.error),
            looseText: looseText(screen.toJSON()),
            hearsScanner: screen.UNSAFE_queryAllByType(ScannerField).length > 0,
        }).toEqual({ name, drawn: 1, errors: [], looseText: [], hearsScanner: name === "Sell" });
        await act(async () => navigationRef.goBack());
    }
    const complaints = console.error.mock.calls.filter(([text]) => !/\bact\(/.test(text));
    expect(complaints).toEqual([]);
});
