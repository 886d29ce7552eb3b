import { sql } from "kysely";
import { OperatorError } from "../OperatorError.js";
import { wrongKeyError } from "./masterKey.js";
import { MIGRATIONS } from "./migrations/index.js";
import { readSetting, writeSetting } from "./settings.js";

const MIGRATION_LOCK = 0x73686f70;

/** Checks the key, then brings the tables up to date. One transaction, one process at a time. */
export const migrate = (db, { dialect, fingerprint, keysFor }) =>
    db.transaction().execute(async trx => {
        if (dialect === "postgres") {
            await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
        }
        await trx.schema
            .createTable("settings")
            .ifNotExists()
            .addColumn("name", "text", column => column.primaryKey())
            .addColumn("value", "text", column => column.notNull())
            .execute();

        const version = Number((await readSetting(trx, "formatVersion")) ?? 0);
        if (version === 0) await writeSetting(trx, "keyFingerprint", fingerprint);
        if ((await readSetting(trx, "keyFingerprint")) !== fingerprint) {
            throw wrongKeyError("this database");
        }
        if (version > MIGRATIONS.length) {
            throw new OperatorError("This database needs a newer Shop POS. Nothing was changed.");
        }
        if (version === MIGRATIONS.length) return;

        // Records are converted by today's code, which needs today's tables.
        const due = MIGRATIONS.slice(version);
        for (const { alter } of due) await alter(trx, dialect);
        for (const { convert } of due) await convert?.(trx, keysFor);
        await writeSetting(trx, "formatVersion", String(MIGRATIONS.length));
    });
