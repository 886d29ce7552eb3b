import { findRows } from "../../Database/rows.js";
import { stockAt } from "../../Database/stock/levels.js";
import { sum } from "../../Rules/arithmetic.js";
import * as f from "../../Rules/fields.js";
import { only } from "../../Rules/records/only.js";
import { insist } from "../../Rules/Refusal.js";
import { amountLine, productLine } from "../../Rules/selling/lines.js";
import { tidied, withUndated } from "../../Rules/stock/batches.js";
import { sellingOrder, takeFrom } from "../../Rules/stock/stock.js";
import { productIdsOf } from "./till.js";

/** A product's batches once the sale that is being `corrected` has put its goods back. */
const batchesFor = (productId, { batches }, corrected) => {
    const back = corrected?.lines.filter(line => line.productId === productId) ?? [];
    if (back.length === 0) return batches;
    const dated = [...batches, ...back.flatMap(line => line.batches ?? [])].filter(
        one => one.expiry,
    );
    return withUndated(
        tidied(dated),
        sum([...batches, ...back], one => one.qty),
    );
};

const AS_RUNG_UP = [
    ...["productId", "name", "unit", "pack", "listPrice"],
    ...["taxable", "taxRate", "taxCode", "untracked"],
];

/** A cart's line holds its own copy of the product. */
const isFromCart = line => "listPrice" in line || line.productId === null;

/** The lines of a sale's payload, each with the batches that it takes on `date`. */
export const saleLines = async (tx, { lines, locationId }, { date, levelId, corrected }) => {
    const ids = productIdsOf(lines);
    const products = lines.every(isFromCart) ? null : await findRows(tx, "product", ids);
    const stock = await stockAt(tx, locationId, ids);
    const left = new Map(
        ids.map(id => [id, sellingOrder(batchesFor(id, stock.get(id), corrected), date)]),
    );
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
