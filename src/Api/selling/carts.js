import { findDocument } from "../../Database/documents.js";
import { stockAt } from "../../Database/stock/levels.js";
import { findRows } from "../../Database/rows.js";
import { priceLines } from "../../Rules/selling/pricing.js";
import { readContact } from "../contacts/contacts.js";
import { listDrafts, removeDraft, writeDraft } from "../drafts.js";

// A cart is one draft for its head and one for each line, so a scan writes the same few bytes
// however long the cart is.
const headName = id => `cart/${id}`;
const lineName = (id, productId = "") => `cartLine/${id}/${productId}`;

export const saveCartHead = (shop, head) => writeDraft(shop, headName(head.id), head);

export const saveCartLine = (shop, id, line) =>
    writeDraft(shop, lineName(id, line.productId), line);

export const removeCartLine = (shop, id, productId) => removeDraft(shop, lineName(id, productId));

export const removeCart = (db, id) =>
    db.run("DELETE FROM drafts WHERE name = ? OR instr(name, ?) = 1", [headName(id), lineName(id)]);

/** The carts on this device as `{ head, lines }`. One that has become a sale is thrown away. */
export const listCarts = async shop => {
    const carts = [];
    for (const head of await listDrafts(shop, headName(""))) {
        if (await findDocument(shop.db, head.id)) await removeCart(shop.db, head.id);
        else {
            const lines = await listDrafts(shop, lineName(head.id));
            carts.push({ head, lines: lines.sort((a, b) => a.order - b.order) });
        }
    }
    return carts;
};

export const listParkedCarts = async shop =>
    Promise.all(
        (await listCarts(shop))
            .filter(({ head }) => head.parkedAt)
            .map(async ({ head, lines }) => ({
                ...head,
                names: lines.map(line => line.name),
                total: priceLines(lines, head.taxing).total,
                customerName: (await readContact(shop.db, head.customerId))?.name,
            })),
    );

/** Today's products by id, each with its `qty` and `batches` at the location. */
export const getCartProducts = async (shop, ids, locationId) => {
    const products = await findRows(shop.db, "product", ids);
    const stock = await stockAt(shop.db, locationId, ids);
    return Object.fromEntries(
        [...products].map(([id, product]) => [id, { ...product, ...stock.get(id) }]),
    );
};
