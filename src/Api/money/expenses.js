import { bodyOf, findRow } from "../../Database/rows.js";
import { addDays } from "../../Rules/dates.js";
import { categoryKey } from "../../Rules/money/expense.js";
import { need } from "../act.js";
import { pagedSql, within } from "../paging.js";
import { saveRow } from "../saving.js";

const CATEGORIES_OFFERED = 8;

/** The categories of the past year, the most used first. */
const usedCategories = async (db, today) => {
    const rows = await db.all(
        `SELECT category FROM expenses WHERE archived = 0 AND date > ?
        GROUP BY 1 ORDER BY count(*) DESC, 1`,
        [addDays(today, -365)],
    );
    return rows.map(row => row.category);
};

/** The spelling in use, unless all that is being changed is this expense's spelling. */
const usualSpelling = async (tx, today, typed, current) => {
    const isSame = name => categoryKey(name) === categoryKey(typed);
    if (typeof typed !== "string" || (current && isSame(current.category))) return typed;
    return (await usedCategories(tx, today)).find(isSame) ?? typed;
};

/** Records an expense or, given `id`, corrects it. `archived: true` takes it out of the books. */
export const saveExpense = (shop, expense) =>
    saveRow(shop, "saveExpense", expense, async ({ tx }, current, fields) => ({
        fields: {
            ...fields,
            category: await usualSpelling(tx, shop.today(), fields.category, current),
            date: current ? fields.date : (fields.date ?? shop.today()),
        },
    }));

export const getExpense = async (shop, id) => {
    need(shop, "recordMoney");
    return findRow(shop.db, "expense", id);
};

/** A page of `{ from, to, locationId }`'s expenses, newest first. */
export const listExpenses = async (shop, options) => {
    need(shop, "recordMoney");
    const { sql, params } = within(shop, options);
    const query = `SELECT body FROM expenses WHERE archived = 0 AND ${sql} ORDER BY date DESC, id DESC`;
    return pagedSql(shop.db, options, query, params, bodyOf);
};

/** The categories to offer when adding an expense. */
export const listUsedCategories = async shop => {
    need(shop, "recordMoney");
    return (await usedCategories(shop.db, shop.today())).slice(0, CATEGORIES_OFFERED);
};
