import { priceReturn } from "../../src/Rules/selling/returns.js";

/**
 * After a restore, a cashier's sale can arrive before its product, and so without a cost. This gives
 * the sale, its void and its returns as they are once the cost is known. No amount charged changes.
 */
export const recost = (uncosted, linked, productId, cost) => {
    const lines = uncosted.lines.map(line =>
        line.productId === productId ? { ...line, unitCost: line.unitCost ?? cost } : line,
    );
    const sale = { ...uncosted, lines };
    const returns = [];
    for (const doc of linked.filter(one => one.kind === "return").sort((a, b) => a.at - b.at)) {
        const priced = priceReturn(sale, returns, doc.lines);
        const costed = doc.lines.map((line, n) => {
            return { ...line, unitCost: priced.lines[n].unitCost, cost: priced.lines[n].cost };
        });
        returns.push({ ...doc, lines: costed, cost: priced.cost });
    }
    const voids = linked.filter(doc => doc.kind === "void").map(doc => ({ ...doc, target: sale }));
    return [sale, ...returns, ...voids];
};
