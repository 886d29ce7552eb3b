import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { encode } from "fast-png";
import { PermissionsAndroid, PixelRatio, Platform } from "react-native";
import { findPrinters, printerWays } from "../../src/Device/printer";
import { rollRows } from "../../src/Paper/roll";
import { runPrinter, usePrinter } from "../../src/Printing/receiptPrinter";
import Easel from "../../src/Screens/printing/Easel";
import { readEscPos } from "../support/escPos.cjs";
import { air, bluetooth } from "./hardware/bluetooth";
import { services } from "./hardware/services";

jest.mock("@react-native-async-storage/async-storage", () =>
    require("@react-native-async-storage/async-storage/jest"),
);
// Metro picks one of these files for each platform, and Jest always picks the one for iOS.
jest.mock("../../src/Device/printer", () => {
    const files = { android: "printer.js", ios: "printer.ios.js" };
    const file = () => `../../src/Device/${files[require("react-native").Platform.OS]}`;
    return new Proxy({}, { get: (_, name) => jest.requireActual(file())[name] });
});

const slip = (name, amount = "$3.00") => [
    rollRows({
        business: { name: "Corner Store" },
        table: { columns: [], rows: [[name, "2 kg", "$1.50", amount]] },
        totals: [{ label: "Total", value: amount, strong: true }],
    }),
];
const LONG = slip("Rice ".repeat(600));

/** Lets the printer's pauses and time limits pass, and gives the code of the failure, if any. */
const outcomeOf = async (promise, ms = 20_000) => {
    const outcome = promise.then(
        () => "printed",
        error => error.code ?? error,
    );
    await act(() => jest.advanceTimersByTimeAsync(ms));
    return outcome;
};

beforeAll(() => jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] }));

describe.each(["android", "ios"])("on %s", os => {
    let asked;
    beforeEach(async () => {
        jest.replaceProperty(Platform, "OS", os);
        jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
        jest.spyOn(PermissionsAndroid, "check").mockImplementation(async () => air.allowed);
        asked = jest.spyOn(PermissionsAndroid, "request").mockClear().mockResolvedValue("denied");
        air.reset();
        const [printer] = await findPrinters(printerWays()[0]);
        usePrinter.setState({ printer, width: "58" });
    });

    test("the printer is found, prints, opens the drawer, and is then left free", async () => {
        expect(usePrinter.getState().printer.name).toBe("MPT-II");
        const job = runPrinter({ parts: slip("Mama’s rice"), drawer: true });
        expect(await outcomeOf(job, 1000)).toBe("printed");
        const { text, commands } = readEscPos(air.received);
        expect(text.trimEnd().split("\n")).toEqual([
            "          Corner Store",
            "--------------------------------",
            "Mama's rice",
            "2 kg x $1.50               $3.00",
            "--------------------------------",
            "Total                      $3.00",
        ]);
        expect([commands[0], commands[1], commands.at(-1)]).toEqual([
            "cashdraw",
            "initialize",
            "cut",
        ]);
        expect(air.connected).toBe(true);
        await jest.advanceTimersByTimeAsync(20_000);
        expect(air.connected).toBe(false);
    });

    test("a refused permission sends nothing, and is never asked for after a sale", async () => {
        air.allowed = false;
        const parts = slip("Rice");
        expect(await outcomeOf(runPrinter({ parts, mayAsk: false }))).toBe("bluetoothRefused");
        expect(asked).not.toHaveBeenCalled();
        expect(await outcomeOf(runPrinter({ parts }))).toBe("bluetoothRefused");
        expect(await outcomeOf(findPrinters())).toBe("bluetoothRefused");
        expect(air.received).toEqual([]);
    });

    test("Bluetooth or a printer that is off is named", async () => {
        const job = { parts: slip("Rice"), mayAsk: false };
        air.radioOn = false;
        expect(await outcomeOf(runPrinter(job))).toBe("bluetoothOff");
        expect(bluetooth.RNBluetoothClassic.requestBluetoothEnabled).not.toHaveBeenCalled();
        Object.assign(air, { radioOn: true, switchedOn: false });
        expect(await outcomeOf(runPrinter(job))).toBe("printerUnreachable");
    });

    test("a link that drops mid-receipt is reported, and the next try prints all of it", async () => {
        air.dropsAt = 2500;
        expect(await outcomeOf(runPrinter({ parts: LONG }))).toBe("printerDropped");
        expect(readEscPos(air.received).commands).not.toContain("cut");
        air.reset();
        expect(await outcomeOf(runPrinter({ parts: LONG }))).toBe("printed");
        expect(readEscPos(air.received).text.match(/Rice/g)).toHaveLength(600);
    });

    test("two receipts at once do not mix, also where no write is confirmed", async () => {
        air.characteristics[1].properties = { WriteWithoutResponse: "WriteWithoutResponse" };
        const both = [runPrinter({ parts: LONG }), runPrinter({ parts: slip("Oil") })];
        expect(await outcomeOf(Promise.all(both))).toBe("printed");
        expect(readEscPos(air.received).text).toMatch(/(Rice\s){600}[^]*Total[^]*Oil/);
    });

    test("a name that holds commands prints as text", async () => {
        await outcomeOf(runPrinter({ parts: slip("A\x1bp\x00B\x1dV\x00C\x10\x14\x01\x7f\x9b") }));
        const { text, commands } = readEscPos(air.received);
        expect(text).toContain("A p B V C\n");
        expect(text).toMatch(/^[ -~\n]+$/);
        expect(commands.filter(name => ["cashdraw", "cut"].includes(name))).toEqual(["cut"]);
    });

    test("a receipt with ₦ goes as a picture, and one cut short does not spoil the next", async () => {
        // Its left half is black. An iPhone's is a dot too wide here, and has 16 bits to a colour.
        const [width, height, Shades] =
            os === "ios" ? [385, 96, Uint16Array] : [384, 96, Uint8Array];
        const data = Shades.from({ length: width * height * 4 }, (_, n) =>
            n % 4 < 3 && (n >> 2) % width < 192 ? 0 : -1,
        );
        const png = encode({ width, height, data, depth: Shades.BYTES_PER_ELEMENT * 8 });
        jest.spyOn(services.RNViewShot, "captureRef").mockResolvedValue(
            Buffer.from(png).toString("base64"),
        );
        // A view has no native tag in Jest.
        jest.spyOn(require("react-native"), "findNodeHandle", "get").mockReturnValue(() => 7);
        render(<Easel />);
        const printPicture = async () => {
            const job = runPrinter({ parts: slip("Garri", "₦300") });
            await act(() => jest.advanceTimersByTimeAsync(1000));
            const total = screen.getByText("Total", { includeHiddenElements: true });
            expect(total).toHaveStyle({ fontSize: 24 / PixelRatio.get() });
            fireEvent(total, "layout");
            return outcomeOf(job);
        };

        expect(await printPicture()).toBe("printed");
        const { text, dots } = readEscPos(air.received);
        expect(text.trim()).toBe("");
        expect(dots).toEqual(Array(96).fill("#".repeat(192) + " ".repeat(192)));

        Object.assign(air, { received: [], dropsAt: 100 });
        expect(await printPicture()).toBe("printerDropped");
        air.dropsAt = Infinity;
        await outcomeOf(runPrinter({ parts: slip("Rice") }));
        expect(readEscPos(air.received).text).toMatch(/^ +Corner Store\n-+\nRice/);
    });
});
