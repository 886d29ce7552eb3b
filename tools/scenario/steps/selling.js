import { reverse } from "../../../src/Api/contacts/payments.js";
import { getDocument } from "../../../src/Api/documents.js";
import { findByScan, findBySku } from "../../../src/Api/products/products.js";
import { returnGoods } from "../../../src/Api/selling/selling.js";
import { amountOf, ONE } from "../../../src/Rules/arithmetic.js";
import { sizeOf } from "../../../src/Rules/products/packs.js";
import { insist } from "../../../src/Rules/Refusal.js";
import { cartAt } from "../../../src/stores/cart.js";
import { methodId, pick, REASON, tendersOf, thousandths } from "../parts.js";

/** A story counts a line in its own packs. */
const quantityOf = (count, pack) => amountOf(thousandths(count), sizeOf({ pack }));

const findGoods = async (shop, { sku, scan, pack: packName }) => {
    const product = await (scan === undefined ? findBySku(shop, sku) : findByScan(shop, scan));
    const pack = packName ? product?.packs.find(({ name }) => name === packName) : product?.pack;
    // A scan adds no archived product, as at the till.
    insist(product && (pack || !packName) && !(scan && product.archived), "notFound");
    return { product, pack };
};

/** Each of a story's lines is a line of its own, so that a return can name it by its place. */
const ringUp = async (shop, cart, lines) => {
    const goods = [];
    for (const line of lines) goods.push("amount" in line ? null : await findGoods(shop, line));
    const add = ({ amount, name = REASON, qty = 1, price, discount = 0 }, n) => {
        if (!goods[n]) return cart.addAmount({ name, amount, discount });
        const { product, pack } = goods[n];
        const wanted = { pack, qty: quantityOf(qty, pack), unitPrice: price, discount };
        return cart.add(product, { ...wanted, apart: true });
    };
    await Promise.all(lines.map(add));
};

export const actions = {
    async sell({ shop, locationId, idOf }, { customer, lines, discount, date, pay }) {
        const cart = await cartAt(shop, locationId);
        try {
            if (customer) await cart.setCustomer(idOf(customer));
            await ringUp(shop, cart, lines);
            if (discount || date) await cart.setExtras({ discount, date });
            return await cart.checkOut({ tenders: tendersOf(shop, pay) });
        } finally {
            await cart.clear();
        }
    },

    void: ({ shop, idOf }, step) => reverse(shop, { targetId: idOf(step.sale), reason: REASON }),

    async return({ shop, locationId, idOf }, step) {
        const sale = await getDocument(shop, idOf(step.sale));
        return returnGoods(shop, {
            saleId: idOf(step.sale),
            locationId,
            lines: step.lines.map(({ line, qty }) => ({
                line,
                qty: quantityOf(qty, sale?.lines?.[line]?.pack),
            })),
            method: methodId(shop, step.refund),
            restock: step.restock,
        });
    },
};

const FIGURES = ["subtotal", "discount", "tax", "rounding", "total", "paid", "change"];

export const reads = {
    async sale({ shop, idOf }, step) {
        const sale = await getDocument(shop, idOf(step.sale));
        if (!sale || sale.partial) return null;
        const taxed = sale.taxes.filter(({ rate }) => rate > 0);
        return {
            ...pick(sale, FIGURES),
            taxes: Object.fromEntries(taxed.map(({ rate, tax }) => [rate / ONE, tax])),
            status: sale.reversed ? "voided" : "completed",
        };
    },
};
