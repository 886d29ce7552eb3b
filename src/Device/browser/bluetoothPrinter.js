import { noBluetooth, notAPrinter } from "../printerFailures";
import { PRINTER_SERVICES, UNCONFIRMED_BYTES_PER_MS } from "../printerServices";

// A page is not told a packet's size. A confirmed write may span several, and any packet holds 20 bytes.
const CONFIRMED = { pieceBytes: 100, bytesPerMs: Infinity };
const UNCONFIRMED = { pieceBytes: 20, bytesPerMs: UNCONFIRMED_BYTES_PER_MS };

let picked = null;

export const pick = async name => {
    if (!(await navigator.bluetooth.getAvailability())) throw noBluetooth();
    picked = await navigator.bluetooth.requestDevice({
        ...(name ? { filters: [{ name }] } : { acceptAllDevices: true }),
        optionalServices: PRINTER_SERVICES.map(known => known.service),
    });
    return picked;
};

/** Most browsers forget a device when the page reloads, and give it a new id when it is picked again. */
export const recall = async (id, name) => {
    const devices = [picked, ...((await navigator.bluetooth.getDevices?.()) ?? [])].filter(Boolean);
    return devices.find(one => one.id === id) ?? devices.find(one => one.name === name);
};

export const open = async device => {
    const server = await device.gatt.connect();
    for (const { service, characteristic } of PRINTER_SERVICES) {
        try {
            const found = await (
                await server.getPrimaryService(service)
            ).getCharacteristic(characteristic);
            return found.properties.write
                ? { ...CONFIRMED, write: bytes => found.writeValueWithResponse(bytes) }
                : { ...UNCONFIRMED, write: bytes => found.writeValueWithoutResponse(bytes) };
        } catch (error) {
            if (error.name !== "NotFoundError") throw error;
        }
    }
    throw notAPrinter();
};

export const close = async device => device.gatt.disconnect();
