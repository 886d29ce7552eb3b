import { receiveGoods, returnToSupplier } from "../../../src/Api/purchasing/deliveries.js";
import { saveOrder } from "../../../src/Api/purchasing/orders.js";

export const trade = (shop, choices) => {
    const { between, oneIn, pick, any, contact, goods, expiry, locationId } = choices;

    const delivery = async () =>
        receiveGoods(shop, {
            locationId,
            supplierId: oneIn(4) ? null : await contact("supplier"),
            orderId: oneIn(4) ? await any("orders") : null,
            lines: [{ ...(await goods()), unitCost: between(30, 90), expiry: expiry() }],
            tenders: { cash: pick([0, 10]) },
        });

    return [
        [4, delivery],
        [
            1,
            async () =>
                returnToSupplier(shop, {
                    locationId,
                    supplierId: await contact("supplier"),
                    lines: [await goods()],
                }),
        ],
        [
            1,
            async () =>
                saveOrder(shop, {
                    locationId,
                    supplierId: await contact("supplier"),
                    lines: [await goods()],
                }),
        ],
    ];
};
