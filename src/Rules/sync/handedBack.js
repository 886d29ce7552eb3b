import { takings, takingsDifference } from "../selling/pricing.js";

const partsOf = (doc, corrected) => {
    const { kind, target } = doc;
    if (corrected) return takingsDifference(corrected, doc);
    if (kind === "return") return { [doc.method]: doc.refund };
    if (kind === "void") return takings(target);
    return target?.direction === "in" ? { [target.method]: target.amount } : {};
};

/**
 * The money that a void, a return, a reversed payment or the correction of a sale gave back, as
 * `[method, amount]`. An amount below zero was taken instead.
 */
export const handedBack = (doc, corrected) =>
    Object.entries(doc ? partsOf(doc, corrected) : {}).filter(([, amount]) => amount !== 0);
