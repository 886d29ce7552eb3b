import { once } from "node:events";
import { Readable } from "node:stream";
import { ZipArchive } from "archiver";
import { stringify } from "csv-stringify/sync";
import { asCell } from "../../src/Rules/spreadsheet.js";
import { readRow } from "../books/openBooks.js";
import { gatherFacts, openReader } from "./reading.js";
import { sheetsOf } from "./sheets.js";

const LINES_AT_ONCE = 500;

const csv = lines => stringify(lines, { record_delimiter: "windows", quoted_match: /[\r\n;]/ });

async function* csvOf(reader, sheet) {
    // The byte order mark is how a spreadsheet learns that the text is UTF-8.
    yield "\ufeff";
    let lines = null;
    for await (const record of sheet.rows ? reader.rows(sheet.rows) : reader.documents()) {
        if (sheet.kinds && !sheet.kinds.includes(record.kind)) continue;
        for (const line of sheet.lines(record)) {
            lines ??= [Object.keys(line)];
            lines.push(Object.values(line).map(asCell));
        }
        if (lines?.length >= LINES_AT_ONCE) yield csv(lines.splice(0));
    }
    if (lines) yield csv(lines);
}

/** A ZIP of all a business's data. It is made as it is read, so memory does not grow with sales. */
export const exportBusiness = async (store, businessId) => {
    const business = await readRow(store, store.db, businessId, "business", businessId);
    const reader = await openReader(store, businessId);
    const archive = new ZipArchive({ zlib: { level: 3 } });
    const abandoned = new AbortController();
    archive.once("close", () => abandoned.abort());

    const add = (source, entry) => {
        archive.append(source, entry);
        return once(archive, "entry", { signal: abandoned.signal });
    };

    const fill = async () => {
        const sheets = sheetsOf(business, await gatherFacts(reader));
        for (const [name, sheet] of Object.entries(sheets)) {
            const source = Readable.from(csvOf(reader, sheet), { objectMode: false });
            source.once("error", error => archive.destroy(error));
            await add(source, { name: `${name}.csv` });
        }
        for await (const { id, bytes } of reader.photos()) {
            await add(bytes, { name: `photos/${id}.jpg`, store: true });
        }
        await archive.finalize();
    };
    fill().catch(error => archive.destroy(error));
    return archive;
};
