import moment from "moment";
import { NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf } from "../../Database/rows.js";
import { BY_CONTACT, historyScope, tradedLine } from "./history.js";

/** What is usual is judged from this many of the latest sales or deliveries. */
export const RECENT_BILLS = 100;
const MOST_PRODUCTS = 20;
const MONTHS = 6;

/** Most often bought first: `{ id, name, times }` with the `qty`, `pack`, `price` and `date` of the last time. */
export const listUsualProducts = async (shop, contactId) => {
    const { sql, params, bought } = await historyScope(shop, { contactId });
    const rows = await shop.db.all(
        `SELECT body FROM ${BY_CONTACT} WHERE ${sql} AND ${NOT_REVERSED}
        ORDER BY date DESC, at DESC LIMIT ${RECENT_BILLS}`,
        [...params, bought],
    );
    const products = new Map();
    for (const { lines, date } of rows.map(bodyOf)) {
        const distinct = new Map(lines.map(line => [line.productId, line]));
        distinct.delete(null);
        for (const [id, line] of distinct) {
            if (!products.has(id)) products.set(id, { id, ...tradedLine(line), date, times: 0 });
            products.get(id).times += 1;
        }
    }
    return [...products.values()].sort((a, b) => b.times - a.times).slice(0, MOST_PRODUCTS);
};

/** The last six months, oldest first, as `{ month: "YYYY-MM", total }` less returns and voids. */
export const getMonthlyTotals = async (shop, contactId) => {
    const months = Array.from({ length: MONTHS }, (_, n) =>
        moment
            .utc(shop.today())
            .subtract(MONTHS - 1 - n, "months")
            .format("YYYY-MM"),
    );
    const { sql, params, bought, returned } = await historyScope(shop, {
        contactId,
        from: `${months[0]}-01`,
    });
    const totalsOf = async kind => {
        const rows = await shop.db.all(
            `SELECT substr(date, 1, 7) AS month, sum(total) AS total FROM ${BY_CONTACT}
            WHERE ${sql} AND ${NOT_REVERSED} GROUP BY month`,
            [...params, kind],
        );
        return month => rows.find(row => row.month === month)?.total ?? 0;
    };
    const [all, back] = [await totalsOf(bought), await totalsOf(returned)];
    return months.map(month => ({ month, total: all(month) - back(month) }));
};
