import { sum } from "../../src/Rules/arithmetic.js";
import { countsOf, movementsOf } from "../../src/Rules/records/effects.js";
import { comesAfter } from "../../src/Rules/stock/stock.js";
import { recost } from "./recost.js";
import { COSTING } from "./sealedRecords.js";

const stamped = (items, doc) => items.map(item => ({ ...item, documentId: doc.id }));

/**
 * Each product's dated cost prices and its stock at every location, which averaging needs. Sales
 * do not touch these figures: they are brought up to date only when goods are received.
 */
export const openCosting = (records, foldedVersion) => {
    const find = async ids =>
        (await records.findRows(COSTING, ids)).map((stored, n) => {
            return stored ?? { id: ids[n], costs: [], levels: {}, uncosted: [] };
        });

    const update = async (items, change) => {
        const ids = [...new Set(items.map(item => item.productId))];
        const byId = new Map((await find(ids)).map(product => [product.id, product]));
        for (const item of items) change(byId.get(item.productId), item);
        for (const product of byId.values()) records.putRow(COSTING, product);
    };

    // The prefix keeps an id such as "constructor" from meaning anything to JavaScript.
    const levelAt = ({ levels }, locationId) =>
        (levels[`@${locationId}`] ??= { locationId, qty: 0, count: null });

    // A count already includes whatever happened before it, however late that arrives.
    const addMovements = movements =>
        update(movements, (product, movement) => {
            const level = levelAt(product, movement.locationId);
            if (!level.count || comesAfter(movement, level.count)) level.qty += movement.qty;
        });

    const addCounts = async (counts, version) => {
        const moved = new Map(counts.map(count => [count.productId, { count, qty: 0 }]));
        const since = Math.min(...counts.map(count => count.at));
        for await (const found of records.documentsAfter(0, { since })) {
            if (found.version > version && !found.doc.recosted) continue;
            for (const movement of stamped(movementsOf(found.doc), found.doc)) {
                const after = moved.get(movement.productId);
                const here = after?.count.locationId === movement.locationId;
                if (here && comesAfter(movement, after.count)) after.qty += movement.qty;
            }
        }
        await update(counts, (product, { productId, locationId, counted, at, documentId }) => {
            const level = levelAt(product, locationId);
            if (level.count && comesAfter(level.count, { at, documentId })) return;
            level.qty = counted + moved.get(productId).qty;
            level.count = { at, documentId };
        });
    };

    const catchUp = async () => {
        let movements = [];
        for await (const { doc, version } of records.documentsAfter(costing.foldedVersion)) {
            if (!doc.recosted) movements.push(...stamped(movementsOf(doc), doc));
            const counts = stamped(countsOf(doc), doc);
            if (counts.length === 0 && movements.length < 5000) continue;
            await addMovements(movements);
            movements = [];
            if (counts.length > 0) await addCounts(counts, version);
        }
        await addMovements(movements);
        costing.foldedVersion = records.version;
    };

    const costAt = ({ costs }, at) => (costs.findLast(([from]) => from <= at) ?? costs[0])?.[1];

    const costing = {
        foldedVersion,

        /** Undefined for a product that has not arrived. */
        costsAt: async (ids, at) => (await find(ids)).map(product => costAt(product, at)),

        async valuations(ids) {
            await catchUp();
            return new Map(
                (await find(ids)).map(product => [
                    product.id,
                    {
                        cost: costAt(product, Infinity) ?? 0,
                        stock: sum(Object.values(product.levels), level => level.qty),
                    },
                ]),
            );
        },

        /** Remembers a cashier's sale of a product whose cost is not known yet. */
        async noteUncosted(sale) {
            const lines = sale.lines.filter(line => line.unitCost === undefined);
            if (lines.length > 0) await update(lines, product => product.uncosted.push(sale.id));
        },

        async setCost(productId, cost, at) {
            let waiting;
            await update([{ productId }], product => {
                const [from = 0, current] = product.costs.at(-1) ?? [];
                if (current !== cost) product.costs.push([Math.max(from, at), cost]);
                waiting = new Set(product.uncosted.splice(0));
            });
            for (const id of waiting) {
                // Their movements must be in the levels already, since the new copies are skipped.
                await catchUp();
                const [sale] = await records.findDocuments([id]);
                for (const doc of recost(sale, await records.linked(id), productId, cost)) {
                    records.replaceDocument({ ...doc, recosted: true });
                }
            }
        },
    };
    return costing;
};
