import { minus } from "../arithmetic.js";
import { can, reaches } from "../business/roles.js";
import { flatMapped } from "../lists.js";
import { only } from "../records/only.js";

// A movement is what one line of a document asks of one product's stock: its `type`, `productId`,
// `locationId`, `date`, `at`, `documentId`, line number `n` and signed `qty`. Some also have:
//   batches        the dated part of its quantity
//   value          what the goods cost, where the document says so
//   sold, revenue  what it adds to the product's sales
//   origin         the line that it brings back, undoes or restates (see `lineOf`)
//   untracked      that its product keeps no stock
//   price          the product's cost price at the time, where the document carries that
//   slipAt         the moment of an earlier-dated record that goes before its day's count (see slips.js)
// One with no location concerns them all, as a dated cost price does. fold.js works out what each does.

/** Names the document line that a movement comes from. */
export const lineOf = ({ documentId, n }) => `${documentId}/${n}`;

export const documentIdOf = origin => origin.slice(0, origin.lastIndexOf("/"));

/** A place is one product at one location. */
export const placeOf = ({ productId, locationId }) => `${productId} ${locationId}`;

/** Sorts movements by time, then by document and line. */
export const inTimeOrder = (a, b) =>
    a.at - b.at ||
    (a.documentId === b.documentId ? a.n - b.n : a.documentId < b.documentId ? -1 : 1);

/** The movement of line `n` of a document. */
export const move = (doc, n, type, line, qty, more) => {
    const { id: documentId, locationId, date, at } = doc;
    const { productId, batches, untracked } = line;
    const movement = { type, productId, locationId, date, at, documentId, n, qty };
    if (batches?.length > 0) movement.batches = batches;
    if (untracked) movement.untracked = true;
    if (doc.beforeCount) movement.slipAt = at;
    if (doc.costPrices?.[n] > 0) movement.price = doc.costPrices[n];
    return Object.assign(movement, more);
};

/** A dated cost price: `per` thousandths of the product cost `value`. */
export const priced = (doc, n, { productId }, more) =>
    move({ ...doc, beforeCount: false }, n, "price", { productId }, 0, {
        locationId: null,
        ...more,
    });

/** Goods that line `index` of a sale took, and the `revenue` that they earned. */
export const sold = (doc, line, { index, revenue }) =>
    line.productId ? [move(doc, index, "sale", line, -line.qty, { sold: line.qty, revenue })] : [];

/** Goods that a customer brought back, and the `revenue` that is given up. */
export const returned = (doc, line, { index, revenue }) => {
    if (!line.productId) return [];
    const qty = doc.restock ? line.qty : 0;
    const takings = { sold: -line.qty, revenue: minus(revenue) };
    const ofSale = { origin: lineOf({ documentId: doc.saleId, n: line.line }), back: line.qty };
    const { saleLocationId: locationId = doc.locationId } = doc;
    if (locationId === doc.locationId) {
        return [move(doc, index, "return", line, qty, { ...takings, ...ofSale })];
    }
    // Only the sale's own location can work out what the goods had cost.
    const stated = doc.restock && { value: line.value ?? 0 };
    return [
        move(doc, index, "return_away", line, 0, { locationId, ...ofSale, ...stated }),
        move(doc, index, "return_in", line, qty, { ...takings, ...stated }),
    ];
};

/** `qty` goods that came in, free ones included, and the `value` that they cost. */
export const received = (doc, line, { index, qty, value }) => {
    const batches = line.expiry ? [{ expiry: line.expiry, qty }] : [];
    const goods = move(doc, index, "receive", { ...line, batches }, qty, { value });
    return value > 0 ? [goods, priced(doc, index, line, { value, per: qty })] : [goods];
};

/** Goods that went back to a supplier, and the `value` that was credited for them. */
export const sentBack = (doc, line, { index, value }) => [
    move(doc, index, "supplier_return", line, -line.qty, { value }),
];

/** A void or a reversal names each movement that it undoes, and never comes before it. */
export const undoneMovements = (doc, movements) =>
    movements.map(was =>
        move(doc, was.n, doc.kind, was, minus(was.qty), {
            locationId: was.locationId,
            at: Math.max(doc.at, was.at),
            origin: lineOf(was),
            ...(was.slipAt && { slipAt: was.slipAt }),
            ...(doc.despiteCounts && { despiteCounts: true }),
        }),
    );

export const eachLine = moveLine => doc =>
    flatMapped(doc.lines, (line, index) => moveLine(doc, line, index));

const WITHOUT_MONEY = [
    ...["type", "productId", "locationId", "date", "at", "documentId", "n", "qty", "batches"],
    ...["sold", "origin", "back", "untracked", "counted", "expiry", "targetId", "despiteCounts"],
    ...["slipAt", "opening"],
];
const WITH_COSTS = [...WITHOUT_MONEY, "value", "per", "typed", "locationIds"];

const isOnlyAboutCost = ({ type, locationId }) =>
    locationId ? type === "restate" : type !== "untrack" && type !== "track";

/** What a partial copy of a document holds, so that the member's own stock comes out right. */
export const stockEffectsFor = (member, doc, { movementsOf }) => {
    const seesCosts = can(member, "seeCosts");
    const theirs = movementsOf(doc)
        .filter(({ locationId }) => !locationId || reaches(member, locationId))
        .filter(movement => seesCosts || !isOnlyAboutCost(movement));
    return { movements: only(theirs, seesCosts ? WITH_COSTS : WITHOUT_MONEY) };
};
