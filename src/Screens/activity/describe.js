import i18next from "../../Config/i18n.js";
import { dotted } from "../../Config/phrases.js";
import { describeEdit } from "./describeEdit.js";

const LINES_SHOWN = 3;

const goodsOf = ({ t, format }, { qty, name }) =>
    t("goods", { qty: format.quantity(Math.abs(qty)), name });

const firstFew = ({ t }, lines, inWords) => [
    ...lines.slice(0, LINES_SHOWN).map(inWords),
    lines.length > LINES_SHOWN && t("more", { count: lines.length - LINES_SHOWN }),
];

const goodsList = (words, lines) =>
    firstFew(words, lines, line => goodsOf(words, line))
        .filter(Boolean)
        .join(", ");

const undoing = (doc, words) => {
    const undone = DESCRIBERS[doc.target.kind](doc.target, words);
    return {
        ...undone,
        icon: "cancel",
        hue: "red",
        title: words.t(doc.kind, { number: doc.number, what: undone.title }),
        details: [doc.reason],
        flags: [],
    };
};

const DESCRIBERS = {
    sale(doc, words) {
        const { t, format } = words;
        const overridden = doc.lines.filter(line => line.listPrice !== undefined);
        const override = ({ name, unitPrice, listPrice }) =>
            t("override", {
                name,
                price: format.money(unitPrice),
                listPrice: format.money(listPrice),
            });
        return {
            icon: "receipt-text-outline",
            hue: "blue",
            title: t("sale", { number: doc.number }),
            amount: doc.total,
            details: [doc.contactName, ...firstFew(words, overridden, override)],
            flags: [
                overridden.length > 0 && t("priceChanged"),
                doc.discount > 0 && t("discounted", { amount: format.money(doc.discount) }),
            ],
            opens: ["Receipt", doc.id],
        };
    },
    return: (doc, words) => ({
        icon: "keyboard-return",
        hue: "orange",
        title: words.t("return", { number: doc.number }),
        amount: doc.total,
        details: [
            words.t("returnOf", { number: doc.saleNumber }),
            goodsList(words, doc.lines),
            doc.reason,
            !doc.restock && words.t("notRestocked"),
        ],
        opens: ["Receipt", doc.id],
    }),
    payment: (doc, { t }) => ({
        icon: doc.direction === "in" ? "cash-plus" : "cash-minus",
        hue: doc.direction === "in" ? "green" : "orange",
        title: t(`payment.${doc.direction}`, {
            name: doc.contactName,
            context: doc.contactName ? undefined : "plain",
        }),
        amount: doc.amount,
        details: [dotted(doc.number, t(`methods.${doc.method}`), doc.reference)],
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
    opening: (doc, { t, format }) => ({
        icon: "book-open-outline",
        hue: "indigo",
        title: t("opening", { name: doc.contactName }),
        details: [format.balance(doc.amount, doc.party).text],
        opens: ["Contact", doc.contactId],
    }),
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
    adjust: (doc, words) => ({
        icon: "plus-minus-variant",
        hue: "purple",
        title: words.t(doc.qty > 0 ? "adjustUp" : "adjustDown", { goods: goodsOf(words, doc) }),
        details: [words.t(`reasons.${doc.reason}`), doc.note],
    }),
    transfer: (doc, words) => ({
        icon: "swap-horizontal",
        hue: "purple",
        title: words.t("transfer", { goods: goodsOf(words, doc) }),
        details: [
            words.t("route", {
                from: words.locationName(doc.locationId),
                to: words.locationName(doc.toLocationId),
            }),
        ],
    }),
    convert: (doc, words) => ({
        icon: "package-variant",
        hue: "purple",
        title: words.t("convert", { goods: goodsOf(words, doc) }),
        details: [
            words.t("into", {
                goods: goodsOf(words, { qty: doc.targetQty, name: doc.targetName }),
            }),
        ],
    }),
    count(doc, words) {
        const { t, format } = words;
        const differing = doc.lines.filter(line => line.counted !== line.expected);
        const variance = ({ name, counted, expected }) =>
            t("countLine", {
                name,
                counted: format.quantity(counted),
                expected: format.quantity(expected),
            });
        return {
            icon: "clipboard-check-outline",
            hue: "purple",
            title: t("count", { count: doc.lines.length }),
            details:
                differing.length > 0 ? firstFew(words, differing, variance) : [t("noVariance")],
        };
    },
    merge: (doc, { t }) => ({
        icon: "call-merge",
        hue: "indigo",
        title: t(doc.dropped ? "mergeDropped" : doc.intoId ? "merge" : "unmerge", {
            name: doc.contactName,
            into: doc.intoName,
        }),
        opens: ["Contact", doc.contactId],
    }),
    import: (doc, { t }) => ({
        icon: "account-multiple-plus-outline",
        hue: "indigo",
        title: t(`import.${doc.party}`, { count: doc.count }),
    }),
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
        format,
        t: i18next.getFixedT(null, "activity"),
        locationName: id => shop.allLocations.find(location => location.id === id)?.name,
    };
    const { amount, details = [], flags = [], ...rest } = DESCRIBERS[doc.kind](doc, words);
    return {
        ...rest,
        amount: amount === undefined ? undefined : format.money(amount),
        details: details.filter(Boolean),
        flags: flags.filter(Boolean),
    };
};
