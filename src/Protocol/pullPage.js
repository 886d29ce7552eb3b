// A pull's reply is JSON with one record on each line. A device can then parse a few records at a
// time, which leaves no long pause at the till, and store each document's text as it came.

const ROWS = ',"rows":[';
const DOCUMENTS = '],"documents":[';
const END = "]}";

const withCommas = texts => texts.map((text, n) => (n === 0 ? text : `,${text}`));
const withoutCommas = lines => lines.map((line, n) => (n === 0 ? line : line.slice(1)));

/** A row on the wire, around its own JSON. */
export const writeRow = (kind, text) => `{"kind":"${kind}","row":${text}}`;

const [BEFORE_KIND, AFTER_KIND] = writeRow("|", "|").split("|");

/** Gives `{ kind, row, text }`. */
export const readRow = line => {
    const end = line.indexOf(AFTER_KIND);
    const text = line.slice(end + AFTER_KIND.length, -1);
    return { kind: line.slice(BEFORE_KIND.length, end), row: JSON.parse(text), text };
};

/** `rows` and `documents` are lists of JSON texts. */
export const writePage = ({ rows, documents, ...header }) =>
    [
        ...[JSON.stringify(header).slice(0, -1), ROWS, ...withCommas(rows)],
        ...[DOCUMENTS, ...withCommas(documents), END],
    ].join("\n");

/** What `writePage` was given, or null for any other text, such as a page that was cut short. */
export const readPage = text => {
    const lines = text.split("\n");
    const gap = lines.indexOf(DOCUMENTS);
    if (lines[1] !== ROWS || gap < 0 || lines.at(-1) !== END) return null;
    return {
        ...JSON.parse(`${lines[0]}}`),
        rows: withoutCommas(lines.slice(2, gap)),
        documents: withoutCommas(lines.slice(gap + 1, -1)),
    };
};
