import { closeBooks, reopenBooks } from "../../../src/Api/money/closingBooks.js";
import { saveExpense } from "../../../src/Api/money/expenses.js";
import { nameMethod, offerMethod } from "../../../src/Api/money/methods.js";
import { addDays } from "../../../src/Rules/dates.js";

export const trade = (shop, choices) => {
    const { between, oneIn, pick, any, method, locationId } = choices;

    const expense = async () =>
        saveExpense(shop, {
            ...{ locationId, category: pick(["Rent", "rent"]), amount: between(1, 500) },
            ...{ method: method(), reference: pick([null, "R-1"]) },
            id: oneIn(2) ? await any("expenses") : undefined,
        });

    const settings = [
        () => nameMethod(shop, { name: pick(["M-Pesa", "Cheque"]) }),
        () => offerMethod(shop, pick(shop.business.methods ?? [])?.id ?? "card", oneIn(2)),
        () => closeBooks(shop, { date: addDays(shop.today(), -between(1, 30)) }),
        () => reopenBooks(shop),
    ];

    return [
        [1, expense],
        [1, () => pick(settings)()],
    ];
};

export const caches = {
    days: "SELECT * FROM days WHERE amount <> 0",
    // Devices may differ in which month is open, so this lists only month totals that are wrong.
    months: `SELECT * FROM months WHERE amount <> (SELECT total(amount) FROM days
        WHERE days.date BETWEEN months.date AND substr(months.date, 1, 8) || '31'
        AND (days.locationId, days.measure, days.key) = (months.locationId, months.measure, months.key))`,
};
