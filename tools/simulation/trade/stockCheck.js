import assert from "node:assert/strict";
import { getStockValue } from "../../../src/Api/reports/productReports.js";
import { getProfitAndLoss } from "../../../src/Api/reports/reports.js";
import { groupBy } from "../../../src/Database/groupBy.js";
import { stockAt } from "../../../src/Database/stock/levels.js";
import { sum } from "../../../src/Rules/arithmetic.js";
import { reaches } from "../../../src/Rules/business/roles.js";
import { addUp, grossProfitOf } from "../../../src/Rules/money/totals.js";
import { movementsOf, totalsOf } from "../../../src/Rules/records/effects.js";
import { withUndated } from "../../../src/Rules/stock/batches.js";
import { openFold } from "../../../src/Rules/stock/fold.js";
import { newHolding } from "../../../src/Rules/stock/holding.js";
import { placeOf } from "../../../src/Rules/stock/movements.js";
import { inFoldOrder } from "../../../src/Rules/stock/slips.js";
import { valueTotals } from "../../../src/Rules/stock/valueTotals.js";

/** One pass over all the documents in time order. Gives every place, and all the day totals. */
const foldOnce = documents => {
    const movements = inFoldOrder(documents.flatMap(movementsOf));
    const byPlace = groupBy(movements, placeOf);
    const totals = documents.flatMap(totalsOf);
    const fold = openFold(
        movements.filter(movement => movement.origin),
        (_, movement, outcome) => totals.push(...valueTotals(movement, outcome)),
    );
    const places = new Map();
    for (const [name, [{ productId, locationId }]] of byPlace) {
        const prices = byPlace.get(placeOf({ productId, locationId: null })) ?? [];
        if (locationId) places.set(name, { productId, locationId, holding: newHolding(), prices });
    }
    for (const one of movements) if (one.locationId) fold.add(places.get(placeOf(one)), one);
    for (const place of places.values()) fold.end(place);
    return { places: [...places.values()], totals };
};

/** A synced device shows the stock and the profit of that pass, and loses not a minor unit of value. */
export const check = async (shop, { documents }) => {
    const { places, totals } = foldOnce(documents);
    for (const { id: locationId } of shop.allLocations) {
        if (!reaches(shop.member, locationId)) continue;
        const here = one => one.locationId === locationId;
        for (const { productId, holding } of places.filter(here)) {
            const { level, batches } = holding;
            const stock = (await stockAt(shop.db, locationId, [productId])).get(productId);
            const expected = [level, withUndated(batches, level), Math.max(0, level)];
            const found = [stock.qty, stock.batches, sum(stock.batches, batch => batch.qty)];
            assert.deepEqual(found, expected, "a level or a batch is wrong");
        }
        if (!shop.can("seeReports")) continue;

        const figuresOf = all => [grossProfitOf(all), all.stockLosses, all.stockGains];
        const shown = await getProfitAndLoss(shop, { locationId });
        assert.deepEqual(
            figuresOf(shown),
            figuresOf(addUp(totals.filter(here))),
            "profit is wrong",
        );

        const { closing, rows } = await getStockValue(shop, { locationId });
        const held = sum(places.filter(here), place => place.holding.value);
        assert.deepEqual([closing, sum(rows, row => row.value)], [held, held], "value was lost");
    }
};
