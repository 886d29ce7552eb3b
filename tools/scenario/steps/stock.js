import { findBySku, getProduct } from "../../../src/Api/products/products.js";
import { getStockValue } from "../../../src/Api/reports/productReports.js";
import {
    adjustStock,
    convertStock,
    submitCount,
    transferStock,
} from "../../../src/Api/stock/stock.js";
import { goods } from "../parts.js";

export const actions = {
    adjust: async (here, step) =>
        adjustStock(here.shop, {
            ...(await goods(here, step)),
            locationId: here.locationId,
            reason: step.reason,
            expiry: step.expiry,
        }),

    transfer: async (here, step) =>
        transferStock(here.shop, {
            ...(await goods(here, step)),
            locationId: here.locationId,
            toLocationId: here.team.locationId(step.to),
        }),

    async convert(here, step) {
        const target = await goods(here, { sku: step.into, qty: step.intoQty });
        return convertStock(here.shop, {
            ...(await goods(here, step)),
            locationId: here.locationId,
            targetId: target.productId,
            targetQty: target.qty,
        });
    },

    async count(here, step) {
        const lines = [];
        for (const [sku, counted] of Object.entries(step.counted)) {
            const { productId, qty } = await goods(here, { sku, qty: counted });
            lines.push({ productId, counted: qty });
        }
        return submitCount(here.shop, { locationId: here.locationId, lines });
    },
};

export const reads = {
    stock: async ({ shop, locationId }, step) =>
        (await findBySku(shop, step.sku, locationId)).qty / 1000,

    async batches({ shop, locationId }, step) {
        const { batches } = await getProduct(
            shop,
            (await findBySku(shop, step.sku)).id,
            locationId,
        );
        return Object.fromEntries(batches.filter(b => b.expiry).map(b => [b.expiry, b.qty / 1000]));
    },

    async value({ shop, locationId }, { sku, to, location }) {
        const { closing, rows } = await getStockValue(shop, {
            to,
            locationId: location && locationId,
        });
        if (!sku) return closing;
        const { id } = await findBySku(shop, sku);
        return rows.find(row => row.id === id)?.value ?? 0;
    },

    alerts: ({ alerts }) => alerts,
};
