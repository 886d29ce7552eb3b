import { existsSync } from "node:fs";
import { sql } from "kysely";
import { OperatorError } from "../OperatorError.js";
import { requireMasterKey } from "../storage/masterKey.js";
import { MIGRATIONS } from "../storage/migrations.js";
import { backendOf, openVault } from "../storage/openVault.js";
import { LASTING_TABLES } from "../storage/tables.js";
import { verifySealedFile, writeSealedFile } from "./sealedFile.js";

const rowsPerPage = table => (table === "photos" ? 4 : 200);

async function* pagesOf(trx, table, key) {
    const tuple = parts => sql`(${sql.join(parts)})`;
    const ordered = key
        .reduce((query, column) => query.orderBy(column), trx.selectFrom(table))
        .selectAll()
        .limit(rowsPerPage(table));

    let page = await ordered.execute();
    while (page.length > 0) {
        yield page;
        const last = key.map(column => page.at(-1)[column]);
        page = await ordered.where(tuple(key.map(sql.ref)), ">", tuple(last)).execute();
    }
}

const toPortable = row => (row.sealed ? { ...row, sealed: row.sealed.toString("base64") } : row);

async function* linesOf(trx, counts) {
    yield `${JSON.stringify({ formatVersion: MIGRATIONS.length, madeAt: Date.now() })}\n`;
    for (const [table, key] of Object.entries(LASTING_TABLES)) {
        counts[table] = 0;
        for await (const page of pagesOf(trx, table, key)) {
            counts[table] += page.length;
            yield `${JSON.stringify({ table, rows: page.map(toPortable) })}\n`;
        }
    }
}

/** Writes one moment of the database to a new encrypted file. Resolves to the rows per table. */
export const backUp = async (settings, file) => {
    if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
    if (!(await backendOf(settings).holdsData())) {
        throw new OperatorError("There is no database to back up. Check DATA_DIR or DATABASE_URL.");
    }
    const masterKey = requireMasterKey(settings);
    const vault = await openVault(settings);
    const counts = {};
    try {
        await vault.snapshot(trx => writeSealedFile(file, masterKey, linesOf(trx, counts)));
    } finally {
        await vault.close();
    }
    await verifySealedFile(file, masterKey);
    return counts;
};
