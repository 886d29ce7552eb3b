import * as v from "valibot";
import { sum } from "../arithmetic.js";
import * as f from "../fields.js";
import { partId, reversalId } from "../ids.js";
import { LIMITS } from "../limits.js";
import { dayTotals } from "../money/totals.js";
import { derivedEdit } from "../records/edits.js";
import * as p from "../records/parts.js";
import { checkOpen } from "../records/time.js";
import { insist } from "../Refusal.js";

/** The ways in which money moves at a till, in the order that a close lists them. */
export const FLOW_TYPES = [
    ...["sales", "collections", "refunds", "voids"],
    ...["paidIn", "paidOut", "expenses", "reversals"],
];

const MOST_LISTED = 100;

const totalOf = lines => sum(lines, line => line.amount);

export const cashIn = flows => totalOf(flows.filter(flow => flow.method === "cash"));

export const expectedCash = ({ start, floatPaid, flows, unticked, elsewhere, payOuts }) =>
    start - floatPaid + cashIn(flows) - totalOf(unticked) + totalOf(elsewhere) - totalOf(payOuts);

/** Whether the float at the start is another than the last close left. */
export const isFloatChanged = close => close.start !== close.floatBefore;

export const cashLine = v.strictObject({ name: f.name, amount: f.positiveAmount });

const count = v.strictObject({ start: f.amount, counted: f.amount, float: f.amount });

export const checkCount = ({ start, counted, float }) => {
    f.parse(count, { start, counted, float });
    insist(float <= counted, "floatAboveCount", {}, "float");
};

const FIELDS = {
    number: p.number,
    locationId: f.id,
    previousId: f.maybe(f.id),
    /** It covers the `cashRecords` that were made on its device after this moment. */
    since: f.moment,
    cashRecords: f.counter,
    /** What the last close left, and what the drawer really started with. */
    floatBefore: f.amount,
    start: f.amount,
    /** The part of `start` that is among the flows too, as a payment. */
    floatPaid: f.amount,
    /** Money in is positive. What was sold on credit has "credit" for its method. */
    flows: f.list(
        v.strictObject({
            personId: f.id,
            type: v.picklist(FLOW_TYPES),
            method: v.union([f.method, v.literal("credit")]),
            amount: f.signedAmount,
        }),
        LIMITS.lines,
    ),
    /** Cash recorded here that never touched the drawer. */
    unticked: f.list(
        v.strictObject({
            id: f.recordId,
            type: v.picklist(FLOW_TYPES),
            name: f.name,
            amount: f.signedAmount,
        }),
        LIMITS.lines,
    ),
    /** Cash in or out of the drawer that is recorded on another device. */
    elsewhere: f.list(v.strictObject({ name: f.name, amount: f.signedAmount }), MOST_LISTED),
    /** Each becomes an expense, with its name for a category. */
    payOuts: f.list(cashLine, MOST_LISTED),
    counted: f.amount,
    /** What stays in the drawer. The rest is taken out, and stays in the business. */
    float: f.amount,
    note: p.note,
};

const expenseId = (closeId, n) => `${closeId}-${n + 1}`;

const expensesOf = ({ id, at, date, locationId, number, payOuts }) =>
    payOuts.map(({ name, amount }, n) => ({
        kind: "expense",
        id: expenseId(id, n),
        patch: { locationId, category: name, amount, date, method: "cash", reference: number },
        at,
        isNew: true,
    }));

const differenceId = close => partId(close.id, "difference");

const paymentOf = (world, close) =>
    p.newDocument(world, differenceId(close), "payment", {
        ...p.stampFrom(close),
        number: close.number,
        locationId: close.locationId,
        closeId: close.id,
        contactId: null,
        party: null,
        direction: close.difference > 0 ? "in" : "out",
        method: "cash",
        amount: Math.abs(close.difference),
        settles: [],
    });

const effectsOf = (world, closes) => ({
    documents: closes.flatMap(close =>
        close.difference === 0 ? [close] : [close, paymentOf(world, close)],
    ),
    edits: closes.flatMap(expensesOf),
});

/**
 * A till can close again before it hears that its last close was reversed. Nobody can count that drawer
 * afresh, and the reversal would have been refused had it come second. So a copy of that close stands
 * again. Returns `close` and the copies, each following the next.
 */
const withReinstated = async (world, close) => {
    const { previousId } = close;
    if (!world.isServer || !previousId || !(await p.isReversed(world, previousId))) return [close];
    const { target } = await world.document(reversalId(previousId));
    if (target.kind !== "close" || target.deviceId !== close.deviceId) return [close];
    const copy = { ...target, id: `${previousId}-0`, reinstates: target.reinstates ?? previousId };
    const following = { ...close, previousId: copy.id };
    return (await world.document(copy.id))
        ? withReinstated(world, following)
        : [following, ...(await withReinstated(world, copy))];
};

const closeTill = {
    schema: p.datedPayload(FIELDS),
    needs: "sell",
    movesMoney: () => true,
    async run(world, id, payload) {
        await p.permitAt(world, payload.locationId, { money: true });
        checkCount(payload);
        const expected = expectedCash(payload);
        const difference = payload.counted - expected;
        insist(Math.abs(difference) <= LIMITS.amount, "tooLarge", {}, "counted");
        const close = p.newDocument(world, id, "close", { ...payload, expected, difference });
        return effectsOf(world, await withReinstated(world, close));
    },
};

/** Takes back the difference and the pay-outs. The till's next close covers the same records. */
const reversal = {
    needs: "refund",
    async check(world, close, payload) {
        insist(payload.mistake, "invalid", { path: "mistake" });
        insist(await p.noneInForce(world, close.id, "close"), "notLatestClose");
        checkOpen(world, close.date);
        const payment = await world.document(differenceId(close));
        return payment ? [p.reversalOf(world, payment, payload, payload.reason)] : [];
    },
    edits: (_world, { id, payOuts }, { at }) =>
        payOuts.map((_, n) => derivedEdit("expense", expenseId(id, n), { archived: true }, at)),
    concerns: (member, close) => close.userId === member.userId,
};

export default {
    kind: "close",
    group: "money",
    sheet: "closes",
    operations: { closeTill },
    totals: doc => dayTotals(doc, { tillDifference: doc.difference }),
    links: doc => (doc.previousId ? [doc.previousId] : []),
    reversal,
    cashierFields: [
        ...["number", "locationId", "previousId", "since", "cashRecords", "floatBefore", "start"],
        ...["floatPaid", "counted", "float", "note", "expected", "difference", "reinstates"],
        { flows: ["personId", "type", "method", "amount"] },
        { unticked: ["id", "type", "name", "amount"] },
        { elsewhere: ["name", "amount"] },
        { payOuts: ["name", "amount"] },
    ],
};
