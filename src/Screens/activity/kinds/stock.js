import { firstFew, goodsOf } from "../lines.js";

const costTitleOf = lines => {
    if (lines.every(line => line.stopsTracking)) return "stockDropped";
    return lines.every(line => line.startsTracking) ? "stockTracked" : "costPrice";
};

export default {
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
        if (doc.reason === "opening") {
            const opened = line => goodsOf(words, { name: line.name, qty: line.counted });
            const details = firstFew(words, doc.lines, opened);
            return {
                icon: "package-variant-plus",
                hue: "purple",
                title: t("openingStock"),
                details,
            };
        }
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
    costPrice: (doc, words) => ({
        icon: "tag-outline",
        hue: "purple",
        title: words.t(costTitleOf(doc.lines)),
        details: firstFew(words, doc.lines, ({ name, cost, stopsTracking }) =>
            cost === undefined
                ? words.t(stopsTracking ? "stopsTracking" : "startsTracking", { name })
                : words.t("costLine", { name, cost: words.format.money(cost) }),
        ),
    }),
    restatement: (doc, words) => ({
        icon: "swap-horizontal",
        hue: "purple",
        title: words.t("restatement", { place: words.locationName(doc.locationId) }),
        details: [
            words.t("costLine", { name: doc.name, cost: words.format.money(doc.value) }),
            words.t("restatementCause"),
        ],
    }),
};
