// Android. Many cheap receipt printers speak only Bluetooth Classic, and the rest speak it as well.
// The phone's own settings pair them, so the app neither scans nor asks for the location.
import { fromByteArray } from "base64-js";
import { PermissionsAndroid, Platform } from "react-native";
import Bluetooth from "react-native-bluetooth-classic";
import { bluetoothOff, bluetoothRefused, noBluetooth } from "./printerFailures";

const ANDROID_12 = 31;
/** Bluetooth's major classes for computers, phones, headsets and watches. Printers claim many others. */
const NEVER_PRINTERS = [0x100, 0x200, 0x400, 0x700];
// A write ends once the phone has buffered it, so the pace is kept to what a small printer takes in.
const PACE = { pieceBytes: 2048, bytesPerMs: 16 };

/** Without its permission the library throws on its own thread, which would close the app. */
const getReady = async mayAsk => {
    if (!(await Bluetooth.isBluetoothAvailable())) throw noBluetooth();
    const { PERMISSIONS, RESULTS } = PermissionsAndroid;
    const allowed =
        Platform.Version < ANDROID_12 ||
        (await PermissionsAndroid.check(PERMISSIONS.BLUETOOTH_CONNECT)) ||
        (mayAsk &&
            (await PermissionsAndroid.request(PERMISSIONS.BLUETOOTH_CONNECT)) === RESULTS.GRANTED);
    if (!allowed) throw bluetoothRefused();
    const on =
        (await Bluetooth.isBluetoothEnabled()) ||
        (mayAsk && (await Bluetooth.requestBluetoothEnabled().catch(() => false)));
    if (!on) throw bluetoothOff();
};

/** The ways in which this device can look for a printer. */
export const printerWays = () => ["paired"];

/** The printers, as `{ way, id, name }`, that the user may choose from. */
export const findPrinters = async way => {
    await getReady(true);
    return (await Bluetooth.getBondedDevices())
        .filter(device => device.type !== "LOW_ENERGY")
        .filter(device => !NEVER_PRINTERS.includes(device.deviceClass?.majorClass))
        .map(({ address, name }) => ({ way, id: address, name }));
};

/**
 * Gets leave to use a printer, by asking the user if it `mayAsk`. The result's `open()` connects, also
 * when already connected, and gives `{ write, pieceBytes, bytesPerMs }`. Its `close()` disconnects.
 */
export const reachPrinter = async ({ id }, { mayAsk }) => {
    await getReady(mayAsk);
    return {
        async open() {
            await Bluetooth.connectToDevice(id);
            const write = bytes => Bluetooth.writeToDevice(id, fromByteArray(bytes), "base64");
            return { ...PACE, write };
        },
        close: () => Bluetooth.disconnectFromDevice(id),
    };
};
