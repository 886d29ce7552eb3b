import * as f from "../../../Rules/fields.js";
import { newId } from "../../../Rules/ids.js";
import { codeKey, keysOf } from "../../../Rules/products/codes.js";
import { MOST_BARCODES, productFields } from "../../../Rules/products/product.js";
import { nameKey } from "../../../Rules/search.js";

const isSame = (given, held) =>
    typeof given === "object"
        ? JSON.stringify(given) === JSON.stringify(held)
        : given === (held ?? false);

/** A row's packs change those of the same name, and are added to the others. */
const mergedPacks = (held, given, isFresh) => {
    const packs = [...held];
    for (const pack of given) {
        const place = packs.findIndex(({ name }) => nameKey(name) === nameKey(pack.name));
        const old = packs[place] ?? { id: newId(), price: 0 };
        packs[place < 0 ? packs.length : place] = {
            ...old,
            ...pack,
            barcode: pack.barcode && isFresh(pack.barcode) ? pack.barcode : old.barcode,
            prices: { ...old.prices, ...pack.prices },
        };
    }
    return f.parse(productFields.packs, packs);
};

/**
 * The fields that a row changes on `known`, which for a new product is the defaults. `mayUse(code)`
 * says whether a barcode is free for it.
 */
export const patchFor = (known, { barcodes, packs, prices, ...fields }, mayUse) => {
    const used = new Set(
        keysOf({ barcode: known.barcode, barcodes: known.barcodes, packs: known.packs }),
    );
    const isFresh = code => !used.has(codeKey(code)) && mayUse(code) && used.add(codeKey(code));
    const fresh = barcodes.filter(isFresh);
    if (fresh.length > 0) {
        const isListed = known.barcode && barcodes.map(codeKey).includes(codeKey(known.barcode));
        if (!isListed) fields.barcode = fresh.shift();
        fields.barcodes = [...known.barcodes, ...fresh].slice(0, MOST_BARCODES);
    }
    if (packs.length > 0) {
        used.add(codeKey(fields.sku ?? known.sku ?? ""));
        fields.packs = mergedPacks(known.packs, packs, isFresh);
    }
    if (prices) fields.prices = { ...known.prices, ...prices };

    const patch = {};
    for (const name in fields) {
        if (fields[name] !== undefined && !isSame(fields[name], known[name]))
            patch[name] = fields[name];
    }
    return patch;
};
