import { lineQuantity } from "../Config/packText.js";
import { costOfOne, lineAmount } from "../Rules/purchasing/bill.js";

/** A purchase order as the supplier reads it. `t` translates the purchasing strings. */
export const orderContent = (order, { t, format, date, location }) => ({
    name: `${t("order.title")} ${order.number}`,
    title: t("order.title"),
    facts: [
        { label: t("order.number"), value: order.number, strong: true },
        { label: t("date"), value: format.date(date) },
        { label: t("supplier"), value: order.supplier?.name },
        { label: t("order.expected"), value: format.date(order.expectedDate) },
        { label: t("order.deliverTo"), value: location },
    ],
    table: {
        columns: [
            { label: t("order.product") },
            ...["qty", "unitCost", "amount"].map(name => ({
                label: t(`lines.${name}`),
                figure: true,
            })),
        ],
        rows: order.lines.map(line => {
            const { barcode, unit, packs = [] } = order.products[line.productId] ?? {};
            const pack = packs.find(({ id }) => id === line.pack?.id);
            return [
                { text: line.name, note: pack?.barcode ?? barcode },
                lineQuantity(format, { ...line, unit }),
                format.money(line.unitCost ?? costOfOne(line, line)),
                format.money(lineAmount(line)),
            ];
        }),
    },
    totals: [{ label: t("total"), value: format.money(order.total), strong: true }],
});
