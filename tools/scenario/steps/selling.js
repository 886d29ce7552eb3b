import { reverse } from "../../../src/Api/contacts/payments.js";
import { getDocument } from "../../../src/Api/documents.js";
import { returnGoods, sell } from "../../../src/Api/selling/selling.js";
import { REASON, goods, pick, thousandths } from "../parts.js";

export const actions = {
    async sell(here, step) {
        const lines = [];
        for (const line of step.lines) {
            lines.push({
                ...(await goods(here, line)),
                unitPrice: line.price,
                discount: line.discount,
            });
        }
        const { shop, locationId, idOf } = here;
        return sell(shop, {
            locationId,
            customerId: idOf(step.customer),
            lines,
            tenders: step.pay,
        });
    },

    void: ({ shop, idOf }, step) => reverse(shop, { targetId: idOf(step.sale), reason: REASON }),

    return: ({ shop, locationId, idOf }, step) =>
        returnGoods(shop, {
            saleId: idOf(step.sale),
            locationId,
            lines: step.lines.map(({ line, qty }) => ({ line, qty: thousandths(qty) })),
            method: step.refund,
            restock: step.restock,
        }),
};

export const reads = {
    async sale({ shop, idOf }, step) {
        const sale = await getDocument(shop, idOf(step.sale));
        const figures = pick(sale, ["subtotal", "discount", "tax", "total", "paid", "change"]);
        return { ...figures, status: sale.reversed ? "voided" : "completed" };
    },
};
