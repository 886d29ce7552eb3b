import i18next from "../../Config/i18n.js";
import { describeEdit } from "./describeEdit.js";
import contacts from "./kinds/contacts.js";
import counter from "./kinds/counter.js";
import products from "./kinds/products.js";
import purchasing from "./kinds/purchasing.js";
import selling from "./kinds/selling.js";
import stock from "./kinds/stock.js";
import sync from "./kinds/sync.js";

const undoing = (doc, words) => {
    const undone = DESCRIBERS[doc.target.kind](doc.target, words);
    return {
        ...undone,
        icon: "cancel",
        hue: "red",
        title: words.t(doc.kind, { number: doc.number, what: undone.title }),
        // A correction has no reason, and shows what it replaced.
        details: doc.reason ? [doc.reason] : undone.details,
        flags: [doc.mistake && doc.target.kind === "payment" && words.t("mistake")],
    };
};

export const DESCRIBERS = {
    ...selling,
    ...contacts,
    ...purchasing,
    ...stock,
    ...products,
    ...counter,
    ...sync,
    edit: describeEdit,
    void: undoing,
    reversal: undoing,
};

/**
 * A document (not a `partial` one) in words: `title`, lines of `details`, `flags` worth an owner's
 * eye, `icon` and `hue`, and where they apply its `amount` as text and the `[screen, id]` it `opens`.
 */
export const describe = (doc, { shop, format }) => {
    const words = {
        shop,
        format,
        t: i18next.getFixedT(null, "activity"),
        locationName: id => shop.allLocations.find(location => location.id === id)?.name,
    };
    const { amount, details = [], flags = [], ...rest } = DESCRIBERS[doc.kind](doc, words);
    const costBefore =
        doc.costBefore > 0 && words.t("costBefore", { cost: format.money(doc.costBefore) });
    return {
        ...rest,
        amount: amount === undefined ? undefined : format.money(amount),
        details: [...details, costBefore].filter(Boolean),
        flags: flags.filter(Boolean),
    };
};
