/** An amount in another currency would be misread in the business's. */
const amountOf = ({ summary }) => (summary.currency ? undefined : summary.amount);

export default {
    held: (doc, { t }) => ({
        amount: amountOf(doc),
        details: [doc.summary.name],
        icon: "clipboard-text-search-outline",
        hue: "orange",
        title: t("held"),
        opens: ["Review"],
    }),
    decision: (doc, { t }) => ({
        amount: amountOf(doc),
        icon: doc.accepted ? "check-circle-outline" : "cancel",
        hue: doc.accepted ? "green" : "red",
        title: t(doc.accepted ? "decision.accepted" : "decision.rejected"),
        details: [doc.summary.name, doc.reason],
    }),
    givenBack: ({ count }, { t }) => ({
        icon: "cloud-upload-outline",
        hue: "blue",
        title: t("givenBack"),
        details: [count > 0 && t("givenBackCount", { count })],
    }),
};
