import { judgeEntries, readEntries, readSheets } from "../../Files/importing/preview.js";
import { isWritable } from "../../Rules/business/plans.js";
import { Refusal, insist } from "../../Rules/Refusal.js";
import { need, needHistory } from "../act.js";
import contacts from "./contacts.js";
import products from "./products.js";
import { giveWay, inSteps } from "./steps.js";

export { IMPORT_LIMITS } from "../../Files/reading/limits.js";

const KINDS = { customer: contacts, supplier: contacts, product: products };

/**
 * Reads a CSV, XLSX or vCard file from a Uint8Array, as a list of one `kind`: customer, supplier or
 * product. Throws a Refusal if it cannot be used.
 */
export const readImportFile = async (shop, { name, bytes, kind }) => {
    insist(Object.hasOwn(KINDS, kind), "invalid", { path: "kind" });
    return { name, kind, ...(await inSteps(shop, readSheets(bytes, kind))) };
};

// Each file's last reading and last preview are kept for as long as they hold.
const readings = new WeakMap();
const previews = new WeakMap();

const entriesOf = async (shop, job, onProgress) => {
    const { file, choices, ...rest } = job;
    const { picks, debtAge, ...ofLayout } = choices;
    const key = JSON.stringify([ofLayout, rest]);
    if (readings.get(file)?.key === key) return readings.get(file).reading;
    const reading = await inSteps(shop, readEntries(job), onProgress);
    readings.set(file, { key, reading });
    return reading;
};

const previewOf = async (shop, job, reading) => {
    const { file, choices } = job;
    const last = previews.get(file);
    if (last?.preview && last.reading === reading && last.choices === choices) return last.preview;
    const own = { reading, choices };
    previews.set(file, own);
    const unsubscribe = shop.subscribe(({ type }) => {
        if (type !== "change") return;
        unsubscribe();
        previews.delete(file);
    });
    const held = await KINDS[job.kind].readExisting(shop, job, reading.entries);
    own.preview = await inSteps(shop, judgeEntries(reading, { ...job, ...held }));
    return own.preview;
};

/**
 * Says what importing `file` would do, and changes nothing. `onProgress` gets 0 to 1, and
 * `locationId` is where stock goes unless the file says otherwise.
 *
 * `choices`, all optional: `sheet` (an index), `headerLine` (null for no header), `columns` (one of the
 * preview's `fields`, or null, for each column), the answer to each question under its `key`, and
 * `picks`: skip, update or add for each row to be checked, by its line.
 *
 * Gives `{ kind, sheets, sheet, headerLine }` and:
 * - `columns`: `[{ heading, field, example }]`
 * - `questions`: `[{ key, message, options: [{ value, label or word }], answer }]`
 * - `blocker`: the reason why the import cannot start yet, or null
 * - `rows`: `[{ line, status, name, notes, known, write }]`, with `counts` by status. `known` is the
 *   shop's own record, and `write` is what the row would change. `total` counts the rows that have one.
 *
 * A reason or a note is a Refusal's `{ code, params, field, message }`.
 */
export const previewImport = async (shop, options) => {
    const { file, choices = {}, locationId = shop.locations[0]?.id, onProgress } = options;
    const { kind } = file;
    need(shop, KINDS[kind].needs);
    needHistory(shop);
    const { business } = shop;
    const locations = shop.locations.filter(({ id }) =>
        isWritable(business, shop.allLocations, id),
    );
    const job = { file, kind, choices, business, locations, locationId, today: shop.today() };
    return previewOf(shop, job, await entriesOf(shop, job, onProgress));
};

const writeRows = async (shop, { onProgress, signal, ...request }) => {
    // If the shop has changed since the preview, the rows are judged against it afresh.
    const preview = await previewImport(shop, request);
    if (preview.blocker) throw Refusal.from(preview.blocker);
    const { chunk: size, write } = KINDS[preview.kind];
    // In the order of their ids, a chunk's rows share the pages of most indexes.
    const rows = preview.rows
        .filter(row => row.write)
        .sort((a, b) => (a.write.id < b.write.id ? -1 : 1));
    let done = 0;
    while (done < rows.length && !signal?.aborted) {
        const chunk = rows.slice(done, done + size);
        // An edit is stamped later than the version that it edits.
        const after = { at: Math.max(...chunk.map(({ known }) => known?.updatedAt ?? 0)) };
        await write(
            shop,
            preview,
            chunk.map(row => row.write),
            after,
        );
        done += chunk.length;
        onProgress?.({ done, total: rows.length });
        await giveWay(shop);
    }
    const changed = rows.slice(0, done).filter(row => row.write.id === row.known?.id).length;
    return { added: done - changed, changed, stopped: done < rows.length };
};

const latestRuns = new WeakMap();

/**
 * Does what `previewImport` shows for the same options, one outbox item per chunk, and gives `{ added,
 * changed, stopped }`. `onProgress` gets `{ done, total }`, and an aborted `signal` stops it after a chunk.
 */
export const runImport = (shop, options) => {
    // Runs take turns, so that a double tap finds the first run's rows already there.
    const run = () => writeRows(shop, options);
    const result = (latestRuns.get(shop) ?? Promise.resolve()).then(run, run);
    latestRuns.set(shop, result);
    return result;
};
