import { insist } from "../../Rules/Refusal.js";
import first from "./1.js";
import second from "./2.js";
import third from "./3/index.js";
import fourth from "./4.js";

/**
 * Append only: a file's format version is the number of these that it has been through. Each is a
 * list of steps: SQL, or a function of the transaction.
 */
export const MIGRATIONS = [first, second, third, fourth];

export const migrate = async (db, migrations = MIGRATIONS) => {
    const { user_version: version } = await db.get("SELECT * FROM pragma_user_version");
    insist(version <= migrations.length, "newerData");
    if (version === migrations.length) return;
    await db.transaction(async tx => {
        for (const step of migrations.slice(version).flat()) {
            await (typeof step === "function" ? step(tx) : tx.run(step));
        }
        await tx.run(`PRAGMA user_version = ${migrations.length}`);
    });
};
