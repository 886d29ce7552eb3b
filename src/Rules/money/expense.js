import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";
import { checkChosenDate, checkOpen } from "../records/time.js";
import { insist } from "../Refusal.js";
import { wordsOf } from "../search.js";

/** Categories that differ only in case, accents or spacing are one category. */
export const categoryKey = name => wordsOf(name).join(" ");

const expenseFields = {
    locationId: f.id,
    category: f.name,
    amount: f.positiveAmount,
    date: f.date,
    method: f.method,
    reference: f.shortText,
    note: f.notes,
    photoId: v.nullable(f.id),
    archived: v.boolean(),
};

const defaults = { method: "cash" };

const saveExpense = saving({
    kind: "expense",
    fields: expenseFields,
    defaults,
    required: ["category", "amount", "date", "locationId"],
    needs: "recordMoney",
    movesMoney: () => true,
    heard: ({ patch, ...payload }) => ({
        ...payload,
        patch: patch.date > payload.date ? { ...patch, date: payload.date } : patch,
    }),
    check(world, next, current, payload) {
        insist(world.isServer || !(current?.archived && next.archived), "expenseRemoved");
        if (current) checkOpen(world, current.date);
        if (next.date !== current?.date) checkChosenDate(world, next.date, payload.date);
        return p.checkLocations(world, next, current, { money: true });
    },
});

export default { kind: "expense", defaults, operations: { saveExpense }, isLocated: true };
