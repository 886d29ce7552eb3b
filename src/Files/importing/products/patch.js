import * as f from "../../../Rules/fields.js";
import { newId } from "../../../Rules/ids.js";
import { codeKey } from "../../../Rules/products/codes.js";
import { MOST_BARCODES, productFields } from "../../../Rules/products/product.js";
import { nameKey } from "../../../Rules/search.js";

const isSame = (a, b) => JSON.stringify(a ?? false) === JSON.stringify(b ?? false);

/**
 * The fields that a row changes on `known`, which for a new product is the defaults. `mayUse(code)`
 * says whether a barcode is free for it.
 */
export const patchFor = (known, { barcodes, packs, prices, ...given }, mayUse) => {
    const codesOfPacks = list =>
        list.filter(pack => pack.barcode).map(pack => codeKey(pack.barcode));
    const used = new Set(
        [known.barcode, ...known.barcodes]
            .filter(Boolean)
            .map(codeKey)
            .concat(codesOfPacks(known.packs)),
    );
    const isFresh = code =>
        Boolean(code) && !used.has(codeKey(code)) && mayUse(code) && used.add(codeKey(code));
    const keepsFirst = barcodes.some(code => codeKey(code) === codeKey(known.barcode ?? ""));
    const fresh = barcodes.filter(isFresh);
    const barcode = keepsFirst ? undefined : fresh.shift();

    used.add(codeKey(given.sku ?? known.sku ?? ""));
    const merged = [...known.packs];
    for (const pack of packs) {
        const place = merged.findIndex(({ name }) => nameKey(name) === nameKey(pack.name));
        const old = merged[place] ?? { id: newId(), price: 0 };
        merged[place < 0 ? merged.length : place] = {
            ...old,
            ...pack,
            barcode: isFresh(pack.barcode) ? pack.barcode : old.barcode,
            prices: { ...old.prices, ...pack.prices },
        };
    }
    const next = {
        ...given,
        barcode,
        barcodes: [...known.barcodes, ...fresh].slice(0, MOST_BARCODES),
        packs: packs.length > 0 ? f.parse(productFields.packs, merged) : undefined,
        prices: prices && { ...known.prices, ...prices },
    };
    const changed = ([field, value]) => value !== undefined && !isSame(value, known[field]);
    return Object.fromEntries(Object.entries(next).filter(changed));
};
