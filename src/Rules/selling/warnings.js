import { costOf, isExpired, sellingOrder, takeFrom } from "../stock/stock.js";
import { repriced } from "./cart.js";
import { lineRevenue } from "./pricing.js";

/**
 * What the cashier should know about a line. `product` has its stock at the till, with its cost only
 * for those who may see it. `inCart` is how much of the product all of the cart's lines take.
 */
export const lineWarnings = (line, product, { date, taxing, inCart = line.qty }) => {
    const batches = product.batches.map(batch => ({ ...batch }));
    const taken = takeFrom(sellingOrder(batches, date), Math.max(0, inCart)) ?? [];
    const found = {
        archived: product.archived,
        short: !line.untracked && inCart > Math.max(0, product.qty),
        expired: taken.some(batch => isExpired(batch, date)),
        belowCost: product.costs && lineRevenue(line, taxing) < costOf(product.costs, line.qty),
    };
    return Object.keys(found).filter(warning => found[warning]);
};

/** Whether the product's price or tax has changed since the line was rung up. */
export const isOutdated = (line, product, levelId) => {
    const now = repriced(line, product, levelId);
    return ["listPrice", "taxable", "taxRate"].some(field => now[field] !== line[field]);
};

/** How far past their limit `credit` more would take a customer; 0 when within it. */
export const overLimit = ({ balance, creditLimit }, credit) =>
    Number.isInteger(creditLimit) ? Math.max(0, balance + credit - creditLimit) : 0;
