import { once } from "node:events";
import { Readable } from "node:stream";
import { ZipArchive } from "archiver";
import pLimit from "p-limit";
import { CSV_START } from "../../src/Files/spreadsheet.js";
import { openReader } from "./reading.js";
import { SHEET_NAMES } from "./sheets.js";
import { openSpool } from "./spool.js";
import { writeSheets } from "./writeSheets.js";

/** Each holds a database connection while it reads, and sync needs the rest. */
const READING_AT_ONCE = 2;

/**
 * Gives a function that streams a ZIP of a business as it stands at one moment. The records are
 * read once, at the server's pace, so a slow download holds no transaction open.
 */
export const createExporter = vault => {
    const inTurn = pLimit(READING_AT_ONCE);

    return async businessId => {
        const keys = await vault.keysFor(businessId);
        const abandoned = new AbortController();
        const { signal } = abandoned;
        const readerOn = db => openReader({ db, keys, businessId, signal });
        const spool = openSpool(signal);
        const archive = new ZipArchive({ zlib: { level: 3 } });
        const fail = error => archive.destroy(error);
        archive.once("close", () => abandoned.abort());

        const add = (source, entry) => {
            archive.append(source, entry);
            return once(archive, "entry", { signal });
        };

        async function* csvOf(name) {
            yield CSV_START;
            yield* spool.read(name);
        }

        const pack = async () => {
            for (const name of SHEET_NAMES) {
                const source = Readable.from(csvOf(name), { objectMode: false });
                await add(source.once("error", fail), { name: `${name}.csv` });
            }
            // A photo never changes, so it needs no snapshot.
            for await (const { id, bytes } of readerOn(vault.db).photos()) {
                await add(bytes, { name: `photos/${id}.jpg`, store: true });
            }
            archive.finalize().catch(fail);
        };

        const write = () => vault.longSnapshot(trx => writeSheets(readerOn(trx), spool));
        Promise.all([inTurn(write).catch(fail), pack().catch(fail)])
            .then(spool.close)
            .catch(fail);
        return archive;
    };
};
