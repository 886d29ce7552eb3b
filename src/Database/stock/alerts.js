import { reaches } from "../../Rules/business/roles.js";
import { fellLow } from "../../Rules/stock/stock.js";
import { list } from "../connection.js";

const highest = ({ stored, peak }) => Math.max(stored?.qty ?? 0, peak);

/** Compares each level at its highest and at the end of the change, so an alert fires once per crossing. */
export const lowStockAlerts = async ({ tx, stock, meta }) => {
    const fallen = stock.places.filter(
        place => place.holding.level < highest(place) && reaches(meta.member, place.locationId),
    );
    if (fallen.length === 0) return [];
    const low = await tx.all(
        `SELECT place.key AS n, body FROM json_each(?) place
        CROSS JOIN products ON products.id = place.value ->> 0
        WHERE place.value ->> 1 <= reorderLevel AND archived = 0`,
        [list(fallen.map(({ productId, holding }) => [productId, holding.level]))],
    );
    return low.flatMap(({ n, body }) => {
        const { holding, locationId } = fallen[n];
        const product = JSON.parse(body);
        const crossed =
            product.tracksStock && fellLow(highest(fallen[n]), holding.level, product.reorderLevel);
        return crossed ? [{ type: "lowStock", product, locationId, qty: holding.level }] : [];
    });
};
