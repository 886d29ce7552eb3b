import { closeFlags, differenceLook } from "../../../Paper/close.js";

export default {
    close(doc, { t, format }) {
        const { text, hue } = differenceLook(format, doc.difference);
        const paidOut = ({ name, amount }) =>
            t("tillPaidOut", { name, amount: format.money(amount) });
        return {
            icon: "cash-register",
            hue,
            title: t("closedTill", { number: doc.number }),
            details: [
                t("tillCounted", { amount: format.money(doc.counted) }),
                text,
                ...doc.payOuts.map(paidOut),
                doc.note,
            ],
            flags: closeFlags(doc),
            opens: ["TillClose", doc.id],
        };
    },
};
