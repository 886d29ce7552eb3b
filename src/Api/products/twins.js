import { codeOwners } from "../../Database/products/codes.js";
import { findRow } from "../../Database/rows.js";
import { codesOf, keysOf, withoutCodes } from "../../Rules/products/codes.js";
import { insist } from "../../Rules/Refusal.js";
import { mustFind, need } from "../act.js";
import { moveStockToTwin } from "../stock/stock.js";
import { addBarcode, saveProduct } from "./products.js";

// Two devices may add the same product offline. The second to reach the server is refused for its code.

/** Maps each key that a product shares to the other product that has it. */
const sharedCodes = async (shop, product) => {
    const owners = [...(await codeOwners(shop.db, keysOf(product)))];
    const others = owners.map(([key, ids]) => [key, ids.find(id => id !== product.id)]);
    return new Map(others.filter(([, id]) => id));
};

/** An archived product still holds its codes, so it lets go of those that another product has. */
export const archiveRefusedProduct = async (shop, id) => {
    const product = await mustFind(shop.db, "product", id);
    const shared = await sharedCodes(shop, product);
    return saveProduct(shop, { id, archived: true, ...withoutCodes(product, shared) });
};

/** For a product that the server does not hold, the one there that has one of its codes, or null. */
export const findTwin = async (shop, id) => {
    const isUnsent = await shop.db.get("SELECT 1 FROM products WHERE id = ? AND base = 'null'", [
        id,
    ]);
    if (!isUnsent || !shop.can("manageProducts")) return null;
    const [twinId] = (await sharedCodes(shop, await findRow(shop.db, "product", id))).values();
    return findRow(shop.db, "product", twinId);
};

/** The twin takes a refused product's stock and barcodes, and that product is kept as archived. */
export const declareSame = async (shop, id) => {
    need(shop, "manageProducts");
    const twin = await findTwin(shop, id);
    insist(twin, "notFound");
    const product = await findRow(shop.db, "product", id);
    const shared = await sharedCodes(shop, product);
    if (twin.tracksStock) await moveStockToTwin(shop, { fromId: id, intoId: twin.id });
    const barcodes = codesOf(product).filter(
        ({ field, key }) => field.startsWith("barcode") && !shared.has(key),
    );
    const given = new Set([...shared.keys(), ...barcodes.map(({ key }) => key)]);
    await saveProduct(shop, { id, archived: true, ...withoutCodes(product, given) });
    for (const { code } of barcodes) await addBarcode(shop, twin.id, code);
};
