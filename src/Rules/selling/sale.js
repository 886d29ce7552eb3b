import * as v from "valibot";
import { sum } from "../arithmetic.js";
import { can } from "../business/roles.js";
import { posting } from "../contacts/entries.js";
import * as f from "../fields.js";
import { dayTotals } from "../money/totals.js";
import * as p from "../records/parts.js";
import { insist } from "../Refusal.js";
import { eachLine, sold } from "../stock/movements.js";
import { checkSale, lineCost, lineRevenue, takings } from "./pricing.js";

/** A cashier's device holds no costs, so the server supplies those in force at the sale's time. */
const withCosts = async (world, { lines, at }) => {
    const trusted = line => can(world.member, "seeCosts") && line.unitCost !== undefined;
    if (!world.isServer || lines.every(trusted)) return lines;
    const ids = lines.map(line => line.productId);
    const costs = await world.costsAt(ids, at);
    return lines.map((line, n) => (trusted(line) ? line : { ...line, unitCost: costs[n] }));
};

const sale = {
    schema: p.stockPayload({
        number: p.number,
        contactId: f.maybe(f.id),
        contactName: v.optional(f.name),
        due: v.optional(f.date),
        balanceBefore: v.optional(f.signedAmount),
        lines: f.lines({
            productId: f.id,
            name: f.name,
            qty: f.positiveQty,
            unitPrice: f.amount,
            listPrice: v.optional(f.amount),
            discount: f.amount,
            taxable: v.boolean(),
            batches: f.batches,
            unitCost: v.optional(f.amount),
        }),
        taxRate: f.rate,
        pricesIncludeTax: v.boolean(),
        tenders: f.tenders,
        total: v.number(),
    }),
    needs: "sell",
    movesMoney: () => true,
    async run(world, id, payload) {
        await p.permitAt(world, payload.locationId, { money: true });
        await p.checkParty(world, payload.contactId, "customer");
        for (const line of payload.lines) p.checkBatches(line.batches, line.qty);
        const figures = checkSale(payload);
        insist(figures.total === payload.total, "amountsDisagree");
        const lines = await withCosts(world, payload);
        const fields = { party: "customer", ...payload, ...figures, lines };
        return { documents: [p.newDocument(world, id, "sale", fields)] };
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
            tax: doc.tax,
            taxBase: doc.taxBase,
            cost: sum(doc.lines, lineCost),
            credit: doc.total - doc.paid,
            takings: takings(doc),
        }),
    reversal: {
        needs: "refund",
        check: async (world, { id }) =>
            insist(await p.noneInForce(world, id, "return"), "saleHasReturn"),
    },
    cashierFields: [
        ...["number", "locationId", "party", "contactId", "contactName", "due", "balanceBefore"],
        ...["taxRate", "pricesIncludeTax", "subtotal", "discount", "tax", "taxBase", "total"],
        ...["tenders", "paid", "change"],
        {
            lines: [
                ...["productId", "name", "qty", "unitPrice", "listPrice"],
                ...["discount", "taxable", "batches"],
            ],
        },
    ],
};
