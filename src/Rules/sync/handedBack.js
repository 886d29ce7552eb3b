import { dueDate } from "../contacts/ledger.js";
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

/** The fields of the payment that books one of those parts on `date`. */
export const paymentFor = (doc, [method, amount], { contact, date }) => {
    const { locationId, contactId = null, party } = doc;
    return {
        ...{ locationId, method, reference: doc.number },
        ...{ direction: amount > 0 ? "out" : "in", amount: Math.abs(amount) },
        ...{ contactId, party: contactId && party, settles: [] },
        contactName: (doc.target ?? doc).contactName,
        ...(contact && (amount > 0 ? { due: dueDate(date, contact) } : { advance: true })),
    };
};
