import * as v from "valibot";
import * as f from "../fields.js";
import * as p from "../records/parts.js";
import { saving } from "../records/saving.js";

const expenseFields = {
    locationId: f.id,
    category: f.name,
    amount: f.positiveAmount,
    date: f.date,
    method: f.method,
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
    check: (world, next, current) => p.checkLocations(world, next, current, { money: true }),
});

export default { kind: "expense", defaults, operations: { saveExpense }, isLocated: true };
