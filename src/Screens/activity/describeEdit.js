import { changeInWords } from "./describeValues.js";

const verbOf = ({ entity, isNew, userId, before, patch = {} }, member) => {
    // The owner is the one member who is not invited by another.
    if (isNew && entity === "member") return member?.id === userId ? "active" : "invited";
    if (isNew) return "added";
    if (patch.archived) return entity === "expense" ? "removed" : "archived";
    if (patch.archived === false) return "restored";
    if (Object.keys(patch).join() === "name") return before && !before.name ? "named" : "renamed";
    if (patch.remindedAt) return "reminded";
    if (patch.status && patch.status !== "draft") return patch.status;
    return patch.plan ?? "changed";
};

const SCREENS = {
    contact: "Contact",
    product: "Product",
    order: "Order",
    expense: "ExpenseEdit",
};

const ICONS = {
    member: "account-key-outline",
    staff: "dialpad",
    business: "store-outline",
    location: "store-marker-outline",
    contact: "account-outline",
    product: "tag-outline",
    category: "shape-outline",
    order: "clipboard-list-outline",
    expense: "receipt-text-edit-outline",
};

export const describeEdit = (doc, words) => {
    // An invite has only its address, which only the owner gets. Once they have joined, a member goes by their name.
    const member =
        doc.entity === "member" && words.shop.people.find(({ rowId }) => rowId === doc.entityId);
    const verb = verbOf(doc, member);
    const isSaid = name =>
        doc.before
            ? name === "pin" || JSON.stringify(doc.before[name]) !== JSON.stringify(doc.patch[name])
            : doc.patch[name] !== doc.name;
    return {
        icon: ICONS[doc.entity],
        hue: "grey",
        amount: doc.amount,
        title: words.t(`edit.${verb}`, {
            thing: words.t(`things.${doc.party ?? doc.entity}`),
            name: doc.patch?.name ?? member?.name ?? doc.name ?? words.t("edit.someoneNew"),
        }),
        details: Object.keys((verb !== "named" && doc.patch) || {})
            .filter(name => isSaid(name) && !(doc.entity === "member" && name === "email"))
            .map(name => changeInWords(words, doc, name)),
        opens: SCREENS[doc.entity] && [SCREENS[doc.entity], doc.entityId],
    };
};
