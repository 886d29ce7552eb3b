// A roll has no room for columns, so a page's content becomes a list of rows. The screen, the narrow
// PDF, the plain text and the receipt printer all draw these same rows.

/** How each kind of row is set on paper. A row that has a `value` shows it at the right. */
const KINDS = {
    shop: { centre: true, strong: true, large: true },
    detail: { centre: true },
    title: { centre: true, strong: true },
    mark: { centre: true, strong: true, large: true },
    heading: { strong: true },
    item: { strong: true },
    note: {},
    pair: {},
    text: {},
    footer: { centre: true },
};

const RULE = { kind: "rule" };
/** Control codes, but for the line break, and what is no character at all. */
const UNPRINTABLE = /[^\P{Cc}\n]|[\p{Cs}\ufffe\uffff]/gu;
const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

const clean = text =>
    String(text ?? "")
        .replace(UNPRINTABLE, " ")
        .trim();

const row = (kind, text) => Boolean(text) && { kind, ...KINDS[kind], text: clean(text) };

const pair = ({ label, value, strong }) => ({
    kind: "pair",
    text: clean(label),
    value: clean(value),
    strong: Boolean(strong),
});

/** The facts or totals that have something to say. */
export const filled = (pairs = []) => pairs.filter(one => one?.value);

const textOf = cell => cell?.text ?? cell;

/** Left-to-right marks keep an Arabic unit from reordering the figures beside it. */
const joined = (texts, joiner) =>
    texts.some(text => RIGHT_TO_LEFT.test(text))
        ? `\u200e${texts.join(joiner.replace(" ", " \u200e"))}`
        : texts.join(joiner);

const tableRows = ({ columns, rows, joiner = " × ", labelled }) => {
    const onRoll = cells => cells.filter((_, n) => !columns[n]?.sheetOnly);
    const labels = onRoll(columns).map(column => column.label);
    return rows.map(onRoll).map(cells => {
        const [first, ...rest] = cells.map(textOf);
        const notes = cells.map(cell => row("note", cell?.note));
        if (labelled) {
            const named = (value, n) => [
                value && pair({ label: labels[n + 1], value }),
                notes[n + 1],
            ];
            return [row("item", first), notes[0], rest.map(named)];
        }
        const middle = joined(rest.slice(0, -1).filter(Boolean), joiner);
        return [
            middle && row("item", first),
            pair({ label: middle || first, value: rest.at(-1) }),
            notes,
        ];
    });
};

const flattened = rows => rows.flat(Infinity).filter(Boolean);

const ruled = (...rows) => flattened(rows).length > 0 && [RULE, rows];

/** The rows of a page's `content`: `{ kind, text, value, centre, strong, large }`. */
export const rollRows = content => {
    const { business, title, mark, facts, table, totals, summary, sections = [], footer } = content;
    const parts = [{ table }, { pairs: totals }, { pairs: summary }, ...sections.filter(Boolean)];
    return flattened([
        row("shop", business.name),
        [business.address, business.phone, business.taxNumber].map(text => row("detail", text)),
        row("title", title),
        row("mark", mark),
        filled(facts).map(pair),
        parts.map(part =>
            ruled(
                row("heading", part.title),
                part.table && tableRows(part.table),
                filled(part.pairs).map(pair),
                row("text", part.text),
            ),
        ),
        ruled([footer].flat().map(text => row("footer", text))),
    ]);
};

/** Rows as a message, for a chat whose letters are not all of one width. */
export const plainText = rows =>
    rows.map(({ text, value }) => [text, value].filter(Boolean).join(": ")).join("\n");
