// Bluetooth Low Energy has no standard for printing. These are the services that receipt printers'
// radio modules offer, each with the characteristic that takes the bytes.

/** Writes a 16-bit id such as "18f0" out in full. */
export const fullUuid = uuid =>
    uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;

export const PRINTER_SERVICES = [
    ["18f0", "2af1"],
    ["49535343-fe7d-4ae5-8fa9-9fafd205e455", "49535343-8841-43f4-a8d4-ecbe34729bb3"],
    ["e7810a71-73ae-499d-8c15-faa9aef0c3f2", "bef8d6c9-9c21-4c9e-b632-bd58c1009f9f"],
    ["ff00", "ff02"],
    ["ffe0", "ffe1"],
].map(uuids => ({ service: fullUuid(uuids[0]), characteristic: fullUuid(uuids[1]) }));

/** The pace for a printer that does not confirm each write, and drops what comes too fast. */
export const UNCONFIRMED_BYTES_PER_MS = 4;
