import { findRows } from "../../Database/rows.js";
import { holdingsAt, holdingsThen } from "../../Database/stock/levels.js";
import * as f from "../../Rules/fields.js";
import { only } from "../../Rules/records/only.js";
import { insist } from "../../Rules/Refusal.js";
import { amountLine, productLine } from "../../Rules/selling/lines.js";
import { withUndated } from "../../Rules/stock/batches.js";
import { sellingOrder, takeFrom } from "../../Rules/stock/stock.js";
import { productIdsOf } from "./till.js";

/** Maps each product's id to its holding: now, or at the earlier `moment` if there is one. */
const holdingsFor = async (tx, locationId, ids, moment) => {
    if (!moment) return holdingsAt(tx, locationId, ids);
    const then = await holdingsThen(
        tx,
        locationId,
        ids.map(productId => ({ productId, at: moment })),
    );
    return new Map(ids.map((id, n) => [id, then[n]]));
};

const AS_RUNG_UP = [
    ...["productId", "name", "unit", "pack", "listPrice"],
    ...["taxable", "taxRate", "taxCode", "untracked"],
];

/** A cart's line holds its own copy of the product. */
const isFromCart = line => "listPrice" in line || line.productId === null;

/** The lines of a sale's payload, each with the batches that it takes on `date`. */
export const saleLines = async (tx, { lines, locationId }, { date, levelId, moment }) => {
    const ids = productIdsOf(lines);
    const products = lines.every(isFromCart) ? null : await findRows(tx, "product", ids);
    const left = new Map();
    for (const [id, { batches, level }] of await holdingsFor(tx, locationId, ids, moment))
        left.set(id, sellingOrder(withUndated(batches, level), date));
    return lines.map((given, index) => {
        const { productId, name, qty, pack, unitPrice, discount = 0 } = given;
        if (productId === null || "amount" in given) {
            const amount = f.parse(f.positiveAmount, given.amount ?? unitPrice);
            return { ...amountLine({ name, amount }), discount };
        }
        insist(
            isFromCart(given) || products.has(productId),
            "notFound",
            {},
            `lines.${index}.productId`,
        );
        insist(Number.isInteger(qty), "required", {}, `lines.${index}.qty`);
        const { listPrice, ...line } = isFromCart(given)
            ? only(given, AS_RUNG_UP)
            : productLine(products.get(productId), pack, levelId);
        const price = f.parse(f.amount, unitPrice ?? listPrice);
        return {
            ...{ ...line, qty, unitPrice: price, discount },
            listPrice: listPrice && listPrice !== price ? listPrice : undefined,
            batches: line.untracked ? undefined : takeFrom(left.get(productId), qty),
        };
    });
};
