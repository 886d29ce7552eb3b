const counted = (t, key, count) => count > 0 && t(`import.${key}`, { count });

export default {
    import: (doc, { t }) => ({
        icon: "account-multiple-plus-outline",
        hue: "indigo",
        title: t(`import.${doc.party}`, { count: doc.count + (doc.changed ?? 0) }),
        details: [counted(t, "changed", doc.changed)],
    }),
    productImport: (doc, { t }) => ({
        icon: "tag-multiple-outline",
        hue: "pink",
        title: t("import.product", { count: doc.added + doc.changed }),
        details: [counted(t, "changed", doc.changed)],
        flags: [counted(t, "recoded", doc.recoded), counted(t, "archived", doc.archived)],
    }),
};
