import { insist } from "../../../Rules/Refusal";

// A merged account can have several opening balances. The form numbers their fields.

export const openingNames = n => ({
    amount: `opening${n}`,
    side: `side${n}`,
    date: `openingDate${n}`,
});

export const openingTypes = openings =>
    Object.fromEntries(openings.map((_, n) => [openingNames(n).amount, "amount"]));

export const openingValues = (openings, today) =>
    Object.assign(
        {},
        ...openings.map(({ opening }, n) => {
            const { amount, side, date } = openingNames(n);
            return {
                [amount]: opening?.amount ? Math.abs(opening.amount) : null,
                [side]: opening?.amount < 0 ? "ahead" : "owes",
                [date]: opening?.date ?? today,
            };
        }),
    );

/**
 * The opening balances that were changed: each one's contact `id`, the `fields` to save, and `rethrow`,
 * which points a refusal of those at the right place in the form.
 */
export const changedOpenings = ({ values, changed }, openings) =>
    openings.flatMap(({ id }, n) => {
        const { amount, side, date } = openingNames(n);
        if (![amount, side, date].some(name => name in changed)) return [];
        const isAhead = values[side] === "ahead";
        insist(isAhead || !(values[amount] < 0), "openingSign", {}, amount);
        const opening = values[amount] && Math.abs(values[amount]) * (isAhead ? -1 : 1);
        const places = { opening: amount, "opening.amount": amount, openingDate: date, date };
        const rethrow = error => {
            throw Object.assign(error, { field: places[error.field] ?? error.field });
        };
        return [{ id, fields: { opening, openingDate: values[date] }, rethrow }];
    });
