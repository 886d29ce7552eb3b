import { findRows } from "../../Database/rows.js";
import { stockAt } from "../../Database/stock/levels.js";
import { packCopy } from "../../Rules/products/packs.js";
import { atPrice } from "../../Rules/purchasing/bill.js";
import { priceOn } from "../../Rules/purchasing/sendingBack.js";
import { insist } from "../../Rules/Refusal.js";
import { need } from "../act.js";
import { lastDelivery } from "./supplies.js";

/** The product of each line, with its stock at a location. */
export const productsOfLines = async (db, locationId, lines) => {
    const ids = lines.map(line => line.productId);
    const products = await findRows(db, "product", ids);
    ids.forEach((id, index) =>
        insist(products.has(id), "required", {}, `lines.${index}.productId`),
    );
    const stock = await stockAt(db, locationId, ids);
    return ids.map(id => ({ ...products.get(id), stock: stock.get(id) }));
};

/** A product's cost price, for when no supplier's own price is known. */
export const costPrice = ({ stock: { costBasis } }) => ({
    amount: costBasis.value,
    qty: costBasis.per,
    isEstimate: true,
});

/** What a supplier last charged for a product, or else its cost price. */
export const lastPrice = async (db, supplierId, product) => {
    const delivery = supplierId && (await lastDelivery(db, supplierId, product.id));
    return delivery ? priceOn(delivery, { productId: product.id }) : costPrice(product);
};

/** The price at which a form's new line starts. */
export const getStartingPrice = async (shop, { locationId, supplierId, productId }) => {
    need(shop, "seeCosts");
    const [product] = await productsOfLines(shop.db, locationId, [{ productId }]);
    return lastPrice(shop.db, supplierId, product);
};

/** A bill's line from `{ qty, pack?, unitCost?, amount? }`. With neither of those two, it takes `price`. */
export const billLineOf = (product, { qty, pack, unitCost, amount }, price) => {
    const line = { productId: product.id, name: product.name, qty };
    if (pack) line.pack = packCopy(pack);
    if (amount !== undefined) return { ...line, amount };
    // A quantity that cannot be priced is left for the rules to refuse.
    const isGiven = unitCost !== undefined || !Number.isInteger(qty);
    return { ...line, ...(isGiven ? { unitCost } : atPrice(line, price)) };
};

export const untrackedFlag = product => (product.tracksStock ? undefined : true);
