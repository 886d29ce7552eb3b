import { amountOf } from "../../Rules/arithmetic.js";
import { utcDayOf } from "../../Rules/dates.js";
import { partId } from "../../Rules/ids.js";
import { lineOf } from "../../Rules/stock/movements.js";

// Until format 3, a record carried its product's cost price as the cost of its goods. Costs are now
// worked out, and those figures stay as `costPrices`: each line's cost price at the time.

const withPrices = doc => {
    const costPrices = doc.lines.map(line => line.unitCost ?? 0);
    return costPrices.some(Boolean) ? { ...doc, costPrices } : doc;
};

const withPrice = ({ unitCost, targetCost: _, ...doc }) =>
    unitCost ? { ...doc, costPrices: [unitCost] } : doc;

const withBareCounts = doc => ({
    ...doc,
    lines: doc.lines.map(({ unitCost: _unitCost, batches: _batches, ...line }) => line),
});

// A reversal used to move its goods even after a count, and levels must stay as they were.
const DESPITE_COUNTS = { despiteCounts: true };

// Old partial copies do not say which line their goods came from, so they take types that need none.
const WITHOUT_ORIGIN = { convert: "adjust", return: "return_in" };

/** A partial copy had a movement for each batch, and listed its counts apart. */
const partial = ({ movements, counts, ...doc }) => {
    const { id: documentId, date, reverses } = doc;
    const moved = movements
        .filter(({ type }) => type !== "count")
        .map(({ expiry, ...movement }, n) => ({
            ...{ ...movement, type: WITHOUT_ORIGIN[doc.kind] ?? movement.type, documentId, n },
            ...(doc.kind === "sale" && { sold: -movement.qty }),
            ...(expiry && { batches: [{ expiry, qty: Math.abs(movement.qty) }] }),
            ...(doc.kind === "reversal" && {
                origin: lineOf({ documentId: reverses, n }),
                ...DESPITE_COUNTS,
            }),
        }));
    const counted = counts.map((count, n) => ({
        type: "count",
        date,
        documentId,
        n,
        qty: 0,
        ...count,
    }));
    return { ...doc, movements: [...moved, ...counted] };
};

/** The typed cost price that an old edit of a product stands for, or null. */
export const costPriceOfEdit = doc => {
    const cost = doc.entity === "product" ? doc.patch?.cost : undefined;
    if (cost === undefined) return null;
    const { id, userId, at, date, deviceId, entityId: productId, name, isNew } = doc;
    const lines = [{ productId, name, cost, ...(isNew && { first: true }) }];
    return { id: partId(id, "cost"), kind: "costPrice", userId, at, date, deviceId, lines };
};

/** The cost price that an old product row holds, as a dated one that revalues nothing, or null. */
export const costPriceOfProduct = row => {
    if (!(row?.cost > 0)) return null;
    const { id, name, cost, stamps, createdAt } = row;
    const at = stamps?.cost ? stamps.cost + 1 : createdAt;
    const lines = [{ productId: id, name, cost, ...(!stamps?.cost && { first: true }) }];
    const date = utcDayOf(at);
    return { id: partId(id, "price"), kind: "costPrice", at, date, lines, locationIds: [] };
};

export default {
    partial,
    documents: {
        sale: withPrices,
        count: doc => withBareCounts(withPrices(doc)),
        adjust: withPrice,
        convert: withPrice,
        transfer: doc => ({ ...withPrice(doc), value: amountOf(doc.qty, doc.unitCost) }),
        reversal: doc => (doc.target.lines ? { ...doc, ...DESPITE_COUNTS } : doc),
    },
    // Waiting alerts were bare texts, which nothing could end. Home still shows their counts.
    draft: (body, name) => (name === "alerts/waiting" ? [] : body),
    payloads: {
        count: withBareCounts,
        // It is restated once it has synced.
        transfer: payload => ({ ...payload, value: 0 }),
    },
};
