import { sql } from "kysely";
import { OperatorError } from "../OperatorError.js";
import { requireMasterKey } from "../storage/masterKey.js";
import { MIGRATIONS } from "../storage/migrations/index.js";
import { openVault } from "../storage/openVault.js";
import { emptyAllTables, EXPIRING_TABLES, LASTING_TABLES } from "../storage/tables.js";
import { closeBusiness } from "../team/deletion.js";
import { readSealedFile, verifySealedFile } from "./sealedFile.js";

// The order in which requests take their locks, so that none of them deadlocks with a restore.
const LOCK_ORDER = [
    ...new Set(["signInLinks", "moveCodes", ...Object.keys(LASTING_TABLES), ...EXPIRING_TABLES]),
];

const fromPortable = row =>
    row.sealed ? { ...row, sealed: Buffer.from(row.sealed, "base64") } : row;

const loadLines = async (vault, trx, lines) => {
    const { formatVersion, madeAt } = JSON.parse((await lines.next()).value);
    if (formatVersion > MIGRATIONS.length) {
        throw new OperatorError("This backup needs a newer Shop POS. Nothing was changed.");
    }
    const due = MIGRATIONS.slice(formatVersion);
    for await (const line of lines) {
        const { table, rows } = JSON.parse(line);
        const fitted = rows.map(row =>
            due.reduce((old, { fit }) => fit(table, old), fromPortable(row)),
        );
        await trx.insertInto(table).values(fitted).execute();
    }
    for (const { convert } of due) await convert(trx, vault.keysFor);
    return madeAt;
};

/** Closes again, for the next purge, what `markers` say was deleted. Returns those that the backup had open. */
const deleteAgain = async (trx, markers, openIds) => {
    const deletedIds = [...new Set(markers.map(marker => marker.businessId))];
    for (const id of deletedIds) await closeBusiness(trx, id, 0);
    for (const marker of markers) {
        await trx
            .insertInto("memberships")
            .values(marker)
            .onConflict(conflict => conflict.doNothing())
            .execute();
    }
    return deletedIds.filter(id => openIds.has(id));
};

const replaceAll = (vault, file, masterKey) =>
    vault.transaction(async trx => {
        if (vault.dialect === "postgres") {
            await sql`lock table ${sql.join(LOCK_ORDER.map(sql.table))} in exclusive mode`.execute(
                trx,
            );
        }
        const markers = await trx
            .selectFrom("memberships")
            .selectAll()
            .where("status", "=", "deleted")
            .execute();
        await emptyAllTables(trx);
        const madeAt = await readSealedFile(file, masterKey, lines => loadLines(vault, trx, lines));

        const open = trx
            .selectFrom("businesses")
            .select("id")
            .where("deletionRequestedAt", "is", null);
        const openIds = new Set((await open.execute()).map(business => business.id));
        const keptDeleted = await deleteAgain(trx, markers, openIds);
        return { madeAt, businesses: openIds.size - keptDeleted.length, keptDeleted };
    });

/**
 * Replaces everything in the database with a backup of any format, in one transaction. The file is
 * checked before the database is touched. `keptDeleted` lists the businesses that were deleted after
 * the backup, and stay so.
 */
export const restore = async (settings, file) => {
    const masterKey = requireMasterKey(settings);
    await verifySealedFile(file, masterKey);
    const vault = await openVault(settings);
    try {
        return await replaceAll(vault, file, masterKey);
    } finally {
        await vault.close();
    }
};
