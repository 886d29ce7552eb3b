import { party, parse } from "../../Rules/fields.js";
import { readFile } from "../../Files/reading/file.js";
import { previewRows } from "../../Files/reading/preview.js";
import { createRegister } from "../../Files/reading/register.js";
import { LIMITS } from "../../Rules/limits.js";
import { Refusal, insist } from "../../Rules/Refusal.js";
import { addContacts, contactKeys } from "../contacts/contacts.js";

export { IMPORT_FIELDS, REPEATABLE_FIELDS } from "../../Files/reading/columns.js";
export { IMPORT_LIMITS } from "../../Files/reading/limits.js";

const BUSY_MS = 30;

const letScreenDraw = () => new Promise(resolve => setTimeout(resolve, 0));

// Runs one of the rules' generators to its end, pausing often enough for the screen to stay alive.
const inSteps = async (steps, onProgress) => {
    let since = Date.now();
    for (;;) {
        const { done, value } = steps.next();
        if (done) return value;
        if (Math.abs(Date.now() - since) < BUSY_MS) continue;
        if (value !== undefined) onProgress?.(value);
        await letScreenDraw();
        since = Date.now();
    }
};

/** Reads a CSV, XLSX or vCard file from a Uint8Array. Throws a Refusal if it cannot be used. */
export const readContactFile = async ({ name, bytes }) => ({
    name,
    ...(await inSteps(readFile(bytes))),
});

/**
 * Says what importing `file` would do, and changes nothing. `onProgress` gets 0 to 1.
 *
 * Choices, all optional: `sheet` (an index), `headerLine` (null for no header), `columns` (a field
 * of IMPORT_FIELDS or null for each column), and the answer to each question under its `key`.
 *
 * Gives `{ kind, sheets, sheet, headerLine }` and:
 * - `columns`: `[{ heading, field, example }]`
 * - `questions`: `[{ key, code, params, message, options: [{ value, label }], answer }]`
 * - `blocker`: the reason why the import cannot start yet, or null
 * - `counts`: `{ new, existing, faulty }`, and `balances`: `{ owed, inCredit }` of the new rows
 * - `rows`: `[{ line, status, name, contact, reason }]`; on a new row, a reason is only a warning
 *
 * A reason is a Refusal's `{ code, params, field, message }`.
 */
export const previewImport = async (shop, { file, kind = "customer", onProgress, ...choices }) => {
    insist(shop.can("editContacts"), "forbidden");
    const existing = await contactKeys(shop, parse(party, kind));
    const { business } = shop;
    const steps = previewRows({ file, kind, business, today: shop.today(), existing, choices });
    return inSteps(steps, onProgress);
};

const addNewRows = async (shop, { preview: { kind, rows, blocker }, onProgress, signal }) => {
    if (blocker) throw Refusal.from(blocker);
    // The preview may be stale: it may have been run before, in whole or in part.
    const register = await inSteps(createRegister(await contactKeys(shop, kind)));
    const planned = rows.filter(row => row.status === "new").map(row => row.contact);
    let [done, added] = [0, 0];
    while (done < planned.length && !signal?.aborted) {
        const chunk = planned.slice(done, done + LIMITS.importChunk);
        const contacts = chunk.filter(contact => register.find(contact) === undefined);
        if (contacts.length > 0) await addContacts(shop, { kind, contacts });
        added += contacts.length;
        done += chunk.length;
        onProgress?.({ done, total: planned.length });
        await letScreenDraw();
    }
    return { added, skipped: done - added, stopped: done < planned.length };
};

const latestRuns = new WeakMap();

/**
 * Adds a preview's new rows, one outbox item per chunk, and gives `{ added, skipped, stopped }`.
 * `onProgress` gets `{ done, total }`, and an aborted `signal` stops it after the current chunk.
 */
export const runImport = (shop, options) => {
    // Runs take turns, so that a double tap finds the first run's contacts already there.
    const run = () => addNewRows(shop, options);
    const result = (latestRuns.get(shop) ?? Promise.resolve()).then(run, run);
    latestRuns.set(shop, result);
    return result;
};
