import { NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf } from "../../Database/rows.js";
import { addDays } from "../../Rules/dates.js";
import { getOwed } from "../contacts/ledger.js";
import { getCashPosition, getDailySummary } from "../reports/reports.js";

/** Today at one location, and what is owed over the whole business. */
export const getShopDay = async (shop, locationId) => {
    const on = date => getDailySummary(shop, { from: date, to: date, locationId });
    const [today, yesterday, cash, customers, suppliers] = await Promise.all([
        on(shop.today()),
        on(addDays(shop.today(), -1)),
        getCashPosition(shop, { locationId }),
        getOwed(shop, "customer"),
        getOwed(shop, "supplier"),
    ]);
    const { sales, saleCount, grossProfit } = today.totals;
    return {
        ...{ sales, saleCount, grossProfit, customers, suppliers },
        yesterday: yesterday.totals.sales,
        cashPosition: cash.position,
    };
};

/** The `sales`, `saleCount` and `latest` few that this member rang up today, voids aside. */
export const getOwnDay = async (shop, locationId) => {
    const own = `FROM documents
        WHERE kind = 'sale' AND date = ? AND userId = ? AND locationId = ? AND ${NOT_REVERSED}`;
    const params = [shop.today(), shop.userId, locationId];
    const [totals, latest] = await Promise.all([
        shop.db.get(
            `SELECT count(*) AS saleCount, coalesce(sum(total), 0) AS sales ${own}`,
            params,
        ),
        shop.db.all(`SELECT body ${own} ORDER BY at DESC LIMIT 3`, params),
    ]);
    return { ...totals, latest: latest.map(bodyOf) };
};

/** Which of a new shop's first steps are behind it. */
export const getFirstSteps = async shop => {
    const found = await shop.db.get(
        `SELECT EXISTS (SELECT 1 FROM products WHERE archived = 0) AS product,
            EXISTS (SELECT 1 FROM levels) AS stock,
            EXISTS (SELECT 1 FROM contacts WHERE kind = 'customer') AS customer,
            EXISTS (SELECT 1 FROM documents WHERE kind = 'sale') AS sale`,
    );
    return Object.fromEntries(Object.entries(found).map(([step, done]) => [step, done === 1]));
};
