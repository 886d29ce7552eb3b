import { existsSync } from "node:fs";
import { OperatorError } from "../OperatorError.js";
import { requireMasterKey } from "../storage/masterKey.js";
import { MIGRATIONS } from "../storage/migrations/index.js";
import { backendOf, openVault } from "../storage/openVault.js";
import { pagesOf } from "../storage/pages.js";
import { LASTING_TABLES } from "../storage/tables.js";
import { writeSealedFile } from "./sealedFile.js";

const rowsPerPage = table => (table === "photos" ? 4 : 200);

const toPortable = row => (row.sealed ? { ...row, sealed: row.sealed.toString("base64") } : row);

async function* linesOf(trx, counts) {
    yield `${JSON.stringify({ formatVersion: MIGRATIONS.length, madeAt: Date.now() })}\n`;
    for (const [table, key] of Object.entries(LASTING_TABLES)) {
        counts[table] = 0;
        const all = trx.selectFrom(table).selectAll();
        for await (const page of pagesOf(all, key, rowsPerPage(table))) {
            counts[table] += page.length;
            yield `${JSON.stringify({ table, rows: page.map(toPortable) })}\n`;
        }
    }
}

/** Writes one moment of an open database to an encrypted file, and checks it. Resolves to the rows per table. */
export const writeBackup = async (vault, settings, file) => {
    const masterKey = requireMasterKey(settings);
    const counts = {};
    await vault.longSnapshot(trx => writeSealedFile(file, masterKey, linesOf(trx, counts)));
    return counts;
};

/** The same for the command line, which never replaces a file. */
export const backUp = async (settings, file) => {
    if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
    if (!(await backendOf(settings).holdsData())) {
        throw new OperatorError("There is no database to back up. Check DATA_DIR or DATABASE_URL.");
    }
    const vault = await openVault(settings);
    return writeBackup(vault, settings, file).finally(vault.close);
};
