import { insist } from "../Rules/Refusal.js";
import { saveRow } from "./saving.js";

/** Records an expense or, given `id`, corrects it. `archived: true` takes it out of the books. */
export const saveExpense = (shop, expense) =>
    saveRow(shop, "saveExpense", expense, (_, current, fields) => {
        insist(!(fields.date > shop.today()), "futureDate", {}, "date");
        return { fields: current ? fields : { ...fields, date: fields.date ?? shop.today() } };
    });
