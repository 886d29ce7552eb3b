import { writeFileSync } from "node:fs";
import { encode } from "fast-png";
import escPos from "./escPos.cjs";

/** Runs in the page: one printer behind both Web Bluetooth and Web Serial, steered by `window.printer`. */
const standIn = () => {
    const printer = { allowed: true, switchedOn: true, dropsAt: null, received: [], choosers: 0 };
    const fail = name => Promise.reject(new DOMException(name, name));
    const take = async bytes => {
        const room = (printer.dropsAt ?? Infinity) - printer.received.length;
        printer.received.push(...bytes.slice(0, room));
        if (bytes.length > room) await fail("NetworkError");
    };
    const chooser = async choice => {
        printer.choosers++;
        return printer.allowed ? choice : fail("SecurityError");
    };

    let granted = [];
    const characteristic = { properties: { write: true }, writeValueWithResponse: take };
    const service = { getCharacteristic: async () => characteristic };
    const getPrimaryService = async uuid => {
        if (!granted.includes(uuid)) return fail("SecurityError");
        return uuid.startsWith("49535343") ? service : fail("NotFoundError");
    };
    const gatt = {
        async connect() {
            if (printer.switchedOn) return { getPrimaryService };
            await new Promise(resolve => (printer.giveUp = resolve));
            return fail("NetworkError");
        },
        disconnect() {},
    };
    const bluetooth = {
        getAvailability: async () => true,
        requestDevice({ optionalServices }) {
            granted = optionalServices;
            return chooser({ id: String(Math.random()), name: "MPT-II", gatt });
        },
    };

    const port = {
        async open() {
            if (port.writable) await fail("InvalidStateError");
            port.writable = new WritableStream({ write: take });
        },
        async close() {
            if (port.writable.locked) throw new TypeError("Cannot close a locked stream");
            port.writable = null;
        },
    };
    const serial = { requestPort: () => chooser(port), getPorts: async () => [port] };

    window.printer = printer;
    Object.defineProperties(navigator, {
        bluetooth: { value: bluetooth },
        serial: { value: serial },
    });
};

export const attachPrinter = async page => {
    await page.addInitScript(standIn);
    await page.evaluate(standIn);
};

export const setPrinter = (page, changes) =>
    page.evaluate(given => void Object.assign(window.printer, given), changes);

const savePrint = (name, { text, dots }) => {
    writeFileSync(`${process.env.SHOTS}/${name}.txt`, text);
    if (dots.length === 0) return;
    const data = Uint8Array.from(dots.join(""), dot => (dot === "#" ? 0 : 255));
    const png = encode({ width: dots[0].length, height: dots.length, channels: 1, data });
    writeFileSync(`${process.env.SHOTS}/${name}.png`, png);
};

/** Waits for the cut, and reads the slip. It is saved as `name` in the folder that SHOTS names. */
export const tearOff = async (page, name) => {
    await page.waitForFunction(() => /29,86,1(,10)?$/.test(window.printer.received.slice(-4)));
    const slip = escPos.readEscPos(await page.evaluate(() => window.printer.received.splice(0)));
    if (process.env.SHOTS) savePrint(name, slip);
    return slip;
};
