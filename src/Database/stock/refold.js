import { openFold } from "../../Rules/stock/fold.js";
import { newHolding } from "../../Rules/stock/holding.js";
import { inTimeOrder, placeOf } from "../../Rules/stock/movements.js";
import { inFoldOrder } from "../../Rules/stock/slips.js";
import { valueTotals } from "../../Rules/stock/valueTotals.js";
import { groupBy } from "../groupBy.js";
import { addToDays } from "../money/days.js";
import { disturb, loadPlaces, NONE, nothingPosted, placeFor } from "./places.js";
import { keyOf, movementRow, readOrigins, readPrices, readTails } from "./stored.js";
import { addToSums } from "./sums.js";

// A place whose new movements all come after its last one is folded on from its holding. Any other is
// wound back to the moment of the earliest change, and folded again from there.

const isLate = place => place.since <= place.foldedAt;

const rowKeyOf = ({ date, documentId, n, locationId }) => [date, documentId, n, locationId];

/** These rows are what a movement of no location did at one place. The fold makes them anew. */
const isOfPrice = ({ type }) => type === "price" || type === "untrack";

/** Gives the late places their `tail`. What was converted from it is folded again too. */
const loadTails = async (tx, stock) => {
    for (;;) {
        await loadPlaces(tx, stock);
        const unread = stock.disturbed.filter(p => isLate(p) && p.tail?.since !== p.since);
        if (unread.length === 0) return;
        const all = await readTails(tx, unread);
        const tails = groupBy(all, ({ movement }) => placeOf(movement));
        for (const place of unread) {
            const { since } = place;
            const stored = tails.get(placeOf(place)) ?? [];
            const before = stored.at(-1)?.movement.at < since ? stored.pop() : null;
            place.tail = { since, stored, before };
        }
        for (const { movement } of unread.flatMap(place => place.tail.stored)) {
            if (movement.targetId) disturb(stock, { ...movement, productId: movement.targetId });
        }
    }
};

/** Sets each place back to before its earliest change. Returns the dated prices that it read. */
const windBack = async (tx, stock, places) => {
    const needPrices = places.filter(p => p.tail || !p.last || stock.repriced.has(p.productId));
    const since = new Map();
    for (const place of needPrices) {
        const { tail, productId } = place;
        if (tail) {
            place.holding = tail.before?.holding ?? newHolding();
            place.last = tail.before && keyOf(tail.before.movement);
            place.foldedAt = tail.before?.movement.at ?? -Infinity;
        }
        since.set(
            productId,
            Math.min(Math.max(0, place.foldedAt), since.get(productId) ?? Infinity),
        );
    }
    const prices = await readPrices(tx, since);
    for (const place of needPrices) {
        const before = place.tail?.before?.movement;
        const isNew = price =>
            before ? inTimeOrder(price, before) > 0 : price.at > place.foldedAt;
        place.prices = prices.get(place.productId)?.filter(isNew) ?? NONE;
    }
    return [...prices.values()].flat();
};

/** Gathers what a fold reports, and writes only what differs from the `stored` movements. */
const openWriter = (change, stored) => {
    const stale = new Map(stored.map(one => [rowKeyOf(one.movement).join(), one]));
    const rows = [];
    let month = "none";
    const count = (place, movement, outcome, sign) => {
        if (!movement.date.startsWith(month)) month = movement.date.slice(0, 7);
        addToSums(place, month, outcome, sign);
        addToDays(change, valueTotals(movement, outcome), sign);
    };
    const isStored = (key, row) => {
        const was = stale.has(key) && Object.values(stale.get(key).row);
        return was && row.every((value, n) => value === was[n]) && stale.delete(key);
    };
    return {
        isRefolded: movement => stale.has(rowKeyOf(movement).join()),

        report(place, movement, outcome) {
            const { level } = place.holding;
            if (level > place.peak && movement.at > place.storedAt) place.peak = level;
            const row = movementRow(movement, outcome, place.holding, place.last);
            place.last = keyOf(movement);
            place.foldedAt = movement.at;
            if (place.tail && isStored(rowKeyOf(movement).join(), row)) return;
            rows.push(row);
            count(place, movement, outcome, 1);
        },

        async write() {
            const { tx, stock } = change;
            for (const { movement, outcome } of stale.values()) {
                count(placeFor(stock, movement), movement, outcome, -1);
            }
            await tx.runValues(
                "DELETE FROM movements WHERE (date, documentId, n, locationId) IN (SELECT * FROM (",
                [...stale.values()].map(({ movement }) => rowKeyOf(movement)),
                "))",
            );
            await tx.runValues("INSERT INTO movements", rows);
        },
    };
};

/** Folds all that has been posted since the last time. Returns how many movements it folded again. */
export const foldPosted = async change => {
    const { tx, stock } = change;
    await loadTails(tx, stock);
    const places = stock.disturbed.splice(0);
    const prices = await windBack(tx, stock, places);

    const stored = places.filter(place => place.tail).flatMap(place => place.tail.stored);
    const movements = stored
        .map(one => one.movement)
        .filter(movement => !isOfPrice(movement) && !stock.removed.has(movement.documentId));
    for (const own of stock.posted.values()) {
        for (const movement of own) if (movement.locationId) movements.push(movement);
    }
    const referring = movements.filter(movement => movement.origin);
    const undonePrices = prices.filter(price => price.origin);

    const writer = openWriter(change, stored);
    const fold = openFold([...referring, ...undonePrices], writer.report);
    for (const { movement, outcome } of await readOrigins(tx, referring)) {
        if (!writer.isRefolded(movement)) fold.remember(movement, outcome);
    }
    for (const movement of inFoldOrder(movements)) {
        fold.add(placeFor(stock, movement), movement);
    }
    for (const place of places) {
        fold.end(place);
        for (const { at } of place.prices) place.foldedAt = Math.max(place.foldedAt, at);
        place.since = null;
        place.tail = null;
        place.prices = NONE;
    }
    await writer.write();
    Object.assign(stock, nothingPosted());
    return stored.length;
};
