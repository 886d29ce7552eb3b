import { byPerson } from "../../Database/counter/people.js";
import { bodyOf } from "../../Database/rows.js";
import { sum } from "../../Rules/arithmetic.js";
import { flowsOf, tillRecordOf } from "../../Rules/counter/drawer.js";
import { addDays } from "../../Rules/dates.js";
import { addUp, grossProfitOf } from "../../Rules/money/totals.js";
import { need } from "../act.js";
import { getOwed } from "../contacts/ledger.js";
import { listShortages } from "../counter/closing.js";
import { IS_REVERSED } from "../documents.js";
import { getCashPosition } from "../reports/reports.js";
import { totalsByDay } from "../reports/totals.js";

const LATEST = 3;

/** Today at one location, with what is owed and the tills that were short over the whole business. */
export const getShopDay = async (shop, locationId) => {
    need(shop, "seeReports");
    const [from, to] = [addDays(shop.today(), -1), shop.today()];
    const [days, cash, customers, suppliers, shortages] = await Promise.all([
        totalsByDay(shop, { from, to, locationId }),
        getCashPosition(shop, { locationId }),
        getOwed(shop, "customer"),
        getOwed(shop, "supplier"),
        listShortages(shop),
    ]);
    const on = date => days.find(day => day.period === date) ?? addUp([]);
    const { sales, saleCount } = on(to);
    return {
        ...{ sales, saleCount, customers, suppliers, shortages },
        grossProfit: grossProfitOf(on(to)),
        yesterday: on(from).sales,
        cashPosition: cash.position,
    };
};

/**
 * What the person at the counter did today, voids aside: their `sales`, `saleCount` and `latest`
 * few, what they `collected`, and both by method as `flows`.
 */
export const getOwnDay = async (shop, locationId) => {
    const person = byPerson(shop.personId);
    const stored = await shop.db.all(
        `SELECT body FROM documents WHERE kind IN ('sale', 'payment') AND date = ?
            AND locationId = ? AND ${person.sql} AND NOT ${IS_REVERSED} ORDER BY at DESC`,
        [shop.today(), locationId, ...person.params],
    );
    const docs = stored.map(bodyOf);
    const sales = docs.filter(doc => doc.kind === "sale");
    const flows = flowsOf(docs.map(tillRecordOf).filter(Boolean));
    return {
        flows,
        sales: sum(sales, sale => sale.total),
        saleCount: sales.length,
        latest: sales.slice(0, LATEST),
        collected: sum(flows, flow => (flow.type === "collections" ? flow.amount : 0)),
    };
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
