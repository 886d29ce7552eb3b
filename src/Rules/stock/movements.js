import { amountOf, minus, sum } from "../arithmetic.js";
import { reaches } from "../business/roles.js";
import { only } from "../records/only.js";

/**
 * One line's movements: one for each batch and one for undated stock. The line's money (`sold`,
 * `revenue`, and `cost` spent) rides on the first.
 */
export const move = (doc, type, line, qty, extra) => {
    const dated = line.batches ?? [];
    const undated = Math.abs(qty) - sum(dated, batch => batch.qty);
    const parts = undated > 0 || qty === 0 ? [...dated, { expiry: null, qty: undated }] : dated;
    return parts.map((part, index) => ({
        type,
        productId: line.productId,
        locationId: extra?.locationId ?? doc.locationId,
        date: doc.date,
        at: line.at ?? doc.at,
        qty: qty < 0 ? minus(part.qty) : part.qty,
        expiry: part.expiry,
        unitCost: line.unitCost ?? 0,
        sold: index === 0 ? (extra?.sold ?? 0) : 0,
        revenue: index === 0 ? (extra?.revenue ?? 0) : 0,
        cost: index === 0 ? (extra?.cost ?? 0) : 0,
    }));
};

export const correct = (doc, line, qty) =>
    move(doc, doc.kind, line, qty, { cost: amountOf(minus(qty), line.unitCost) });

/** Goods that line `index` of a sale took, and the `revenue` that they earned. */
export const sold = (doc, line, { revenue }) =>
    move(doc, "sale", line, -line.qty, {
        sold: line.qty,
        revenue,
        cost: amountOf(line.qty, line.unitCost ?? 0),
    });

/** Goods that a customer brought back, and the `revenue` that is given up. */
export const returned = (doc, line, { revenue }) => {
    const money = { sold: -line.qty, revenue: minus(revenue) };
    return doc.restock
        ? move(doc, "return", line, line.qty, { ...money, cost: minus(line.cost ?? 0) })
        : move(doc, "return", { ...line, batches: [] }, 0, money);
};

/** `qty` goods that came in, free ones included, and the `value` that they cost. */
export const received = (doc, line, { qty }) => {
    const batches = line.expiry ? [{ expiry: line.expiry, qty }] : [];
    return move(doc, "receive", { ...line, batches }, qty);
};

/** Goods that went back to a supplier, and the `value` that was credited for them. */
export const sentBack = (doc, line) => move(doc, "supplier_return", line, -line.qty);

const NO_MONEY = { sold: 0, revenue: 0, cost: 0 };

/** The goods come back now, while the takings leave the day on which they were counted. */
export const undoneMovements = (doc, movements) =>
    movements.flatMap(was => {
        const back = { ...was, ...NO_MONEY, type: doc.kind, at: doc.at };
        const goods = { ...back, date: doc.date, qty: minus(was.qty) };
        if (was.sold === 0) return [goods];
        const money = { sold: -was.sold, revenue: minus(was.revenue), cost: minus(was.cost) };
        return [goods, { ...back, ...money, qty: 0, expiry: null }];
    });

// Not flatMap, which is much slower, and a first sync runs this for every sale.
export const eachLine = moveLine => doc =>
    [].concat(...doc.lines.map((line, index) => moveLine(doc, line, index)));

const MOVEMENT = ["type", "productId", "locationId", "date", "at", "qty", "expiry"];
const COUNT = ["productId", "locationId", "at", "counted", "expiry"];

/** The lists that a partial copy of a document holds, so that the member's levels come out right. */
export const stockEffectsFor = (member, doc, { movementsOf, countsOf }) => {
    const here = item => reaches(member, item.locationId) && item.qty !== 0;
    return {
        movements: only(movementsOf(doc).filter(here), MOVEMENT),
        counts: only(countsOf(doc).filter(here), COUNT),
    };
};
