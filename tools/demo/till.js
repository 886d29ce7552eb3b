import { reverse } from "../../src/Api/contacts/payments.js";
import { returnGoods, sell } from "../../src/Api/selling/selling.js";
import { lineAmount, priceLines } from "../../src/Rules/selling/pricing.js";

const basket = ({ chance, products }, { stock }, bulk) => {
    const shelf = products.flatMap(product => Array(product.demand).fill(product));
    const picked = new Set(Array.from({ length: chance.between(2, 5) }, () => chance.pick(shelf)));
    return [...picked].flatMap(({ id, price, taxable, weighed }) => {
        const units = bulk ? chance.between(2, 6) : chance.between(1, 3);
        const qty = Math.min(weighed ? units * 750 : units * 1000, stock.get(id));
        if (qty === 0) return [];
        stock.set(id, stock.get(id) - qty);
        const unitPrice = bulk && chance.oneIn(15) ? price - 10 : price;
        const line = { productId: id, qty, unitPrice, taxable };
        return { ...line, discount: chance.oneIn(25) ? Math.floor(lineAmount(line) / 10) : 0 };
    });
};

const tendersFor = ({ chance, mobileMoney }, total, onAccount) => {
    if (onAccount) return chance.oneIn(4) ? { cash: Math.floor(total / 1000) * 500 } : {};
    if (chance.oneIn(4)) return { [chance.oneIn(4) ? mobileMoney : "card"]: total };
    return { cash: Math.ceil(total / 500) * 500 };
};

/** One shopper. Now and then the sale is voided, or part of it comes back. */
export const serve = async (demo, branch, seller) => {
    const { chance, customers } = demo;
    const { locationId } = branch;
    const customer = chance.oneIn(4) ? chance.pick(customers) : null;
    const onAccount = Boolean(customer?.paysEvery);
    const lines = basket(demo, branch, onAccount);
    if (lines.length === 0) return;
    const tenders = tendersFor(demo, priceLines(lines, seller.business).total, onAccount);
    const sale = await sell(seller, { locationId, customerId: customer?.id, lines, tenders });

    if (!seller.can("refund") || !chance.oneIn(30)) return;
    if (chance.oneIn(3)) {
        await reverse(seller, { targetId: sale.id, reason: "Rung up twice" });
    } else {
        const restock = chance.oneIn(2);
        await returnGoods(seller, {
            ...{ saleId: sale.id, locationId, restock },
            lines: [{ line: 0, qty: Math.min(1000, lines[0].qty) }],
            reason: restock ? "Wrong item" : "Pack was torn",
        });
    }
};
