// iOS opens Bluetooth Classic only to licensed accessories, so printers are reached by Low Energy.
// printer.js describes these functions.
import pTimeout from "p-timeout";
import Bluetooth from "react-native-ble-manager";
import { bluetoothOff, bluetoothRefused, noBluetooth, notAPrinter } from "./printerFailures";
import { fullUuid, PRINTER_SERVICES, UNCONFIRMED_BYTES_PER_MS } from "./printerServices";

const SCAN_SECONDS = 4;
/** The state stays unknown while iOS asks the user for permission. */
const ANSWER_MS = 60_000;
const UNSETTLED = ["unknown", "resetting"];
const FAILURES = { unauthorized: bluetoothRefused, unsupported: noBluetooth };

/** The first of the library's events that is `wanted`, of those that follow `cause`. */
const nextEvent = async (name, cause, wanted = () => true) => {
    let listener;
    const event = new Promise(resolve => {
        listener = Bluetooth[name](data => wanted(data) && resolve(data));
    });
    try {
        await cause();
        return await pTimeout(event, { milliseconds: ANSWER_MS, message: bluetoothOff() });
    } finally {
        listener.remove();
    }
};

const getReady = async () => {
    // Starting again would replace the manager, and lose what it has connected.
    if (!(await Bluetooth.isStarted())) await Bluetooth.start({ showAlert: false });
    const { state } = await nextEvent(
        "onDidUpdateState",
        () => Bluetooth.checkState(),
        event => !UNSETTLED.includes(event.state),
    );
    if (state !== "on") throw (FAILURES[state] ?? bluetoothOff)();
};

const advertisesPrinting = ({ advertising }) =>
    PRINTER_SERVICES.some(({ service }) =>
        advertising?.serviceUUIDs?.map(fullUuid).includes(service),
    );

export const printerWays = () => ["nearby"];

/** Not every printer advertises its service, so whatever has a name is listed after those that do. */
export const findPrinters = async way => {
    await getReady();
    await nextEvent("onStopScan", () => Bluetooth.scan({ seconds: SCAN_SECONDS }));
    return (await Bluetooth.getDiscoveredPeripherals())
        .sort((a, b) => advertisesPrinting(b) - advertisesPrinting(a))
        .map(({ id, name, advertising }) => ({ way, id, name: name ?? advertising?.localName }))
        .filter(printer => printer.name);
};

const open = async id => {
    await Bluetooth.connect(id);
    const { characteristics } = await Bluetooth.retrieveServices(id);
    const found = PRINTER_SERVICES.map(known =>
        characteristics.find(
            one =>
                fullUuid(one.service) === known.service &&
                fullUuid(one.characteristic) === known.characteristic,
        ),
    ).find(Boolean);
    if (!found) throw notAPrinter();
    const { service, characteristic, properties } = found;
    const method = properties.Write ? "write" : "writeWithoutResponse";
    // The library can split a long write itself, but after a drop it sends the rest with the next one.
    const pieceBytes = await Bluetooth.getMaximumWriteValueLengthForWithoutResponse(id);
    return {
        pieceBytes,
        bytesPerMs: properties.Write ? Infinity : UNCONFIRMED_BYTES_PER_MS,
        write: bytes => Bluetooth[method](id, service, characteristic, [...bytes], pieceBytes),
    };
};

export const reachPrinter = async ({ id }) => {
    await getReady();
    return { open: () => open(id), close: () => Bluetooth.disconnect(id) };
};
