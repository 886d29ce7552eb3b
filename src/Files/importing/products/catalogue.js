import { codeKey, codesOf } from "../../../Rules/products/codes.js";
import { nameKey } from "../../../Rules/search.js";
import { inRuns } from "../../reading/table.js";

// What Api/products makes of a blank SKU.
const GENERATED_SKU = /^[A-Z\d]+-S\d{4,}$/;
// Past this many, a list of namesakes would be slow to search.
const MOST_NAMESAKES = 200;

/** Gives a test of whether a product's name, or the key of one of its codes, is in any of a file's entries. */
export function* likeAnyOf(entries) {
    const [names, codes] = [new Set(), new Set()];
    for (const run of inRuns(entries)) {
        for (const { product } of run.filter(entry => entry.product)) {
            names.add(nameKey(product.name));
            for (const { key } of codesOf(product)) codes.add(key);
        }
        yield;
    }
    return (name, keys) => names.has(nameKey(name)) || keys.some(key => codes.has(key));
}

/**
 * Knows which product each row of a file is. A *holder* is `{ product }` for one of the shop's, and
 * gains the `row` that stands for it. A row that adds a product is a holder with no `product`.
 */
export function* createCatalogue(products, entries, others) {
    const [byCode, byName, byId] = [new Map(), new Map(), new Map()];
    const name = (text, holder) => {
        const key = nameKey(text);
        if (!byName.has(key)) byName.set(key, []);
        if (byName.get(key).length < MOST_NAMESAKES) byName.get(key).push(holder);
    };
    for (const run of inRuns(products)) {
        for (const product of run) {
            const holder = { product };
            for (const { key, pack } of codesOf(product)) byCode.set(key, { holder, pack });
            name(product.name, holder);
            byId.set(product.id, holder);
        }
        yield;
    }
    // A product that some row names by its SKU is kept for that row, wherever in the file it is.
    const skus = new Set();
    for (const run of inRuns(entries)) {
        for (const { product } of run) if (product?.sku) skus.add(codeKey(product.sku));
        yield;
    }
    const isFree = ({ row, product }) => !row && !skus.has(codeKey(product.sku));
    const isCalled = (named, text) => Boolean(named) && nameKey(named.name) === nameKey(text);
    const unitWith = code => {
        const found = byCode.get(codeKey(code));
        return found && !found.pack ? found.holder : undefined;
    };

    return {
        skus,
        withId: id =>
            byId.get(id) ?? (others?.has(id) ? { product: { name: others.get(id) } } : undefined),

        /** Whether a holder whose SKU is `sku` may take a barcode. Any other row's SKU comes first. */
        isFreeFor(holder, code, sku = "") {
            const key = codeKey(code);
            return (
                (byCode.get(key)?.holder ?? holder) === holder &&
                (!skus.has(key) || key === codeKey(sku))
            );
        },

        /** The holder that a row matches by SKU, else by barcode, else by name, and the `sku` that it may use. */
        find({ sku: given, barcodes, price, name: called }, ownIds) {
            const isOwn = holder => holder && (!holder.row || isCalled(holder.row, called));
            if (given && isOwn(unitWith(given))) return { holder: unitWith(given), sku: given };
            const sku = given && !byCode.has(codeKey(given)) ? given : undefined;
            const scanned = barcodes.map(unitWith).filter(Boolean);
            // With another SKU and another name, a product that has the barcode is taken for a different one.
            const isAlike = ({ product }) =>
                !sku || isCalled(product, called) || GENERATED_SKU.test(product.sku);
            const byBarcode = scanned.find(
                one => (isFree(one) && isAlike(one)) || (!sku && isCalled(one.row, called)),
            );
            if (byBarcode || sku || barcodes.some(code => !byCode.has(codeKey(code))))
                return { holder: byBarcode, sku };
            const namesakes = byName.get(nameKey(called)) ?? [];
            const free = namesakes.filter(isFree);
            // Of several, it is the one that this row added before, else one at its price.
            const likeliest =
                free.length > 1 &&
                (ownIds()
                    .map(id => byId.get(id))
                    .find(one => free.includes(one)) ??
                    free.find(({ product }) => product.price === price));
            return {
                holder: likeliest || free[0] || namesakes.find(({ row }) => isCalled(row, called)),
            };
        },

        /** Notes that `row` stands for `next`, which is what the holder's product becomes. */
        claim(holder, row, next) {
            holder.row = row;
            for (const { key, pack } of codesOf(next)) byCode.set(key, { holder, pack });
            name(next.name, holder);
            if (!holder.product) byId.set(next.id, holder);
        },
    };
}
