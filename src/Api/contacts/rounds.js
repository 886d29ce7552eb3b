import { IN_LIST, list } from "../../Database/connection.js";
import { addDays, endOfDay } from "../../Rules/dates.js";
import { accountsIn } from "./contacts.js";
import { getStanding, listOpenBills } from "./ledger.js";

/** The areas in use among customers or suppliers, in order, each as one of them spells it. */
export const listAreas = async (shop, kind) => {
    // Each step jumps to the next area in the index, so the contacts in between are never read.
    const rows = await shop.db.all(
        `WITH RECURSIVE areas (name) AS (SELECT '' UNION ALL
            SELECT (SELECT min(area) FROM contacts WHERE kind = ? AND area > name)
            FROM areas WHERE name IS NOT NULL)
        SELECT (SELECT coalesce(body ->> 'area', borrowed ->> 'area') FROM contacts
            WHERE kind = ? AND area = name AND +rootId IS NULL AND (+archived = 0 OR +balance <> 0)) AS area
        FROM areas`,
        [kind, kind],
    );
    return rows.map(row => row.area).filter(Boolean);
};

/** What a reminder says: the account, with its open `bills`. */
export const getDebt = async (shop, contactId) => ({
    ...(await getStanding(shop, contactId)),
    bills: await listOpenBills(shop, contactId),
});

/**
 * Goes down the overdue list, the longest overdue first. `next` is the debt of the first customer who
 * is neither `skipped` nor reminded today, or null; `left` counts all such customers.
 */
export const nextToRemind = async (shop, { area, skipped = [] }) => {
    const { sql, params } = accountsIn(shop, { kind: "customer", area });
    const today = shop.today();
    const first = await shop.db.get(
        `SELECT id, count(*) OVER () AS count FROM contacts
        WHERE ${sql} AND oldestDue < ? AND coalesce(body ->> 'remindedAt', 0) <= ? AND id NOT ${IN_LIST}
        ORDER BY oldestDue, sortName LIMIT 1`,
        [...params, today, endOfDay(addDays(today, -1), shop.business.timeZone), list(skipped)],
    );
    return { left: first?.count ?? 0, next: first ? await getDebt(shop, first.id) : null };
};
