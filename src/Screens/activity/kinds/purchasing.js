import { goodsList } from "../lines.js";

export default {
    delivery: (doc, words) => ({
        icon: "truck-delivery-outline",
        hue: "teal",
        title: words.t("delivery", { number: doc.number }),
        amount: doc.total,
        details: [doc.contactName, goodsList(words, doc.lines)],
        opens: ["Delivery", doc.id],
    }),
    supplierReturn: (doc, words) => ({
        icon: "truck-remove-outline",
        hue: "orange",
        title: words.t("supplierReturn", { name: doc.contactName }),
        amount: doc.total,
        details: [goodsList(words, doc.lines), doc.reason],
        opens: ["Delivery", doc.id],
    }),
};
