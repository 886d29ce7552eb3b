import { findBySku } from "../../../src/Api/products/products.js";
import { receiveGoods, returnToSupplier } from "../../../src/Api/purchasing/deliveries.js";
import { getDelivery } from "../../../src/Api/purchasing/purchases.js";
import { ONE, scale } from "../../../src/Rules/arithmetic.js";
import { sizeOf } from "../../../src/Rules/products/packs.js";
import { goods, tendersOf, thousandths } from "../parts.js";

const lineOf = async (shop, line) => {
    const { sku, pack: packName, free = 0, qty = free ? 0 : 1, cost, amount, expiry } = line;
    const product = await findBySku(shop, sku);
    const pack = product?.packs.find(({ name }) => name === packName);
    if (packName && !pack) throw new Error(`${sku} has no pack named ${packName}.`);
    const inUnits = count => scale(thousandths(count), sizeOf({ pack }), ONE);
    return {
        ...{ productId: product?.id, pack, qty: inUnits(qty), free: inUnits(free) },
        ...{ unitCost: cost, amount, expiry },
    };
};

export const actions = {
    async receive({ shop, locationId, idOf }, step) {
        const { date, discount, charges, tax } = step;
        return receiveGoods(shop, {
            ...{ locationId, supplierId: idOf(step.supplier), date, discount, charges, tax },
            lines: await Promise.all((step.lines ?? [step]).map(line => lineOf(shop, line))),
            tenders: tendersOf(shop, step.pay),
        });
    },

    async supplierReturn(here, step) {
        const deliveryId = here.idOf(step.delivery);
        const delivery = deliveryId && (await getDelivery(here.shop, deliveryId));
        return returnToSupplier(here.shop, {
            locationId: here.locationId,
            supplierId: here.idOf(step.supplier) ?? delivery?.contactId,
            deliveryId,
            lines: [{ ...(await goods(here, step)), unitCost: step.cost, expiry: step.expiry }],
            moreThanCame: true,
        });
    },
};
