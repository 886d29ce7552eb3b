import { scale, sum } from "../arithmetic.js";
import { linesTotal, priceOfLines, qtyWithFree } from "./bill.js";

const ofProduct = (lines, productId) => lines.filter(line => line.productId === productId);

/** What a delivery charged for a product, or for one batch of it. Nothing if it was not on it. */
export const priceOn = (delivery, { productId, expiry }) => {
    const lines = ofProduct(delivery.lines, productId);
    const batch = lines.filter(line => line.expiry === expiry);
    return lines.length > 0 ? priceOfLines(batch.length > 0 ? batch : lines) : undefined;
};

/** As `priceOn`, once the lines in `gone` have gone back. Free goods go back last, and for nothing. */
export const priceAfter = (delivery, gone, line) => {
    const [came, back] = [delivery.lines, gone].map(lines => ofProduct(lines, line.productId));
    const paidFor = sum(came, one => one.qty) - sum(back, one => one.qty);
    if (line.qty <= Math.max(0, paidFor) || !came.some(one => one.free))
        return priceOn(delivery, line);
    return { amount: Math.max(0, linesTotal(came) - linesTotal(back)), qty: line.qty };
};

const leftOfProduct = (came, gone) => {
    const batches = [...new Set(came.map(line => line.expiry))].map(expiry => {
        const lines = came.filter(line => line.expiry === expiry);
        const { productId, name } = lines[0];
        return {
            productId,
            name,
            expiry,
            qty: sum(lines, qtyWithFree),
            price: priceOfLines(lines),
        };
    });
    let unplaced = sum(gone, line => line.qty);
    const take = (batch, wanted) => {
        const qty = Math.min(batch.qty, wanted);
        batch.qty -= qty;
        unplaced -= qty;
    };
    for (const { expiry, qty } of gone.flatMap(line => line.batches ?? [])) {
        const batch = batches.find(one => one.expiry === expiry);
        if (batch) take(batch, qty);
    }
    // What went back without a date of this delivery comes off its undated goods first.
    const undated = batches.filter(batch => !batch.expiry);
    for (const batch of [...undated, ...batches]) take(batch, unplaced);
    return batches.filter(batch => batch.qty > 0);
};

/** One line for each product and expiry date of a delivery that `returns` have not used up. */
export const leftToSendBack = (delivery, returns) => {
    const gone = returns.flatMap(doc => doc.lines);
    return [...new Set(delivery.lines.map(line => line.productId))].flatMap(id =>
        leftOfProduct(ofProduct(delivery.lines, id), ofProduct(gone, id)),
    );
};

/** The lines that take their product past the quantities in `left`. */
export const linesBeyond = (lines, left) => {
    const room = new Map();
    const add = (id, qty) => room.set(id, (room.get(id) ?? 0) + qty).get(id);
    for (const { productId, qty } of left) add(productId, qty);
    return lines.filter(({ productId, qty }) => add(productId, -qty) < 0);
};

/** The tax on an amount, at the proportion that a delivery's bill had. */
export const taxAsOn = ({ tax = 0, total }, amount) =>
    total > tax ? scale(amount, tax, total - tax) : 0;

/** The tax that `lines` take back from a delivery, after its earlier `returns`. */
export const taxLeaving = (delivery, returns, lines) => {
    const before = sum(returns, doc => linesTotal(doc.lines));
    const share = taxAsOn(delivery, before + linesTotal(lines)) - taxAsOn(delivery, before);
    const left = (delivery.tax ?? 0) - sum(returns, doc => doc.tax ?? 0);
    return Math.max(0, Math.min(share, left));
};
