import { amountOf, ONE, sum } from "../../Rules/arithmetic.js";
import { spread } from "../../Rules/spread.js";

const withoutCosts = sale => ({
    ...sale,
    lines: sale.lines.map(({ unitCost: _, ...line }) => line),
});

/** Until format 3, a sale had one rate. */
const taxesOf = (rate, base, tax) => (base || tax ? [{ rate, base, tax }] : []);

const sale = ({ taxBase, ...doc }) => ({
    ...withoutCosts(doc),
    taxes: taxesOf(doc.taxRate, taxBase, doc.tax),
    rounding: 0,
});

/** A return recorded only what it came to, so each line's discount is what is missing from that. */
const saleReturn = ({ taxBase, saleTaxing, cost: _, ...doc }) => {
    const { taxRate, pricesIncludeTax } = saleTaxing;
    const net = pricesIncludeTax ? doc.total : doc.total - doc.tax;
    const amounts = doc.lines.map(line => amountOf(line.qty, line.unitPrice));
    const missing = pricesIncludeTax
        ? spread(sum(amounts) - net, amounts)
        : doc.lines.map((line, n) => amounts[n] - line.revenue);
    // Which lines were taxed is known only if all of them were.
    const taxable = taxBase > 0 && taxBase >= doc.total - doc.tax;
    const lines = doc.lines.map(({ unitCost: _unitCost, cost, ...line }, n) => {
        const wasRounded = (line.qty * line.unitPrice) % ONE !== 0;
        const discount = missing[n] > (wasRounded ? 1 : 0) ? missing[n] : 0;
        return {
            ...{ ...line, taxable, discount, amount: amounts[n] - missing[n] + discount },
            ...(doc.locationId !== doc.saleLocationId && { value: line.value ?? cost }),
        };
    });
    const subtotal = sum(lines, line => line.amount);
    const discount = sum(lines, line => line.discount);
    return {
        ...{ ...doc, ...saleTaxing, lines, subtotal, discount },
        taxes: taxesOf(taxRate, taxBase, doc.tax),
        rounding: net - (subtotal - discount),
    };
};

/** A cart had no location, and one line for each product. */
const draft = (body, name) => {
    if (name.startsWith("cart/")) return { ...body, locationId: null };
    if (!name.startsWith("cartLine/")) return body;
    const { unit, ...line } = body;
    const typed = line.unitPrice !== line.listPrice;
    return { ...line, ...(unit && { unit }), key: line.productId, typed };
};

export default {
    draft,
    documents: { sale, return: saleReturn },
    payloads: { sale: withoutCosts },
};
