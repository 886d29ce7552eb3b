// Web Serial reaches a printer on a serial cable, or one that is paired by Bluetooth Classic.

/** What printers with a real serial port are set to when new. USB and Bluetooth ports ignore it. */
const BAUD_RATE = 9600;
const PACE = { pieceBytes: 512, bytesPerMs: Infinity };

const writers = new Map();

/** Ports have no name or id, so the site keeps its leave to use one port only. */
export const pick = async () => {
    const port = await navigator.serial.requestPort();
    for (const other of await navigator.serial.getPorts()) if (other !== port) await other.forget();
    return port;
};

export const recall = async () => (await navigator.serial.getPorts())[0];

export const open = async port => {
    if (!writers.has(port)) {
        await port.open({ baudRate: BAUD_RATE });
        writers.set(port, port.writable.getWriter());
    }
    return { ...PACE, write: bytes => writers.get(port).write(bytes) };
};

export const close = async port => {
    const writer = writers.get(port);
    writers.delete(port);
    await writer?.abort().catch(() => {});
    writer?.releaseLock();
    await port.close();
};
