import { holdsAmounts } from "../../Rules/sync/currency.js";

export const rows = {};

export const caches = [
    {
        tables: [],
        post({ meta }, docs, sign) {
            if (sign > 0 && !meta.hasAmounts && docs.some(holdsAmounts)) meta.hasAmounts = true;
        },
    },
];
