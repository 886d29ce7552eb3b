export default {
    import: (doc, { t }) => ({
        icon: "account-multiple-plus-outline",
        hue: "indigo",
        title: t(`import.${doc.party}`, { count: doc.count }),
    }),
};
