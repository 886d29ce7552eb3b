const summaryOf = ({ summary: { name, amount } }) => ({ amount, details: [name] });

export default {
    held: (doc, { t }) => ({
        ...summaryOf(doc),
        icon: "clipboard-text-search-outline",
        hue: "orange",
        title: t("held"),
        opens: ["Review"],
    }),
    decision: (doc, { t }) => ({
        ...summaryOf(doc),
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
