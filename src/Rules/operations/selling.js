import * as v from "valibot";
import * as f from "../fields.js";
import { insist } from "../Refusal.js";
import { priceReturn, roundingSlack } from "../returns.js";
import { can } from "../roles.js";
import { checkSale } from "../sale.js";
import * as p from "./parts.js";

/** A cashier's device holds no costs, so the server supplies those in force at the sale's time. */
const withCosts = async (world, { lines, at }) => {
    const trusted = line => can(world.member, "seeCosts") && line.unitCost !== undefined;
    if (!world.isServer || lines.every(trusted)) return lines;
    const ids = lines.map(line => line.productId);
    const costs = await world.costsAt(ids, at);
    return lines.map((line, n) => (trusted(line) ? line : { ...line, unitCost: costs[n] }));
};

export const sale = {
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
    async run(world, id, payload) {
        p.permit(world, "sell");
        await p.permitAt(world, payload.locationId, { money: true });
        await p.checkParty(world, payload.contactId, "customer");
        for (const line of payload.lines) p.checkBatches(line.batches, line.qty);
        const figures = checkSale(payload);
        insist(figures.total === payload.total, "amountsDisagree");
        const lines = await withCosts(world, payload);
        const fields = { party: "customer", ...payload, ...figures, lines };
        return { documents: [p.record(world, id, "sale", fields)] };
    },
};

export const saleReturn = {
    schema: p.stockPayload({
        number: p.number,
        saleId: f.id,
        lines: f.lines({ line: f.counter, qty: f.positiveQty }),
        restock: v.boolean(),
        method: v.picklist([...f.METHODS, "account"]),
        total: f.amount,
        tax: f.amount,
        refund: f.amount,
        reason: p.note,
    }),
    async run(world, id, payload) {
        p.permit(world, "refund");
        await p.permitAt(world, payload.locationId, { money: true });
        const sold = p.present(world, await world.document(payload.saleId));
        insist(sold.kind === "sale", "notReversible");
        p.permitReach(world, sold.locationId);
        insist(!(await p.isReversed(world, sold.id)), "saleVoided");
        await p.checkNotWrittenOff(world, sold.id);

        const earlier = await p.standing(world, sold.id, "return");
        const priced = priceReturn(sold, earlier, payload.lines);
        const { total, tax, refund, method } = payload;
        const slack = roundingSlack([...earlier, payload]);
        const near = Math.abs(priced.total - total) <= slack && Math.abs(priced.tax - tax) <= slack;
        insist(near && refund <= (method === "account" ? 0 : total), "amountsDisagree");
        insist(sold.contactId || refund === total, "accountNeedsCustomer", {}, "method");

        const { party, contactId, contactName, number: saleNumber } = sold;
        const saleTaxing = { taxRate: sold.taxRate, pricesIncludeTax: sold.pricesIncludeTax };
        const origin = { saleNumber, saleLocationId: sold.locationId, saleTaxing };
        const fields = { ...payload, ...priced, total, tax, party, contactId, contactName };
        return { documents: [p.record(world, id, "return", { ...fields, ...origin })] };
    },
};
