import { dotted } from "../../../Config/phrases.js";
import { goodsList } from "../lines.js";

const billOf = (doc, words) => {
    const { t, format } = words;
    const free = doc.lines.filter(line => line.free).map(line => ({ ...line, qty: line.free }));
    const parts = ["discount", "charges", "tax"].map(
        name => doc[name] && t(`billPart.${name}`, { amount: format.money(doc[name]) }),
    );
    return [
        goodsList(
            words,
            doc.lines.filter(line => line.qty > 0),
        ),
        free.length > 0 && t("freeGoods", { goods: goodsList(words, free) }),
        dotted(doc.invoiceNumber && t("supplierInvoice", { number: doc.invoiceNumber }), ...parts),
    ];
};

export default {
    delivery: (doc, words) => ({
        icon: "truck-delivery-outline",
        hue: "teal",
        title: words.t("delivery", { number: doc.number }),
        amount: doc.total,
        details: [doc.contactName, ...billOf(doc, words)],
        opens: ["Delivery", doc.id],
    }),
    supplierReturn: (doc, words) => ({
        icon: "truck-remove-outline",
        hue: "orange",
        title: words.t("supplierReturn", { name: doc.contactName }),
        amount: doc.total,
        details: [...billOf(doc, words), doc.reason],
        opens: ["Delivery", doc.id],
    }),
};
