import { lowStockAlerts } from "./alerts.js";
import { levelShifts, postStock } from "./levels.js";

export const rows = {};

export const caches = [
    {
        tables: ["movements", "counts", "levels", "lots"],
        begin: tx => ({ levels: levelShifts(tx) }),
        post: postStock,
        finish: change => change.levels.save(),
        events: lowStockAlerts,
        async rebuilt({ levels }) {
            // Nothing has moved, so nothing is announced as low.
            await levels.save();
            levels.forget();
        },
    },
];
