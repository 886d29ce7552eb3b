import { firstMisstated } from "../../Database/stock/crossings.js";
import { act } from "../act.js";
import { atLocations } from "../paging.js";

/** One restatement can change the next transfer's value. A longer chain goes on at the next sync. */
const MOST_AT_ONCE = 500;

// Values that follow from work which the server lacks would differ from every other device's.
const UNSYNCED_STOCK = `SELECT 1 FROM documents d WHERE outboxSeq IS NOT NULL AND (kind = 'costPrice'
    OR EXISTS (SELECT 1 FROM movements WHERE date = d.date AND documentId = d.id)) LIMIT 1`;

/**
 * Restates the transfers, and the returns at other branches, whose value a late or reversed record has
 * changed. It runs after each complete sync, and returns how many it restated.
 */
export const restateCrossings = async shop => {
    if (!shop.historyReady || !shop.can("manageStock")) return 0;
    // Only owners' devices are sure to agree. Another may hold a record that the server has lost.
    const yielding = shop.books.meta.member.role === "owner" ? null : shop.books.meta.prefix;
    const earliest = db => firstMisstated(db, atLocations(shop), yielding);
    if (!(await earliest(shop.db)) || (await shop.db.get(UNSYNCED_STOCK))) return 0;
    const build = async ({ tx, stamp }) => {
        const { lastStatedAt, ...crossing } = (await earliest(tx)) ?? {};
        const when = crossing.targetId && stamp({ at: lastStatedAt });
        // Only the latest stands, so one that this clock would put before another is no use yet.
        return when?.at > lastStatedAt ? { ...when, ...crossing } : null;
    };
    let restated = 0;
    while (restated < MOST_AT_ONCE && (await act(shop, "restate", build))) restated += 1;
    return restated;
};
