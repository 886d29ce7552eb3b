import { lowStockAlerts } from "./alerts.js";
import { newStockChange } from "./places.js";
import { finishStock, postStock } from "./posting.js";

export const rows = {};

const forget = change => (change.stock = newStockChange());

export const caches = [
    {
        tables: ["movements", "costPrices", "levels", "monthEnds"],
        begin: previous => ({ stock: newStockChange(previous?.stock) }),
        post: postStock,
        finish: finishStock,
        events: lowStockAlerts,
        forget,
        async rebuilt(change) {
            await finishStock(change);
            // Nothing has moved, so nothing is announced as low.
            forget(change);
        },
    },
];
