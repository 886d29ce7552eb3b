import { findRows } from "../../Database/rows.js";
import { stockAt } from "../../Database/stock/levels.js";
import * as f from "../../Rules/fields.js";
import { insist } from "../../Rules/Refusal.js";
import { amountLine, productLine } from "../../Rules/selling/lines.js";
import { batchesOf, sellingOrder, takeFrom } from "../../Rules/stock/stock.js";

/** A product's batches once the sale that is being `corrected` has put its goods back. */
const batchesFor = (productId, { qty, batches }, corrected) => {
    const back = corrected?.lines.filter(line => line.productId === productId) ?? [];
    if (back.length === 0) return batches;
    const sums = {};
    for (const batch of [...batches, ...back.flatMap(line => line.batches ?? [])]) {
        if (batch.expiry) (sums[batch.expiry] ??= { ...batch, qty: 0 }).qty += batch.qty;
    }
    const level = back.reduce((total, line) => total + line.qty, Math.max(0, qty));
    return batchesOf(level, Object.values(sums));
};

/** The lines of a sale's payload, each with the batches that it takes on `date`. */
export const saleLines = async (tx, { lines, locationId }, { date, levelId, corrected }) => {
    const ids = [...new Set(lines.map(line => line.productId).filter(Boolean))];
    const products = await findRows(tx, "product", ids);
    const stock = await stockAt(tx, locationId, ids);
    const left = new Map(
        ids.map(id => [id, sellingOrder(batchesFor(id, stock.get(id), corrected), date)]),
    );
    return lines.map((given, index) => {
        const { productId, qty, pack, unitPrice, discount = 0 } = given;
        if (productId === null || "amount" in given) {
            const amount = f.parse(f.positiveAmount, given.amount ?? unitPrice);
            return { ...amountLine({ name: given.name, amount }), ...(qty && { qty }), discount };
        }
        const product = products.get(productId);
        insist(product, "notFound", {}, `lines.${index}.productId`);
        insist(Number.isInteger(qty), "required", {}, `lines.${index}.qty`);
        const line = productLine(product, pack, levelId);
        const listPrice = given.listPrice ?? line.listPrice;
        const price = f.parse(f.amount, unitPrice ?? listPrice);
        return {
            ...line,
            ...("taxable" in given && { taxable: given.taxable, taxRate: given.taxRate }),
            ...{ qty, unitPrice: price, discount },
            listPrice: price === listPrice ? undefined : listPrice,
            batches: line.untracked ? undefined : takeFrom(left.get(productId), qty),
        };
    });
};
