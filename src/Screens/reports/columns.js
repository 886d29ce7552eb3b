import { methodsShown } from "../../Rules/money/methods.js";
import { taxOf } from "../../Rules/money/totals.js";

const column = type => key => ({ key, type });

/** A CSV column shows a row's `key`, under the heading `figures.<key>` unless it has its own. */
export const text = column("text");
export const money = column("money");
export const quantity = column("quantity");

// These two read rows of totals, and have a column for whatever the period's `totals` hold.

const keyed = (heading, measure, key) => ({
    heading,
    type: "money",
    cell: ({ by }) => by[measure][key] ?? 0,
});

export const methodColumns = (totals, { shop, format }) =>
    methodsShown(shop.business, Object.keys(totals.by.takings)).map(id =>
        keyed(format.method(id), "takings", id),
    );

export const rateColumns = (totals, { t, format }) =>
    taxOf(totals).byRate.flatMap(({ rate }) => [
        keyed(t("tax.baseAt", { rate: format.percent(rate) }), "taxBase", rate),
        keyed(t("tax.taxAt", { rate: format.percent(rate) }), "tax", rate),
    ]);
