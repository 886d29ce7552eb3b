import { firstFew, goodsList } from "../lines.js";

export default {
    sale(doc, words) {
        const { t, format } = words;
        const overridden = doc.lines.filter(line => line.listPrice !== undefined);
        const override = ({ name, unitPrice, listPrice }) =>
            t("override", {
                name,
                price: format.money(unitPrice),
                listPrice: format.money(listPrice),
            });
        return {
            icon: "receipt-text-outline",
            hue: "blue",
            title: t("sale", { number: doc.number }),
            amount: doc.total,
            details: [doc.contactName, doc.note, ...firstFew(words, overridden, override)],
            flags: [
                doc.corrects && t("corrects", { number: doc.correctsNumber }),
                overridden.length > 0 && t("priceChanged"),
                doc.discount > 0 && t("discounted", { amount: format.money(doc.discount) }),
            ],
            opens: ["Receipt", doc.id],
        };
    },
    return: (doc, words) => ({
        icon: "keyboard-return",
        hue: "orange",
        title: words.t("return", { number: doc.number }),
        amount: doc.total,
        details: [
            words.t("returnOf", { number: doc.saleNumber }),
            goodsList(words, doc.lines),
            doc.reason,
            !doc.restock && words.t("notRestocked"),
        ],
        opens: ["Receipt", doc.id],
    }),
};
