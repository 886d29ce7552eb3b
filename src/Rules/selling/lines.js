import { ONE } from "../arithmetic.js";
import { packCopy } from "../products/packs.js";
import { priceOf } from "./prices.js";

/** What a line copies from its product, so that later edits never change it. */
export const productLine = (product, pack, levelId) => ({
    productId: product.id,
    name: product.name,
    unit: product.unit ?? undefined,
    pack: pack ? packCopy(pack) : undefined,
    listPrice: priceOf(product, pack, levelId),
    taxable: product.taxable,
    taxRate: product.taxRate ?? undefined,
    taxCode: product.taxCode ?? undefined,
    untracked: product.tracksStock === false || undefined,
});

/** A line with no product: a note and an amount, taxed at the business's rate. */
export const amountLine = ({ name, amount }) => ({
    ...{ productId: null, name, qty: ONE },
    ...{ unitPrice: amount, discount: 0, taxable: true },
});
