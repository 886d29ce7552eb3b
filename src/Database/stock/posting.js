import { movementsOf } from "../../Rules/records/effects.js";
import { REACHES_BACK } from "../../Rules/stock/fold.js";
import { documentIdOf } from "../../Rules/stock/movements.js";
import { foldsFrom } from "../../Rules/stock/slips.js";
import { IN_LIST, list } from "../connection.js";
import { disturb, savePlaces } from "./places.js";
import { foldPosted } from "./refold.js";

/**
 * A long transaction folds once this many documents, places or repriced products wait. That bounds its
 * memory and its last step, and the fold finds the places still in the processor's own cache.
 */
const FOLD_AFTER = { documents: 500, places: 250, repriced: 1000 };

/** Maps the ids of the documents that these movements undo or restate to their moments. */
const originMoments = async (tx, movements) => {
    if (movements.length === 0) return new Map();
    const ids = new Set(movements.map(({ origin }) => documentIdOf(origin)));
    const rows = await tx.all(`SELECT id, at FROM documents WHERE id ${IN_LIST}`, [list(ids)]);
    return new Map(rows.map(({ id, at }) => [id, at]));
};

const postPrices = (tx, prices, sign) => {
    const keyOf = ({ productId, at, documentId, n }) => [productId, at, documentId, n];
    if (sign > 0) {
        const rows = prices.map(price => [...keyOf(price), JSON.stringify(price)]);
        return tx.runValues("INSERT INTO costPrices", rows);
    }
    const sql = "DELETE FROM costPrices WHERE (productId, at, documentId, n) IN (SELECT * FROM (";
    return tx.runValues(sql, prices.map(keyOf), "))");
};

/** Posts (sign 1) or takes back (sign -1) the stock effects of documents. */
export const postStock = async (change, docs, sign) => {
    const { tx, stock } = change;
    const note = movement => {
        const { productId, locationId, at } = movement;
        if (locationId) disturb(stock, movement, foldsFrom(movement));
        else stock.repriced.set(productId, Math.min(at, stock.repriced.get(productId) ?? at));
    };
    const [prices, reachingBack] = [[], []];
    for (const doc of docs) {
        const movements = movementsOf(doc);
        if (movements.length === 0) continue;
        if (sign > 0) stock.posted.set(doc.id, movements);
        else if (!stock.posted.delete(doc.id)) stock.removed.add(doc.id);
        for (const movement of movements) {
            note(movement);
            if (!movement.locationId) prices.push(movement);
            if (movement.origin && REACHES_BACK.includes(movement.type))
                reachingBack.push(movement);
        }
    }
    const moments = await originMoments(tx, reachingBack);
    for (const movement of reachingBack) {
        note({ ...movement, at: moments.get(documentIdOf(movement.origin)) ?? movement.at });
    }
    await postPrices(tx, prices, sign);

    const { posted, disturbed, repriced, refolded } = stock;
    const areMany = posted.size >= FOLD_AFTER.documents || disturbed.length >= FOLD_AFTER.places;
    // After a fold that had to go far back, more is gathered first, so that it does so seldom.
    const isDue = (areMany && posted.size >= refolded) || repriced.size >= FOLD_AFTER.repriced;
    if (sign > 0 && isDue) stock.refolded = await foldPosted(change);
};

export const finishStock = async change => {
    const { tx, stock } = change;
    if (stock.disturbed.length + stock.repriced.size > 0) await foldPosted(change);
    if (stock.places.length > 0) await savePlaces(tx, stock);
};
