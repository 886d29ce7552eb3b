// These hold ids or lists, which say nothing to a reader.
const OPAQUE = ["categoryId", "supplierId", "photoId", "lines"];

const valueWriters = ({ t, format, locationName }) => ({
    cost: format.money,
    price: format.money,
    amount: format.money,
    creditLimit: format.money,
    taxRate: format.percent,
    reorderLevel: format.quantity,
    date: format.date,
    expectedDate: format.date,
    phone: format.phone,
    phone2: format.phone,
    method: method => t(`methods.${method}`),
    role: role => t(`roles.${role}`),
    locationId: locationName,
    locationIds: ids => ids.map(locationName).join(", "),
});

const changeInWords = (words, name, value) => {
    const { t } = words;
    const field = t(`fields.${name}`, { defaultValue: "" });
    // A field with no name of its own, such as a status, is said by the title.
    if (!field) return null;
    if (value === null) return t("cleared", { field });
    if (OPAQUE.includes(name)) return t("changedField", { field });
    if (typeof value === "boolean") return t("setTo", { field, value: t(value ? "on" : "off") });
    return t("setTo", { field, value: valueWriters(words)[name]?.(value) ?? value });
};

const verbOf = ({ entity, isNew, name, by, patch = {} }) => {
    // The owner is the one member who is not invited by another.
    if (isNew && entity === "member") return name === by ? "active" : "invited";
    if (isNew) return "added";
    if (patch.archived) return entity === "expense" ? "removed" : "archived";
    if (patch.archived === false) return "restored";
    if (Object.keys(patch).join() === "name") return "renamed";
    if (patch.remindedAt) return "reminded";
    if (patch.status && patch.status !== "draft") return patch.status;
    return patch.plan ?? "changed";
};

const SCREENS = {
    contact: "Contact",
    product: "ProductEdit",
    order: "Order",
    expense: "ExpenseEdit",
};

const ICONS = {
    member: "account-key-outline",
    business: "store-outline",
    location: "store-marker-outline",
    contact: "account-outline",
    product: "tag-outline",
    category: "shape-outline",
    order: "clipboard-list-outline",
    expense: "receipt-text-edit-outline",
};

export const describeEdit = (doc, words) => ({
    icon: ICONS[doc.entity],
    hue: "grey",
    amount: doc.amount,
    title: words.t(`edit.${verbOf(doc)}`, {
        thing: words.t(`things.${doc.party ?? doc.entity}`),
        name: doc.name,
    }),
    details: Object.entries(doc.patch ?? {})
        .filter(([, value]) => value !== doc.name)
        .map(([name, value]) => changeInWords(words, name, value)),
    opens: SCREENS[doc.entity] && [SCREENS[doc.entity], doc.entityId],
});
