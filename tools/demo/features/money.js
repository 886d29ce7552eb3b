import { saveExpense } from "../../../src/Api/money/expenses.js";
import { EXPENSES } from "../catalogue.js";

export const morning = async ({ accountant, branches }, { day }) => {
    for (const { every, ...expense } of EXPENSES) {
        if (day % every !== 0) continue;
        for (const { locationId } of branches) {
            await saveExpense(accountant, { ...expense, locationId });
        }
    }
};
