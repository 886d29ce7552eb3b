import { reaches } from "../../Rules/business/roles.js";
import { fellLow } from "../../Rules/stock/stock.js";
import { list } from "../connection.js";

/** Compares each level before and after the whole change, so an alert fires once per crossing. */
export const lowStockAlerts = async ({ tx, stock, meta }) => {
    const fallen = stock.places.filter(
        ({ stored, holding, locationId }) =>
            holding.level < stored?.qty && reaches(meta.member, locationId),
    );
    if (fallen.length === 0) return [];
    const low = await tx.all(
        `SELECT place.key AS n, body FROM json_each(?) place
        CROSS JOIN products ON products.id = place.value ->> 0
        WHERE place.value ->> 1 <= reorderLevel AND archived = 0`,
        [list(fallen.map(({ productId, holding }) => [productId, holding.level]))],
    );
    return low.flatMap(({ n, body }) => {
        const { stored, holding, locationId } = fallen[n];
        const product = JSON.parse(body);
        const crossed =
            product.tracksStock && fellLow(stored.qty, holding.level, product.reorderLevel);
        return crossed ? [{ type: "lowStock", product, locationId, qty: holding.level }] : [];
    });
};
