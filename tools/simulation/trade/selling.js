import assert from "node:assert/strict";
import { saveBusiness } from "../../../src/Api/business/business.js";
import { saveContact } from "../../../src/Api/contacts/contacts.js";
import { reverse } from "../../../src/Api/contacts/payments.js";
import { getProduct } from "../../../src/Api/products/products.js";
import { savePriceLevel } from "../../../src/Api/selling/priceLevels.js";
import { returnGoods } from "../../../src/Api/selling/selling.js";
import { addDays } from "../../../src/Rules/dates.js";
import { linksOf } from "../../../src/Rules/records/effects.js";
import { remainingQuantities } from "../../../src/Rules/selling/returns.js";
import { insist } from "../../../src/Rules/Refusal.js";
import { planPayment } from "../../../src/Rules/selling/paying.js";
import { openCart } from "../../../src/stores/cart.js";

export const trade = (shop, choices) => {
    const { between, oneIn, pick, contact, recent, goods, method, locationId } = choices;

    const ringUp = async cart => {
        if (oneIn(8)) return cart.addAmount({ name: "Sundries", amount: between(1, 300) });
        const { productId, qty } = await goods();
        const product = productId && (await getProduct(shop, productId));
        insist(product, "notFound");
        const pack = oneIn(2) ? pick(product.packs) : undefined;
        const unitPrice = oneIn(6) || !(pack ?? product).price ? between(50, 400) : undefined;
        const { key } = await cart.add(product, {
            pack,
            unitPrice,
            apart: oneIn(3),
            ...(!pack && { qty }),
        });
        const changes = [
            { discount: between(1, 9) },
            { percent: 12_500 },
            { worth: between(10, 200) },
        ];
        return oneIn(3) && cart.change(key, pick(changes));
    };

    /** The sale must charge what the cart showed. */
    const pay = async cart => {
        const { head, figures } = cart.store.getState();
        const split = {
            cash: between(0, 300),
            [method()]: between(0, Math.min(20, figures.total)),
        };
        const ways = [
            { way: "cash", amounts: { cash: figures.total + between(0, 500) }, payDebt: true },
            { way: method(), amounts: {} },
        ];
        const onCredit = head.customerId && !oneIn(3);
        const payment = onCredit ? { way: "split", amounts: split } : pick(ways);
        const mayCollect =
            head.customerId && shop.can("takePayments") && !head.date && !head.correcting;
        const { tenders, toDebt } = planPayment(payment, figures.total, mayCollect ? 200 : 0);
        const sale = await cart.checkOut({
            tenders,
            toDebt,
            references: { [method()]: pick(["", "R-7"]) },
        });
        if (sale.total !== figures.total) throw new Error(`${sale.number} differs from its cart.`);
        return sale;
    };

    const atTill = fill => async () => {
        insist(locationId, "notFound");
        const cart = await openCart(shop, locationId);
        await cart.clear();
        await fill(cart);
        return pay(cart);
    };

    const sale = atTill(async cart => {
        for (let lines = between(1, 3); lines > 0; lines--) await ringUp(cart);
        if (!oneIn(3)) await cart.setCustomer(await contact("customer"));
        const date =
            shop.can("giveDates") && oneIn(8) ? addDays(shop.today(), -between(1, 3)) : null;
        await cart.setExtras({ date, ...(oneIn(4) && { percent: 5000, note: "Regular" }) });
    });

    const correction = atTill(async cart => {
        await cart.correct(await recent("'sale'"));
        await pick([
            () => ringUp(cart),
            () => cart.step(cart.store.getState().keys[0], -1),
            async () => cart.setCustomer(await contact("customer")),
        ])();
    });

    const settings = [
        () => saveBusiness(shop, { roundTo: pick([null, 5, 100]) }),
        () => saveBusiness(shop, { pricesIncludeTax: oneIn(2) }),
        () => saveBusiness(shop, { country: "IN", taxNumber: pick([null, "33BBBBB1111B1Z5"]) }),
        () => savePriceLevel(shop, { name: "Wholesale" }),
        async () =>
            saveContact(shop, {
                id: await contact("customer"),
                levelId: pick(shop.business.priceLevels ?? [])?.id,
                taxNumber: pick([null, "29AAAAA0000A1Z5"]),
            }),
    ];

    return [
        [12, sale],
        [2, correction],
        [2, () => pick(settings)()],
        [3, async () => reverse(shop, { targetId: await recent("'sale'"), reason: "Mistake" })],
        [
            4,
            async () =>
                returnGoods(shop, {
                    ...{ locationId, saleId: await recent("'sale'"), restock: !oneIn(3) },
                    lines: [{ line: 0, qty: pick([375, 1000]) }],
                    method: oneIn(3) ? "account" : method(),
                }),
        ],
    ];
};

/** No return or write-off stands against a voided sale, and no more comes back than was sold. */
export const check = (_shop, { documents }) => {
    const undone = new Set(documents.map(doc => doc.reverses));
    const standing = documents.filter(doc => !undone.has(doc.id) && !doc.reverses);
    for (const sale of documents.filter(doc => doc.kind === "sale")) {
        const against = standing.filter(doc => linksOf(doc).includes(sale.id));
        const returns = against.filter(doc => doc.kind === "return");
        const isClear = returns.length === 0 && !against.some(doc => doc.kind === "writeOff");
        assert.ok(isClear || !undone.has(sale.id), `${sale.number} is undone twice`);
        const left = remainingQuantities(sale, returns);
        assert.ok(Math.min(...left) >= 0, `more of ${sale.number} came back than was sold`);
    }
};
