import * as v from "valibot";
import { sum } from "../arithmetic.js";
import { posting } from "../contacts/entries.js";
import * as f from "../fields.js";
import { LIMITS } from "../limits.js";
import { dayTotals } from "../money/totals.js";
import { packField } from "../products/packs.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { eachLine, sold } from "../stock/movements.js";
import { checkSale, lineRevenue, takings } from "./pricing.js";
import { taxTotals } from "./tax.js";

const text = limit => v.optional(f.requiredText(limit));

const lineFields = {
    /** Null on an amount-only line, whose `name` is its note. */
    productId: v.nullable(f.id),
    name: f.name,
    unit: text(LIMITS.name),
    pack: packField,
    qty: f.positiveQty,
    unitPrice: f.amount,
    /** What the till would have charged, if another price was typed. */
    listPrice: v.optional(f.amount),
    /** In the document, this includes the line's `share` of the discount on the whole sale. */
    discount: f.amount,
    taxable: v.boolean(),
    /** The product's own rate, if it has one. */
    taxRate: v.optional(f.rate),
    taxCode: text(LIMITS.name),
    untracked: f.flag,
    batches: f.batches,
};

const saleFields = {
    ...p.slipFields,
    number: p.number,
    contactId: f.maybe(f.id),
    contactName: v.optional(f.name),
    contactAddress: text(LIMITS.text),
    contactTaxNumber: text(LIMITS.name),
    due: v.optional(f.date),
    balanceBefore: v.optional(f.signedAmount),
    taxRate: f.rate,
    pricesIncludeTax: v.boolean(),
    gst: v.optional(v.picklist(["halves", "whole"])),
    roundTo: v.optional(f.positiveAmount),
    saleDiscount: v.optional(f.amount),
    tenders: f.tenders,
    references: v.optional(v.record(f.method, f.name)),
    /** What was also handed over toward older bills. A payment of its own books it. */
    toDebt: v.optional(f.positiveAmount),
    note: text(LIMITS.text),
    /** The sale that this one voids and replaces. */
    corrects: v.optional(f.id),
    total: v.number(),
};

const checkVoidable = async (world, { id }) =>
    insist(await p.noneInForce(world, id, "return"), "saleHasReturn");

/** A correction and the void of the sale that it replaces. Both take that sale's moment. */
const correction = async (world, doc) => {
    const first = p.present(world, await world.document(doc.corrects));
    insist(first.kind === "sale", "notReversible");
    insist(first.locationId === doc.locationId, "otherLocation");
    insist(!(await p.isReversed(world, first.id)), "saleVoided");
    await checkVoidable(world, first);
    await p.checkNotWrittenOff(world, first.id);
    const { at, date, beforeCount } = first;
    const second = { ...doc, at, date, beforeCount, correctsNumber: first.number };
    const names = { correctedBy: doc.id, correctedByNumber: doc.number };
    return [second, { ...p.reversalOf(world, first, second, null), ...names }];
};

const sale = {
    schema: p.stockPayload({ ...saleFields, lines: f.lines(lineFields) }),
    needs: ({ corrects }) => (corrects ? "refund" : "sell"),
    movesMoney: () => true,
    async run(world, id, payload) {
        await p.permitAt(world, payload.locationId, { money: true });
        await p.checkParty(world, payload.contactId, "customer");
        for (const line of payload.lines) p.checkBatches(line.batches, line.qty);
        const figures = checkSale(payload);
        insist(figures.total === payload.total, "amountsDisagree");
        const doc = p.newDocument(world, id, "sale", { party: "customer", ...payload, ...figures });
        return { documents: doc.corrects ? await correction(world, doc) : [doc] };
    },
};

export default {
    kind: "sale",
    group: "selling",
    sheet: "sales",
    operations: { sale },
    movements: eachLine((doc, line, index) =>
        sold(doc, line, { index, revenue: lineRevenue(line, doc) }),
    ),
    entries: doc => posting(doc, doc.total - doc.paid),
    totals: doc =>
        dayTotals(doc, {
            saleCount: 1,
            sales: doc.total,
            discount: doc.discount,
            amountOnly: sum(doc.lines, line => (line.productId ? 0 : lineRevenue(line, doc))),
            rounding: doc.rounding,
            ...taxTotals(doc, 1),
            credit: doc.total - doc.paid,
            takings: takings(doc),
        }),
    reversal: { needs: "refund", check: checkVoidable },
    cashierFields: [
        ...["number", "locationId", "party", "contactId", "contactName", "contactAddress"],
        ...["contactTaxNumber", "due", "balanceBefore", "note", "corrects", "correctsNumber"],
        ...["taxRate", "pricesIncludeTax", "gst", "roundTo", "saleDiscount"],
        ...["subtotal", "discount", "tax", "taxes", "rounding", "total"],
        ...["tenders", "references", "paid", "change", "toDebt", "beforeCount"],
        {
            lines: [
                ...["productId", "name", "unit", "pack", "qty", "unitPrice", "listPrice"],
                ...["discount", "share", "taxable", "taxRate", "taxCode", "untracked", "batches"],
            ],
        },
    ],
};
