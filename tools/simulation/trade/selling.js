import { reverse } from "../../../src/Api/contacts/payments.js";
import { returnGoods, sell } from "../../../src/Api/selling/selling.js";

export const trade = (shop, choices) => {
    const { between, oneIn, pick, contact, recent, goods, locationId } = choices;

    const sale = async () => {
        const customerId = oneIn(3) ? null : await contact("customer");
        const lines = [await goods(), { ...(await goods()), discount: between(0, 9) }];
        const tenders = customerId
            ? { cash: between(0, 300), card: between(0, 20) }
            : { cash: 99_000 };
        return sell(shop, {
            locationId,
            customerId,
            lines: lines.slice(0, between(1, 2)),
            tenders,
        });
    };

    return [
        [12, sale],
        [3, async () => reverse(shop, { targetId: await recent("'sale'"), reason: "Mistake" })],
        [
            4,
            async () =>
                returnGoods(shop, {
                    ...{ locationId, saleId: await recent("'sale'"), restock: !oneIn(3) },
                    lines: [{ line: 0, qty: pick([375, 1000]) }],
                    method: pick(["cash", "card", "account"]),
                }),
        ],
    ];
};
