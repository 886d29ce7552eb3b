import { saveExpense } from "../../../src/Api/money/expenses.js";
import { getCashPosition, getProfitAndLoss } from "../../../src/Api/reports/reports.js";
import { filterOf, methodId, pick } from "../parts.js";

export const actions = {
    expense: ({ shop, locationId }, { amount, category, method }) =>
        saveExpense(shop, { locationId, amount, category, method: methodId(shop, method) }),
};

export const reads = {
    report: async (here, step) =>
        pick(await getProfitAndLoss(here.shop, filterOf(here, step)), [
            "sales",
            "tax",
            "taxPaid",
            "grossProfit",
            "profit",
            "afterLosses",
        ]),

    cash: async (here, step) =>
        pick(await getCashPosition(here.shop, filterOf(here, step)), [
            "position",
            "cardAndTransferSales",
        ]),

    async money(here, step) {
        const { byMethod } = await getCashPosition(here.shop, filterOf(here, step));
        const nameOf = id => here.shop.business.methods?.find(one => one.id === id)?.name ?? id;
        const held = byMethod.filter(line => line.net !== 0);
        return Object.fromEntries(held.map(line => [nameOf(line.method), line.net]));
    },
};
