// printer.js describes these functions.
import * as bluetooth from "./browser/bluetoothPrinter";
import * as serial from "./browser/serialPrinter";
import { bluetoothRefused, printerForgotten } from "./printerFailures";

const WAYS = { bluetooth, serial };

/** Opens the browser's own chooser. Gives nothing if the user closes it. */
const pick = (way, name) =>
    WAYS[way].pick(name).catch(error => {
        if (error.name === "NotFoundError") return null;
        throw ["SecurityError", "NotAllowedError"].includes(error.name)
            ? bluetoothRefused(error)
            : error;
    });

export const printerWays = () => Object.keys(WAYS).filter(way => navigator[way]);

export const findPrinters = async way => {
    const device = await pick(way);
    return device ? [{ way, id: device.id ?? way, name: device.name, picked: true }] : [];
};

export const reachPrinter = async ({ way, id, name }, { mayAsk }) => {
    const device = (await WAYS[way].recall(id, name)) ?? (mayAsk && (await pick(way, name)));
    if (!device) throw printerForgotten();
    return { open: () => WAYS[way].open(device), close: () => WAYS[way].close(device) };
};
