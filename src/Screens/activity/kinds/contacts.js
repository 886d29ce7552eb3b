import { dotted } from "../../../Config/phrases.js";

export default {
    payment: (doc, { t, format }) => ({
        icon: doc.direction === "in" ? "cash-plus" : "cash-minus",
        hue: doc.direction === "in" ? "green" : "orange",
        title: t(`payment.${doc.direction}`, {
            name: doc.contactName,
            context: doc.contactName ? undefined : "plain",
        }),
        amount: doc.amount,
        details: [
            dotted(
                doc.number,
                format.method(doc.method),
                doc.reference,
                doc.advance && t("advance"),
            ),
        ],
        opens: ["PaymentReceipt", doc.id],
    }),
    writeOff: (doc, { t }) => ({
        icon: "eraser",
        hue: "red",
        title: t("writeOff", { name: doc.contactName }),
        amount: doc.amount,
        details: [doc.reason],
        opens: ["PaymentReceipt", doc.id],
    }),
    note: (doc, { t }) => ({
        icon: doc.amount > 0 ? "note-plus-outline" : "note-minus-outline",
        hue: "indigo",
        title: t(doc.amount > 0 ? "charge" : "creditNote", { name: doc.contactName }),
        amount: Math.abs(doc.amount),
        details: [dotted(doc.number, doc.reason)],
        opens: ["PaymentReceipt", doc.id],
    }),
    opening: (doc, { t, format }) => ({
        icon: "book-open-outline",
        hue: "indigo",
        title: t("opening", { name: doc.contactName }),
        details: [format.balance(doc.amount, doc.party).text],
        opens: ["Contact", doc.contactId],
    }),
    merge: (doc, { t }) => ({
        icon: "call-merge",
        hue: "indigo",
        title: t(doc.dropped ? "mergeDropped" : doc.intoId ? "merge" : "unmerge", {
            name: doc.contactName,
            into: doc.intoName,
        }),
        opens: ["Contact", doc.contactId],
    }),
};
