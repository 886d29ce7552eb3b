import { saveExpense } from "../../../src/Api/money/expenses.js";
import { getCashPosition, getProfitAndLoss } from "../../../src/Api/reports/reports.js";
import { filterOf, pick } from "../parts.js";

export const actions = {
    expense: ({ shop, locationId }, { amount, category, method }) =>
        saveExpense(shop, { locationId, amount, category, method }),
};

export const reads = {
    report: async (here, step) =>
        pick(await getProfitAndLoss(here.shop, filterOf(here, step)), [
            "sales",
            "tax",
            "grossProfit",
            "profit",
        ]),

    cash: async (here, step) =>
        pick(await getCashPosition(here.shop, filterOf(here, step)), [
            "position",
            "cardAndTransferSales",
        ]),
};
