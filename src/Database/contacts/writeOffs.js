import { IN_LIST, list } from "../connection.js";
import { addToDays } from "../money/days.js";

// Two caches: how much of each bill is written off and not yet recovered, and the recoveries.

/** `{ id, open }` for each of an account's bills that has a write-off left to recover. */
export const writtenOffOf = (db, accountId) =>
    db.all("SELECT id, open FROM writtenOff WHERE accountId = ?", [accountId]);

// A member who does not reach a recovery's location does not learn it, and has no totals for it.
const TOTALS = `SELECT date, locationId, 'recoveries' AS measure, gain AS amount FROM recoveries
    WHERE accountId ${IN_LIST} AND locationId IS NOT NULL`;

/** What these accounts' stored recoveries have added to the day totals. */
export const recoveryTotalsOf = (db, accountIds) => db.all(TOTALS, [list(accountIds)]);

/** Replaces both caches and their `storedTotals` for `accountIds`, of which `accounts` are those with entries. */
export const replaceWriteOffs = async (change, accountIds, storedTotals, accounts) => {
    const { tx } = change;
    const ids = [list(accountIds)];
    addToDays(change, storedTotals, -1);
    await tx.run(`DELETE FROM recoveries WHERE accountId ${IN_LIST}`, ids);
    await tx.run(`DELETE FROM writtenOff WHERE accountId ${IN_LIST}`, ids);

    const losses = accounts.flatMap(({ id, writtenOff }) =>
        writtenOff.map(loss => [loss.id, id, loss.open]),
    );
    await tx.runValues("INSERT OR REPLACE INTO writtenOff", losses);
    // Paying a supplier who had forgiven the debt is a loss.
    const recoveries = accounts.flatMap(({ id: accountId, party, recoveries: own }) =>
        own.map(({ id, date, amount }) => {
            return [accountId, id, date, amount, party === "customer" ? amount : -amount];
        }),
    );
    if (recoveries.length === 0) return;
    await tx.runValues(
        "INSERT INTO recoveries SELECT *, (SELECT locationId FROM documents WHERE id = column2) FROM (",
        recoveries,
        ")",
    );
    addToDays(change, await recoveryTotalsOf(tx, accountIds));
};
