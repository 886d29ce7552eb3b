import { LIMITS } from "../limits.js";
import { insist, Refusal } from "../Refusal.js";
import { barcodeKey, scanKeys } from "./barcodes.js";

// A scan may be a SKU or a barcode, so both kinds of code share one set of keys.

const keyOf = text => `code:${text.toLowerCase()}`;

/** One key for every way of writing a code. */
export const codeKey = code => keyOf(barcodeKey(code) ?? "");

/** The keys that a scan may stand for, the likeliest first. */
export const keysOfScan = scan => scanKeys(scan).map(keyOf);

/** A product's codes as `{ field, code, key, pack }`. No two products may share a key. */
export const codesOf = ({ sku, barcode, barcodes, packs }) => {
    const codes = [];
    const add = (field, code, pack) =>
        code && codes.push({ field, code, key: codeKey(code), pack });
    add("sku", sku);
    add("barcode", barcode);
    barcodes?.forEach((code, n) => add(`barcodes.${n}`, code));
    packs?.forEach((pack, n) => add(`packs.${n}.barcode`, pack.barcode, pack));
    return codes;
};

export const keysOf = product => [...new Set(codesOf(product).map(({ key }) => key))];

/** The fields of a product that has given up the codes with these keys. */
export const withoutCodes = (product, keys) => {
    const kept = code => (code && !keys.has(codeKey(code)) ? code : null);
    return {
        sku: kept(product.sku),
        barcode: kept(product.barcode),
        barcodes: product.barcodes.filter(kept),
        packs: product.packs.map(pack => ({ ...pack, barcode: kept(pack.barcode) })),
    };
};

/** The same, where a SKU that is given up becomes `formerSku`, or else is marked with the product's id. */
export const withoutTakenCodes = (product, keys, formerSku) => {
    const fields = withoutCodes(product, keys);
    const marked = `${product.sku.slice(0, LIMITS.code - 7)}-${product.id.slice(-6)}`;
    return { ...fields, sku: fields.sku ?? formerSku ?? marked };
};

/**
 * Refuses a code that would name two things. The codes of `before` pass, so that a product stays
 * editable when it shares a code that was allowed at the time.
 */
export const checkCodes = async (world, product, before) => {
    const held = before ? keysOf(before) : [];
    const owners = await world.codeOwners(keysOf(product).filter(key => !held.includes(key)));
    const codes = codesOf(product);
    for (const { field, code, key, pack } of codes) {
        insist(codes.find(one => one.key === key).pack === pack, "codeTwice", { code }, field);
        const ownerId = owners.get(key)?.find(id => id !== product.id);
        if (!ownerId) continue;
        const { name } = await world.row("product", ownerId);
        throw new Refusal(field === "sku" ? "skuTaken" : "barcodeTaken", { code, name }, field);
    }
};
