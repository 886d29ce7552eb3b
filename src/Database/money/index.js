import { addToDays, newDaysChange, saveDays } from "./days.js";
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
        begin: () => ({ days: newDaysChange() }),
        post(change, docs, sign) {
            for (const doc of docs) addToDays(change, totalsOf(doc), sign);
        },
        finish: saveDays,
        forget: change => (change.days = newDaysChange()),
    },
];
