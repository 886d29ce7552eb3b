const LINES_SHOWN = 3;

export const goodsOf = ({ t, format }, { qty, name }) =>
    t("goods", { qty: format.quantity(Math.abs(qty)), name });

export const firstFew = ({ t }, lines, inWords) => [
    ...lines.slice(0, LINES_SHOWN).map(inWords),
    lines.length > LINES_SHOWN && t("more", { count: lines.length - LINES_SHOWN }),
];

export const goodsList = (words, lines) =>
    firstFew(words, lines, line => goodsOf(words, line))
        .filter(Boolean)
        .join(", ");
