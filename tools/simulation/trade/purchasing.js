import { getProduct } from "../../../src/Api/products/products.js";
import { receiveGoods, returnToSupplier } from "../../../src/Api/purchasing/deliveries.js";
import { saveOrder } from "../../../src/Api/purchasing/orders.js";
import { getDelivery } from "../../../src/Api/purchasing/purchases.js";
import { addDays } from "../../../src/Rules/dates.js";

export const trade = (shop, choices) => {
    const { between, oneIn, pick, any, contact, recent, goods, expiry, method, locationId } =
        choices;
    const sometimes = value => (oneIn(3) ? value : undefined);

    const inAnyPack = async () => {
        const line = await goods();
        const product = line.productId && (await getProduct(shop, line.productId));
        const pack = sometimes(pick(product?.packs ?? []));
        return pack ? { ...line, pack, qty: pack.size * between(1, 3) } : line;
    };

    const billLine = async () => ({
        ...(await inAnyPack()),
        ...(oneIn(3) ? { amount: between(40, 700) } : { unitCost: between(30, 90) }),
        free: sometimes(1000),
        expiry: expiry(),
    });

    const delivery = async () =>
        receiveGoods(shop, {
            locationId,
            supplierId: oneIn(4) ? null : await contact("supplier"),
            orderId: oneIn(4) ? await any("orders") : null,
            date: oneIn(5) ? addDays(shop.today(), -between(1, 40)) : undefined,
            lines: oneIn(3) ? [await billLine(), await billLine()] : [await billLine()],
            discount: sometimes(between(1, 10)),
            charges: sometimes(between(1, 50)),
            tax: sometimes(between(1, 30)),
            tenders: { [method()]: pick([0, 10]) },
        });

    const sendBack = async () => {
        const deliveryId = oneIn(2) && (await recent("'delivery'"));
        const came = deliveryId && (await getDelivery(shop, deliveryId));
        const left = came?.contactId && pick(came.left);
        if (!left) {
            const supplierId = await contact("supplier");
            return returnToSupplier(shop, { locationId, supplierId, lines: [await inAnyPack()] });
        }
        const { productId, qty, expiry: batch } = left;
        return returnToSupplier(shop, {
            ...{ locationId: came.locationId, supplierId: came.contactId, deliveryId },
            lines: [{ productId, qty: pick([qty, 1000]), expiry: batch }],
            moreThanCame: oneIn(2),
        });
    };

    const order = async () =>
        saveOrder(shop, {
            locationId,
            supplierId: await contact("supplier"),
            lines: [await inAnyPack()],
        });

    return [
        [4, delivery],
        [1, sendBack],
        [1, order],
    ];
};

export const caches = {
    supplies: "SELECT * FROM supplies",
    deliveries: "SELECT * FROM deliveries",
};
