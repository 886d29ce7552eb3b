import pLimit from "p-limit";
import pTimeout from "p-timeout";
import { DeviceError } from "../Device/DeviceError";
import { reachPrinter } from "../Device/printer";
import { printerDropped, printerUnreachable } from "../Device/printerFailures";
import { slicesOf } from "../Rules/lists";

/** iOS would wait for ever for a printer that is switched off. */
const ANSWER_MS = 15_000;
/** A printer serves one device at a time. Closing at once would lose what is still on its way. */
const IDLE_MS = 10_000;

const inTurn = pLimit(1);
let idle = null;
let cutShort = false;

const within = (promise, failure) =>
    pTimeout(promise, { milliseconds: ANSWER_MS }).catch(error => {
        throw error instanceof DeviceError ? error : failure(error);
    });

const hangUp = port => within(port.close(), printerDropped).catch(() => {});

const senderFor = ({ write, pieceBytes, bytesPerMs }) => {
    let readyAt = 0;
    return async bytes => {
        for (const piece of slicesOf(bytes, pieceBytes)) {
            const waitMs = readyAt - performance.now();
            if (waitMs >= 1) await new Promise(resolve => setTimeout(resolve, waitMs));
            cutShort = true;
            readyAt = performance.now() + piece.length / bytesPerMs;
            await within(write(piece), printerDropped);
        }
    };
};

/**
 * Connects to `printer` and runs `job(send, { afterDrop })`, one job at a time. `afterDrop` says that the
 * job before did not reach its end. Unless it `mayAsk`, no dialog opens.
 */
export const withPrinter = (printer, { mayAsk }, job) =>
    inTurn(async () => {
        const port = await reachPrinter(printer, { mayAsk });
        clearTimeout(idle?.timer);
        if (idle && idle.id !== printer.id) await hangUp(idle.port);
        idle = null;
        try {
            const send = senderFor(await within(port.open(), printerUnreachable));
            await job(send, { afterDrop: cutShort });
            cutShort = false;
        } catch (error) {
            await hangUp(port);
            throw error;
        }
        const timer = setTimeout(
            () => inTurn(() => idle?.timer === timer && hangUp(port)),
            IDLE_MS,
        );
        idle = { id: printer.id, port, timer };
    });
