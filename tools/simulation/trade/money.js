import { saveExpense } from "../../../src/Api/money/expenses.js";

export const trade = (shop, choices) => {
    const { between, oneIn, any, locationId } = choices;

    return [
        [
            1,
            async () =>
                saveExpense(shop, {
                    ...{ locationId, category: "Rent", amount: between(1, 500) },
                    id: oneIn(2) ? await any("expenses") : undefined,
                }),
        ],
    ];
};

export const caches = { days: "SELECT * FROM days WHERE amount <> 0" };
