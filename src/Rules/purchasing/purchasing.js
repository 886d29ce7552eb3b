import { ONE, scale, sum } from "../arithmetic.js";
import { lineCost } from "../selling/pricing.js";

export const OPEN_ORDER_STATUSES = ["draft", "sent", "partial"];

export const linesTotal = lines => sum(lines, lineCost);

/** An order's lines with the quantities that have yet to arrive. */
export const outstandingLines = ({ lines, received }) =>
    lines
        .map(line => ({ ...line, qty: line.qty - (received[line.productId] ?? 0) }))
        .filter(line => line.qty > 0);

/** One line for each product of a delivery that `returns` have not used up, at its cost there. */
export const leftToSendBack = (delivery, returns) => {
    const gone = returns.flatMap(doc => doc.lines);
    const products = new Map(delivery.lines.map(line => [line.productId, line]));
    return [...products.values()]
        .map(({ productId, name, unitCost }) => {
            const ofProduct = lines => lines.filter(line => line.productId === productId);
            const came = ofProduct(delivery.lines);
            const qty = sum(came, line => line.qty);
            return {
                productId,
                name,
                qty: qty - sum(ofProduct(gone), line => line.qty),
                unitCost: came.length > 1 ? scale(linesTotal(came), ONE, qty) : unitCost,
            };
        })
        .filter(line => line.qty > 0);
};
