import { sum } from "../arithmetic.js";
import { totalsOf } from "../records/effects.js";
import { madeAt, madeBy } from "../records/stamp.js";

// What the documents made at a till say of its money.

const SIGNS = { takings: 1, paidIn: 1, paidOut: -1, credit: 1 };

const TYPES = { sale: "sales", return: "refunds", void: "voids", edit: "expenses" };

const typeOf = ({ kind, party, direction }) => {
    if (kind !== "payment") return TYPES[kind] ?? "reversals";
    if (direction === "out") return "paidOut";
    return party === "customer" ? "collections" : "paidIn";
};

/** Adding an expense spends its amount. Correcting or removing one moves the difference. */
const expenseMoves = ({ amount, method, isNew, patch, before }) => {
    const now = { amount, method, archived: patch?.archived };
    const move = (expense, sign) =>
        expense.method && !expense.archived ? [[expense.method, sign * expense.amount]] : [];
    return [...(isNew ? [] : move({ ...now, ...before }, 1)), ...move(now, -1)];
};

const movesOf = doc => {
    if (doc.entity === "expense") return expenseMoves(doc);
    // A close's difference brings the books to what the drawer held, and moves nothing.
    const { closeId, outsideTill } = doc.target ?? doc;
    if (closeId || outsideTill) return [];
    return totalsOf(doc)
        .filter(({ measure }) => SIGNS[measure])
        .map(({ measure, key, amount }) => [key || measure, SIGNS[measure] * amount]);
};

/** A document's `money` for each method, with money in positive. Null if it moved none. */
export const tillRecordOf = doc => {
    const money = {};
    for (const [method, amount] of movesOf(doc)) money[method] = (money[method] ?? 0) + amount;
    if (!Object.values(money).some(Boolean)) return null;
    return {
        id: doc.id,
        at: madeAt(doc),
        personId: madeBy(doc),
        type: typeOf(doc),
        name: doc.number ?? doc.name,
        contactName: doc.contactName,
        money,
    };
};

/** Adds till records up by person, type and method. */
export const flowsOf = records => {
    const flows = new Map();
    for (const { personId, type, money } of records) {
        for (const method in money) {
            const key = `${personId} ${type} ${method}`;
            if (!flows.has(key)) flows.set(key, { personId, type, method, amount: 0 });
            flows.get(key).amount += money[method];
        }
    }
    return [...flows.values()].filter(flow => flow.amount !== 0);
};

/**
 * How much of a float that was raised is also among the cash records, as a payment in without a
 * contact: one of just that size, or else those from before the till took any other cash.
 */
const floatPaidOf = (records, start, floatBefore) => {
    const raise = start - floatBefore;
    if (raise <= 0) return 0;
    const mayBeFloat = record => record.type === "paidIn" && !record.contactName;
    const amounts = records.filter(mayBeFloat).map(record => record.money.cash);
    const exact = [raise, start].find(size => amounts.includes(size) || sum(amounts) === size);
    const firstTaking = records.findIndex(record => record.money.cash > 0 && !mayBeFloat(record));
    const early = (firstTaking < 0 ? records : records.slice(0, firstTaking)).filter(mayBeFloat);
    return (
        exact ??
        Math.min(
            raise,
            sum(early, record => record.money.cash),
        )
    );
};

/** The part of a close that follows from the till's `period` and from what was entered for it. */
export const closeFigures = (period, { start, untickedIds = [], elsewhere = [], payOuts = [] }) => {
    const { previousId, since, floatBefore, flows, cashRecords } = period;
    const left = new Set(untickedIds);
    const ticked = cashRecords.filter(({ id }) => !left.has(id));
    return {
        ...{ previousId, since, floatBefore, flows, elsewhere, payOuts },
        cashRecords: cashRecords.length,
        start: start ?? floatBefore,
        floatPaid: floatPaidOf(ticked, start ?? floatBefore, floatBefore),
        unticked: cashRecords
            .filter(({ id }) => left.has(id))
            .map(({ id, type, name, money }) => ({ id, type, name, amount: money.cash })),
    };
};
