import { closeBooks } from "../../../src/Api/money/closingBooks.js";
import { saveExpense } from "../../../src/Api/money/expenses.js";
import { nameMethod } from "../../../src/Api/money/methods.js";
import { addDays } from "../../../src/Rules/dates.js";
import { monthOf } from "../../../src/Rules/money/totals.js";
import { EXPENSES } from "../catalogue.js";

export const setUp = async demo => {
    await nameMethod(demo.owner, { name: "Mobile money" });
    demo.mobileMoney = demo.owner.business.methods[0].id;
};

export const morning = async ({ accountant, branches }, { day }) => {
    for (const { every, ...expense } of EXPENSES) {
        if (day % every !== 0) continue;
        for (const { locationId } of branches) {
            await saveExpense(accountant, { ...expense, locationId });
        }
    }
};

/** The owner has closed the books, up to the end of a month some weeks ago. */
export const evening = async ({ owner }, { daysAgo }) => {
    if (daysAgo > 0) return;
    await closeBooks(owner, { date: addDays(monthOf(addDays(owner.today(), -35)), -1) });
};
