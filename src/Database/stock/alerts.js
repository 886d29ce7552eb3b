import { IN_LIST, list } from "../connection.js";
import { bodyOf } from "../rows.js";
import { placeOf } from "./levels.js";
import { reaches } from "../../Rules/business/roles.js";
import { fellLow } from "../../Rules/stock/stock.js";

/** Compares each level before and after the whole change, so an alert fires once per crossing. */
export const lowStockAlerts = async ({ tx, levels, meta }) => {
    const fallen = levels.all().filter(one => one.qty < 0 && reaches(meta.member, one.locationId));
    if (fallen.length === 0) return [];
    const falls = new Map(fallen.map(one => [placeOf(one), one.qty]));
    const low = await tx.all(
        `SELECT productId, locationId, qty, body FROM levels CROSS JOIN products ON id = productId
        WHERE productId ${IN_LIST} AND qty <= reorderLevel AND archived = 0`,
        [list(fallen.map(one => one.productId))],
    );
    return low.flatMap(({ productId, locationId, qty, body }) => {
        const moved = falls.get(placeOf({ productId, locationId })) ?? 0;
        const product = bodyOf({ body });
        const crossed = fellLow(qty - moved, qty, product.reorderLevel);
        return crossed ? [{ type: "lowStock", product, locationId, qty }] : [];
    });
};
