import { receiveGoods, returnToSupplier } from "../../../src/Api/purchasing/deliveries.js";
import { goods } from "../parts.js";

export const actions = {
    receive: async (here, step) =>
        receiveGoods(here.shop, {
            locationId: here.locationId,
            supplierId: here.idOf(step.supplier),
            lines: [{ ...(await goods(here, step)), unitCost: step.cost, expiry: step.expiry }],
            tenders: step.pay,
        }),

    supplierReturn: async (here, step) =>
        returnToSupplier(here.shop, {
            locationId: here.locationId,
            supplierId: here.idOf(step.supplier),
            lines: [{ ...(await goods(here, step)), unitCost: step.cost }],
        }),
};
