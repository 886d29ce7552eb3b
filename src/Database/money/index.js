import { addToDays } from "./days.js";
import { totalsOf } from "../../Rules/records/effects.js";

export const rows = {
    expense: {
        table: "expenses",
        columns: ({ date, locationId, category, method, amount }) => {
            return { date, locationId, category, method, amount };
        },
    },
};

export const caches = [
    {
        tables: ["days", "months"],
        post: (change, docs, sign) => addToDays(change, docs.flatMap(totalsOf), sign),
    },
];
