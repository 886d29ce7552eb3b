import { findDocument, NOT_REVERSED } from "../../Database/documents.js";
import { stockAt } from "../../Database/stock/levels.js";
import { bodyOf, findRows } from "../../Database/rows.js";
import { dueDate } from "../../Rules/contacts/ledger.js";
import { insist } from "../../Rules/Refusal.js";
import { takeFrom } from "../../Rules/stock/stock.js";
import { act } from "../act.js";
import { readAccount } from "../contacts/contacts.js";
import { checkExpiry } from "../stock/stock.js";

/** Names each `{ productId, qty, unitCost? }` and fills in its cost; `more` adds to it. */
export const costedLines = async (tx, lines, more) => {
    const products = await findRows(
        tx,
        "product",
        lines.map(line => line.productId),
    );
    return lines.map((line, index) => {
        const product = products.get(line.productId);
        insist(product, "required", {}, `lines.${index}.productId`);
        const { productId, qty, unitCost = product.cost } = line;
        return { productId, name: product.name, qty, unitCost, ...more?.(line, product, index) };
    });
};

/** Goods in. Lines may have an `expiry`; `tenders` is what was paid on the spot, by method. */
export const receiveGoods = (shop, input) =>
    act(
        shop,
        "delivery",
        async ({ tx, stamp, number }) => {
            const { locationId, supplierId, invoiceNumber, orderId, tenders = {} } = input;
            const lines = await costedLines(tx, input.lines, ({ expiry }, product, index) => {
                checkExpiry(product, expiry, `lines.${index}.expiry`);
                return { expiry };
            });
            const supplier = supplierId && (await readAccount(tx, supplierId));
            const when = stamp();
            return {
                ...when,
                ...{ locationId, number: number("D"), invoiceNumber, orderId, lines, tenders },
                ...(supplier && {
                    contactId: supplier.id,
                    contactName: supplier.name,
                    due: dueDate(when.date, supplier),
                }),
            };
        },
        input.id,
    );

/** The returns that stand against a delivery, oldest first. */
export const returnsOf = async (db, deliveryId) => {
    const sql = `SELECT body FROM links JOIN documents ON id = documentId
        WHERE targetId = ? AND documents.kind = 'supplierReturn' AND ${NOT_REVERSED} ORDER BY at`;
    return (await db.all(sql, [deliveryId])).map(bodyOf);
};

/** Goods back to a supplier. With a `deliveryId`, the credit settles that delivery first. */
export const returnToSupplier = (shop, input) =>
    act(
        shop,
        "supplierReturn",
        async ({ tx, stamp, number }) => {
            const { locationId, supplierId, deliveryId, reason } = input;
            insist(supplierId, "required", {}, "supplierId");
            const supplier = await readAccount(tx, supplierId);
            const delivery = deliveryId ? await findDocument(tx, deliveryId) : null;
            const stock = await stockAt(
                tx,
                locationId,
                input.lines.map(line => line.productId),
            );
            const lines = await costedLines(tx, input.lines, ({ productId, qty }) => ({
                batches: takeFrom(stock.get(productId).batches, qty),
            }));
            return {
                ...stamp(delivery ?? undefined),
                ...{ locationId, number: number("B"), deliveryId, reason, lines },
                ...{ contactId: delivery?.contactId ?? supplier.id, contactName: supplier.name },
            };
        },
        input.id,
    );
