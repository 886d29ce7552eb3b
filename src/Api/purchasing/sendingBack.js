import { findDocument } from "../../Database/documents.js";
import { sum } from "../../Rules/arithmetic.js";
import { amountAt } from "../../Rules/products/packs.js";
import { atPrice, claimsTax, costOfOne, lineAmount } from "../../Rules/purchasing/bill.js";
import * as back from "../../Rules/purchasing/sendingBack.js";
import { insist } from "../../Rules/Refusal.js";
import { takeBatches } from "../../Rules/stock/stock.js";
import { need } from "../act.js";
import { readAccount } from "../contacts/contacts.js";
import { billLineOf, costPrice, productsOfLines, untrackedFlag } from "./lines.js";
import { lastDelivery, linkedInForce, qtySupplied } from "./supplies.js";

// Goods go back either from one delivery, or to their supplier at large. Each of these gives the
// delivery of each line (`bills`), its price, the quantities `left`, the batches and the tax.

const fromDelivery = async (db, delivery, products) => {
    const returns = await linkedInForce(db, delivery.id, "supplierReturn");
    const left = back.leftToSendBack(delivery, returns);
    const batches = left.map(batch => ({ ...batch }));
    return {
        bills: products.map(() => delivery),
        left,
        priceOf: (line, above) =>
            back.priceAfter(delivery, [...returns.flatMap(doc => doc.lines), ...above], line),
        batchesOf: ({ id }) => batches.filter(batch => batch.productId === id),
        taxOf: lines => back.taxLeaving(delivery, returns, lines),
    };
};

const fromSupplier = async (db, supplierId, products) => {
    const bills = [];
    const left = new Map();
    for (const { id } of products) {
        bills.push(await lastDelivery(db, supplierId, id));
        left.set(id, { productId: id, qty: await qtySupplied(db, supplierId, id) });
    }
    const taxOfLine = (line, n) => (bills[n] ? back.taxAsOn(bills[n], lineAmount(line)) : 0);
    return {
        bills,
        left: [...left.values()],
        priceOf: (line, { length: n }) => bills[n] && back.priceOn(bills[n], line),
        batchesOf: ({ stock }) => stock.batches,
        taxOf: lines => sum(lines.map(taxOfLine)),
    };
};

/** A line that is credited at the price rounded to a unit cost is not dearer. */
const isDearer = (line, price) =>
    lineAmount(line) >
    Math.max(atPrice(line, price).amount ?? 0, amountAt(line, costOfOne(line, price)));

/** Works out a return to a supplier without recording it. */
export const planSendingBack = async (db, business, input) => {
    insist(input.supplierId, "required", {}, "supplierId");
    input.lines.forEach(({ qty }, n) =>
        insist(Number.isInteger(qty), "required", {}, `lines.${n}.qty`),
    );
    const supplier = await readAccount(db, input.supplierId);
    const delivery = input.deliveryId ? await findDocument(db, input.deliveryId) : undefined;
    insist(!input.deliveryId || (delivery?.kind === "delivery" && !delivery.partial), "notFound");
    const products = await productsOfLines(db, input.locationId, input.lines);
    const { bills, left, priceOf, batchesOf, taxOf } = delivery
        ? await fromDelivery(db, delivery, products)
        : await fromSupplier(db, supplier.id, products);

    const [lines, dearer] = [[], []];
    input.lines.forEach((given, n) => {
        const { qty, expiry } = given;
        const charged = priceOf(given, lines);
        const line = billLineOf(products[n], given, charged ?? costPrice(products[n]));
        if (charged && isDearer(line, charged))
            dearer.push({ ...line, charged: costOfOne(line, charged) });
        const batches = takeBatches(batchesOf(products[n]), qty, expiry);
        lines.push({ ...line, batches, untracked: untrackedFlag(products[n]) });
    });
    const taxed = bills.filter(bill => bill?.tax);
    const qtyLeft = id => sum(left, one => (one.productId === id ? one.qty : 0));
    return {
        ...{ supplier, delivery, lines, dearer },
        tax: input.tax ?? taxOf(lines),
        taxClaimed: taxed.length > 0 ? taxed.some(bill => bill.taxClaimed) : claimsTax(business),
        beyond: back
            .linesBeyond(lines, left)
            .map(line => ({ ...line, left: Math.max(0, qtyLeft(line.productId)) })),
    };
};

/**
 * The `tax` that a return would take back, and the lines to ask about first: those `beyond` the
 * quantity that is `left`, and those `dearer` than was `charged` for one.
 */
export const quoteSendingBack = async (shop, input) => {
    need(shop, "seeCosts");
    const { tax, beyond, dearer } = await planSendingBack(shop.db, shop.business, input);
    return { tax, beyond, dearer };
};
