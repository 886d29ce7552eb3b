import { HUNDRED_PERCENT, ONE, scale } from "../arithmetic.js";
import { LIMITS } from "../limits.js";
import { sizeOf } from "../products/packs.js";
import { insist } from "../Refusal.js";
import { productLine } from "./lines.js";
import {
    addLine,
    lineAmount,
    percentOf,
    priceLines,
    priceSums,
    withSaleDiscount,
} from "./pricing.js";
import { rateOf, taxOn } from "./tax.js";

// A cart's line is a sale's line, and also knows how it was asked for: whether its price was `typed`,
// a discount given as a `percent`, or the amount that it is to be `worth`.

/** A line keeps the price at which it was rung up, whatever happens to the product afterwards. */
export const lineOf = (product, pack, levelId) => {
    const line = productLine(product, pack, levelId);
    return { ...line, qty: 0, unitPrice: line.listPrice, discount: 0 };
};

/** A sale's line as it stood in the cart. */
export const lineAsSold = ({ share = 0, batches: _, listPrice, ...line }) => ({
    ...line,
    listPrice: listPrice ?? line.unitPrice,
    typed: listPrice !== undefined,
    discount: line.discount - share,
});

/** Checks a `discount` or a `percent` that was typed against the `most` that it can take off. */
export const checkDiscount = ({ discount = 0, percent }, most, code) => {
    insist(discount >= 0 && !(percent < 0), "notNegative", {}, "discount");
    insist(discount <= most && !(percent > HUNDRED_PERCENT), code, {}, "discount");
};

/** What a line must come to for the customer to pay its `worth`, and never more, once tax is added. */
const netWorth = (line, taxing) => {
    const rate = taxing && !taxing.pricesIncludeTax && rateOf(line, taxing);
    if (!rate) return line.worth;
    const net = scale(line.worth, HUNDRED_PERCENT, HUNDRED_PERCENT + rate);
    return net + taxOn(net, rate, taxing) > line.worth ? net - 1 : net;
};

/** The least quantity that is worth `line.worth`. */
export const quantityWorth = (line, taxing) => {
    const price = BigInt(line.unitPrice);
    return Number((BigInt(netWorth(line, taxing)) * BigInt(sizeOf(line)) + price - 1n) / price);
};

const discountOf = (line, taxing) => {
    const amount = lineAmount(line);
    if (line.worth) return amount - netWorth(line, taxing);
    return line.percent ? percentOf(amount, line.percent) : Math.min(line.discount, amount);
};

const NOT_BY_AMOUNT = { worth: null, discount: 0 };

/** A `percent` discount follows the line's amount; a fixed one is cut down to it. */
export const changeLine = (before, changes, taxing) => {
    const line = { ...before, ...(before.worth && "qty" in changes && NOT_BY_AMOUNT), ...changes };
    insist(line.unitPrice >= 0, "notNegative", {}, "unitPrice");
    insist(line.productId || line.unitPrice > 0, "aboveZero", {}, "unitPrice");
    if (Number.isInteger(line.worth)) {
        insist(line.worth > 0, "aboveZero", {}, "worth");
        insist(line.unitPrice > 0, "aboveZero", {}, "unitPrice");
        Object.assign(line, { qty: quantityWorth(line, taxing), percent: null });
    }
    insist(line.qty > 0, "aboveZero", {}, "qty");
    insist(line.qty <= LIMITS.qty && lineAmount(line) <= LIMITS.amount, "tooLarge", {}, "qty");
    checkDiscount(changes, lineAmount(line), "discountTooLarge");
    line.discount = discountOf(line, taxing);
    return line;
};

/** A line at its product's price and tax of today. A typed price stays. */
export const repriced = (line, product, levelId, taxing) => {
    const { listPrice: price, taxable, taxRate } = productLine(product, line.pack, levelId);
    const listPrice = price || line.listPrice;
    const unitPrice = line.typed ? line.unitPrice : listPrice;
    return changeLine(line, { unitPrice, listPrice, taxable, taxRate }, taxing);
};

/** A line's quantity in thousandths of its own pack or unit. */
export const countOf = line => scale(line.qty, ONE, sizeOf(line));

/** Names a product in its unit or in one of its packs. */
export const offerOf = ({ productId, pack }) => (pack ? `${productId}/${pack.id}` : productId);

/** Running sums, so that a long cart is not added up again at each scan. `sign` is 1 or -1. */
export const withLine = (sums, line, sign, taxing) =>
    line ? addLine({ ...sums, taxed: new Map(sums.taxed) }, line, sign, taxing) : sums;

/** What a cart comes to, under the names that a sale has for it. */
export const cartFigures = ({ head, lines, sums }) => {
    const { taxing, percent, discount = 0 } = head;
    const net = sums.subtotal - sums.discount;
    const saleDiscount = percent ? percentOf(net, percent) : Math.min(discount, net);
    const figures = saleDiscount
        ? priceLines(withSaleDiscount([...lines.values()], saleDiscount), taxing)
        : priceSums(sums, taxing);
    return { ...taxing, ...figures, saleDiscount };
};
