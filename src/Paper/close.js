import i18next from "../Config/i18n.js";
import { dotted } from "../Config/phrases.js";
import { minus, sum } from "../Rules/arithmetic.js";
import { expectedCash, FLOW_TYPES, isFloatChanged } from "../Rules/counter/close.js";

const t = i18next.getFixedT(null, "counter");

const TYPES = [...FLOW_TYPES, "other"];

const totalOf = lines => sum(lines, line => line.amount);

const having = (flows, name, value) => flows.filter(flow => flow[name] === value);

/** Cash comes first and credit last. */
const methodsIn = flows => {
    const rank = method => ({ cash: -1, credit: 1 })[method] ?? 0;
    return [...new Set(flows.map(flow => flow.method))].sort((a, b) => rank(a) - rank(b));
};

/** Turns `[label, amount]` into pairs, less those that come to nothing. */
const pairsOf = (format, figures) =>
    figures
        .filter(([, amount]) => amount !== 0)
        .map(([label, amount]) => ({ label, value: format.money(amount) }));

const byType = flows =>
    TYPES.map(type => [t(`flows.${type}`), totalOf(having(flows, "type", type))]);

/** Flows as pairs, one for each type and method: "Sales · Cash". */
export const flowPairs = (format, flows) =>
    pairsOf(
        format,
        TYPES.flatMap(type =>
            methodsIn(flows).map(method => [
                dotted(t(`flows.${type}`), format.method(method)),
                totalOf(having(having(flows, "type", type), "method", method)),
            ]),
        ),
    );

export const differenceLook = (format, difference) => {
    const [key, hue] =
        difference === 0
            ? ["exact", "green"]
            : difference < 0
              ? ["short", "red"]
              : ["over", "orange"];
    return { hue, text: t(`closed.${key}`, { amount: format.money(Math.abs(difference)) }) };
};

/** What the owner should know of a close besides its difference. */
export const closeFlags = close =>
    [
        isFloatChanged(close) && t("closed.floatChanged"),
        close.unticked.length + close.elsewhere.length > 0 && t("closed.adjusted"),
        close.reinstates && t("closed.reinstated"),
    ].filter(Boolean);

/** From the float to the expected cash. It also serves a close that is not made yet. */
export const cashSection = (format, close) => ({
    title: t("closed.cash"),
    pairs: [
        { label: t("closing.start"), value: format.money(close.start) },
        ...pairsOf(format, [
            ...byType(having(close.flows, "method", "cash")),
            [t("closed.floatPaid"), minus(close.floatPaid)],
            [t("closing.untick.title"), minus(totalOf(close.unticked))],
            [t("closing.elsewhere.title"), totalOf(close.elsewhere)],
            [t("closing.payOuts.title"), minus(totalOf(close.payOuts))],
        ]),
        { label: t("closed.expected"), value: format.money(expectedCash(close)), strong: true },
    ],
});

/** A section for each method but cash and, where there were several people, for each of them. */
export const flowSections = (format, shop, flows) => {
    const people = [...new Set(flows.map(flow => flow.personId))];
    return [
        ...methodsIn(flows)
            .filter(method => method !== "cash")
            .map(method => ({
                title: format.method(method),
                pairs: pairsOf(format, byType(having(flows, "method", method))),
            })),
        ...(shop.people.length > 1 ? people : []).map(userId => ({
            title: shop.nameOf({ userId }) ?? t("someone"),
            pairs: flowPairs(format, having(flows, "personId", userId)),
        })),
    ].filter(section => section.pairs.length > 0);
};

const listedSections = (format, { payOuts, elsewhere, unticked }) =>
    Object.entries({ payOuts, elsewhere, untick: unticked })
        .filter(([, lines]) => lines.length > 0)
        .map(([key, lines]) => ({
            title: t(`closing.${key}.title`),
            pairs: lines.map(({ name, amount }) => ({ label: name, value: format.money(amount) })),
        }));

/** A close of the till, as `page` takes it. */
export const closeContent = (close, { format, shop, locationName }) => {
    const { number, counted, float, difference } = close;
    const cash = cashSection(format, close);
    const count = [
        { label: t("closed.counted"), value: format.money(counted), strong: true },
        { label: t("closed.difference"), value: differenceLook(format, difference).text },
        { label: t("closing.float"), value: format.money(float) },
        { label: t("closed.takenOut"), value: format.money(counted - float) },
    ];
    const floats = { before: format.money(close.floatBefore), start: format.money(close.start) };
    return {
        name: t("closed.numbered", { number }),
        title: t("closed.title"),
        mark: close.reversal ? t("billStatus.reversed") : undefined,
        facts: [
            { label: t("closed.number"), value: number },
            { label: t("location"), value: locationName },
            { label: t("closed.from"), value: format.dateTime(close.since + 1) },
            { label: t("closed.to"), value: format.dateTime(close.at) },
            { label: t("closed.by"), value: shop.nameOf(close) },
        ].filter(fact => fact.value),
        sections: [
            { ...cash, pairs: [...cash.pairs, ...count] },
            ...listedSections(format, close),
            ...flowSections(format, shop, close.flows),
        ],
        footer: [isFloatChanged(close) && t("closed.floatChangedFrom", floats), close.note].filter(
            Boolean,
        ),
    };
};
