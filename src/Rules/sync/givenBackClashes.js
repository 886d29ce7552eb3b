import { needlessPayment } from "../contacts/payment.js";
import { billedTo, writtenOffOf } from "../contacts/writeOff.js";
import { partId } from "../ids.js";
import { codesOf, withoutTakenCodes } from "../products/codes.js";
import { stampOf } from "../records/edits.js";
import * as effects from "../records/effects.js";
import * as p from "../records/parts.js";
import { Refusal } from "../Refusal.js";
import { remainingQuantities } from "../selling/returns.js";
import { handedBack, paymentFor } from "./handedBack.js";

// A server that has gone back in time judges new work without the records that it has lost, so what is
// given back can clash with it. Devices hold both sides by then, and drop neither. So the server takes
// both, and writes what a refusal and its fix would have left.

const oldestFirst = docs => docs.sort((a, b) => a.at - b.at || (a.id < b.id ? -1 : 1));

/** The refusal that a record would meet after the `kept` ones of its kind, on a bill that stands. */
const EXCESS = {
    return: (sale, kept, doc) => {
        const line = remainingQuantities(sale, [...kept, doc]).findIndex(qty => qty < 0);
        return line >= 0 && new Refusal("returnTooMuch", sale.lines[line]);
    },
    writeOff: (bill, kept, doc) => {
        const { contactId } = doc.settles.find(share => share.id === bill.id);
        const isTooMuch = writtenOffOf(bill, [...kept, doc]) > billedTo(contactId, bill, effects);
        return isTooMuch && new Refusal("writeOffTooLarge");
    },
    supplierReturn: () => null,
};

/** Reverses a record on its own day, and books as payments what it had handed back. */
const cancelled = async (world, doc, { message }) => {
    const stamp = { at: doc.at + 1, date: doc.date, currency: doc.currency };
    const contact = doc.contactId && (await world.row("contact", doc.contactId));
    return [
        p.reversalOf(world, doc, { ...stamp, mistake: true }, message),
        ...handedBack(doc).map(part =>
            p.newDocument(world, partId(doc.id, "paid"), "payment", {
                ...{ ...stamp, number: doc.number },
                ...paymentFor(doc, part, { contact, date: doc.date }),
            }),
        ),
    ];
};

const clashesOn = async (world, bill) => {
    const undone = bill.kind === "sale" ? "saleVoided" : "alreadyReversed";
    const isUndone = await p.isReversed(world, bill.id);
    const documents = [];
    for (const [kind, excessOf] of Object.entries(EXCESS)) {
        const kept = [];
        for (const doc of oldestFirst(await p.inForce(world, bill.id, kind))) {
            const refusal = isUndone ? new Refusal(undone) : excessOf(bill, kept, doc);
            if (refusal) documents.push(...(await cancelled(world, doc, refusal)));
            else kept.push(doc);
        }
    }
    return documents;
};

/** The documents that settle every clash of voids, returns and write-offs among the `given` ones. */
export const settleClashes = async (world, given) => {
    const documents = [];
    for (const id of new Set(
        given.filter(doc => doc.reverses || EXCESS[doc.kind]).flatMap(effects.linksOf),
    )) {
        // Most bills have one record against them, and need not be opened.
        const bill = (await world.linked(id)).length > 1 && (await world.document(id));
        if (bill) documents.push(...(await clashesOn(world, bill)));
    }
    // Its maker's device may have sent a record again first, and have booked its money when it was refused.
    for (const doc of given.filter(one => one.reverses || one.corrects || one.kind === "return")) {
        for (const payment of await p.inForce(world, doc.id, "payment")) {
            documents.push(...needlessPayment(world, payment, doc));
        }
    }
    return documents;
};

/**
 * The `{ id, patch, keepers }` that leave each SKU and barcode to the product that had it first.
 * `keepers` lists that product's id with each code's key. Earlier releases let two products have one code
 * in different forms, and those stay.
 */
export const recodings = products => {
    const claims = products
        .flatMap(product =>
            codesOf(product).map(({ field, code, key }) => ({
                ...{ product, key, since: stampOf(product, field.split(".")[0]) },
                form: `${field === "sku"} ${code.toLowerCase()}`,
            })),
        )
        .sort((a, b) => a.since - b.since);
    const firsts = new Map();
    const lost = new Map();
    for (const { product, key, form } of claims) {
        const first = firsts.get(form) ?? firsts.set(form, product).get(form);
        if (first !== product) lost.set(product, [...(lost.get(product) ?? []), [first.id, key]]);
    }
    return [...lost].map(([product, keepers]) => ({
        id: product.id,
        patch: withoutTakenCodes(product, new Set(keepers.map(([, key]) => key))),
        keepers,
    }));
};
