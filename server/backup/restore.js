import { sql } from "kysely";
import { customAlphabet } from "nanoid";
import { OperatorError } from "../OperatorError.js";
import { requireMasterKey } from "../storage/masterKey.js";
import { MIGRATIONS } from "../storage/migrations.js";
import { openVault } from "../storage/openVault.js";
import { writeSetting } from "../storage/settings.js";
import { emptyAllTables, EXPIRING_TABLES, LASTING_TABLES } from "../storage/tables.js";
import { readSealedFile, verifySealedFile } from "./sealedFile.js";

const randomEpoch = customAlphabet("ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789", 4);

// The order in which requests take their locks, so that none of them deadlocks with a restore.
const LOCK_ORDER = [
    ...new Set(["signInLinks", ...Object.keys(LASTING_TABLES), ...EXPIRING_TABLES]),
];

const fromPortable = row =>
    row.sealed ? { ...row, sealed: Buffer.from(row.sealed, "base64") } : row;

const loadLines = async (trx, lines) => {
    const { formatVersion, madeAt } = JSON.parse((await lines.next()).value);
    if (formatVersion > MIGRATIONS.length) {
        throw new OperatorError("This backup needs a newer Shop POS. Nothing was changed.");
    }
    for await (const line of lines) {
        const { table, rows } = JSON.parse(line);
        await trx.insertInto(table).values(rows.map(fromPortable)).execute();
    }
    return madeAt;
};

const deletedBusinessIds = async trx => {
    const markers = trx.selectFrom("memberships").select("businessId").distinct();
    return (await markers.where("status", "=", "deleted").execute()).map(row => row.businessId);
};

const startNewEpoch = async (vault, trx) => {
    const previous = await vault.epoch(trx);
    let epoch;
    do epoch = randomEpoch();
    while (epoch === previous);
    await writeSetting(trx, "epoch", epoch);
    return epoch;
};

const replaceAll = (vault, file, masterKey) =>
    vault.transaction(async trx => {
        if (vault.dialect === "postgres") {
            await sql`lock table ${sql.join(LOCK_ORDER.map(sql.table))} in exclusive mode`.execute(
                trx,
            );
        }
        const deletedBefore = await deletedBusinessIds(trx);
        await emptyAllTables(trx);
        const madeAt = await readSealedFile(file, masterKey, lines => loadLines(trx, lines));

        const open = trx
            .selectFrom("businesses")
            .select("id")
            .where("deletionRequestedAt", "is", null);
        const openIds = new Set((await open.execute()).map(business => business.id));
        return {
            madeAt,
            epoch: await startNewEpoch(vault, trx),
            businesses: openIds.size,
            undeleted: deletedBefore.filter(id => openIds.has(id)),
        };
    });

/**
 * Replaces everything in the database with a backup, in one transaction, and starts a new epoch.
 * The file is checked before the database is touched. `undeleted` lists the businesses that were
 * deleted after the backup and are now back.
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
