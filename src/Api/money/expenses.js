import { bodyOf, findRow } from "../../Database/rows.js";
import { addDays } from "../../Rules/dates.js";
import { insist } from "../../Rules/Refusal.js";
import { need } from "../act.js";
import { pagedSql, within } from "../paging.js";
import { saveRow } from "../saving.js";

/** Records an expense or, given `id`, corrects it. `archived: true` takes it out of the books. */
export const saveExpense = (shop, expense) =>
    saveRow(shop, "saveExpense", expense, (_, current, fields) => {
        insist(!(fields.date > shop.today()), "futureDate", {}, "date");
        return { fields: current ? fields : { ...fields, date: fields.date ?? shop.today() } };
    });

export const getExpense = (shop, id) => findRow(shop.db, "expense", id);

/** A page of `{ from, to, locationId }`'s expenses, newest first. */
export const listExpenses = async (shop, options) => {
    need(shop, "recordMoney");
    const { sql, params } = within(shop, options);
    const query = `SELECT body FROM expenses WHERE archived = 0 AND ${sql} ORDER BY date DESC, id DESC`;
    return pagedSql(shop.db, options, query, params, bodyOf);
};

/** The categories most used in the past year, to offer when adding an expense. */
export const listUsedCategories = async shop => {
    const rows = await shop.db.all(
        `SELECT category FROM expenses WHERE archived = 0 AND date > ?
        GROUP BY 1 ORDER BY count(*) DESC, 1 LIMIT 8`,
        [addDays(shop.today(), -365)],
    );
    return rows.map(row => row.category);
};
