import { orderStatus } from "../../Rules/purchasing/order.js";
import { deliveryList, supplies } from "./caches.js";

export const rows = {
    order: {
        table: "orders",
        columns: row => ({
            locationId: row.locationId,
            status: orderStatus(row),
            createdAt: row.createdAt,
        }),
    },
};

export const caches = [supplies, deliveryList];
