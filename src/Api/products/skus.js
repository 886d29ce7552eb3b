import { codeOwners } from "../../Database/products/codes.js";
import { codeKey } from "../../Rules/products/codes.js";

/** Makes `count` SKUs that no product has, and whose keys are not among the `reserved`. */
export const freeSkus = async ({ tx, number }, count, reserved = new Set()) => {
    const skus = [];
    while (skus.length < count) {
        const tries = Array.from({ length: count - skus.length }, () => number("S"));
        const taken = await codeOwners(tx, tries.map(codeKey));
        skus.push(...tries.filter(sku => !taken.has(codeKey(sku)) && !reserved.has(codeKey(sku))));
    }
    return skus;
};
