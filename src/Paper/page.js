import { sum } from "../Rules/arithmetic.js";
import { html } from "./html.js";
import { filled, rollRows } from "./roll.js";
import { LARGE, LINE_HEIGHT, PAPER_SIZES, stylesFor } from "./styles.js";
import { linesOf } from "./typeset.js";

const MM_PER_POINT = 25.4 / 72;
/** A PDF's page cannot be longer than 200 inches, so a longer roll takes several. */
const LONGEST_ROLL_MM = 5000;

const isolated = text => html`<bdi>${text}</bdi>`;

const pairs = (name, all) => {
    const entry = ({ label, value, strong }) =>
        html`<div class="${strong && "strong"}">
            <dt>${isolated(label)}</dt>
            <dd>${isolated(value)}</dd>
        </div>`;
    return filled(all).length > 0 && html`<dl class="${name}">${filled(all).map(entry)}</dl>`;
};

const cell = value =>
    value?.text === undefined
        ? isolated(value)
        : [isolated(value.text), value.note && html`<br /><small>${isolated(value.note)}</small>`];

const classOf = column => (column.figure ? "figure" : column.tight && "tight");

const grid = table => {
    if (!table?.rows?.length) return null;
    const { columns, rows } = table;
    const heading = column => html`<th class="${classOf(column)}">${column.label}</th>`;
    const datum = (value, n) => html`<td class="${classOf(columns[n])}">${cell(value)}</td>`;
    const line = row =>
        html`<tr>
            ${row.map(datum)}
        </tr>`;
    return html`<table>
        <thead>
            <tr>
                ${columns.map(heading)}
            </tr>
        </thead>
        ${rows.map(line)}
    </table>`;
};

const paragraphs = texts =>
    [texts]
        .flat()
        .filter(Boolean)
        .map(text => html`<p>${isolated(text)}</p>`);

const section = part =>
    html`<section>
        ${part.title && html`<h3>${isolated(part.title)}</h3>`} ${grid(part.table)}
        ${pairs("", part.pairs)} ${paragraphs(part.text)}
    </section>`;

const sheetBody = content => {
    const { business, title, mark, facts, table, totals, summary, sections = [], footer } = content;
    return html`<header>
            <div>
                <h1>${isolated(business.name)}</h1>
                ${paragraphs([business.address, business.phone, business.taxNumber])}
            </div>
            <h2>${title}</h2>
        </header>
        ${mark && html`<p class="mark">${mark}</p>`} ${pairs("facts", facts)} ${grid(table)}
        ${pairs("totals", totals)} ${pairs("totals", summary)}
        ${sections.filter(Boolean).map(section)}
        <footer>${paragraphs(footer)}</footer>`;
};

const rollRow = row => {
    const classes = [row.kind, ...["centre", "strong", "large"].filter(look => row[look])];
    const texts = [row.text, row.value].filter(text => text !== undefined);
    return html`<p class="${classes.join(" ")}">${texts.map(isolated)}</p>`;
};

export const rollBody = rows => html`${rows.map(rollRow)}`;

// A phone cannot measure HTML, so a roll is set in a typewriter face, whose lines can be counted.
const rollLengthMm = (rows, { widthMm, marginMm, fontPt, columns }) => {
    const lines = sum(rows, row => {
        const scale = row.large ? LARGE : 1;
        return Math.ceil(linesOf(row, Math.floor(columns / scale)).length * scale);
    });
    const lengthMm = Math.ceil((lines + 1) * LINE_HEIGHT * fontPt * MM_PER_POINT) + 2 * marginMm;
    // A page that is wider than it is long would be turned on its side.
    return Math.min(Math.max(lengthMm, widthMm + 1), LONGEST_ROLL_MM);
};

/** A page's `html`, with its paper's `widthMm`, `heightMm` and `marginMm`. */
export const laidOut = (content, size = "a4") => {
    const paper = { ...PAPER_SIZES[size] };
    const rows = paper.roll && rollRows(content);
    if (rows) paper.heightMm = rollLengthMm(rows, paper);
    const body = rows ? rollBody(rows) : sheetBody(content);
    const head = html`<meta charset="utf-8" /><title>${content.title}</title>`;
    return {
        ...paper,
        html: `<!doctype html><html><head>${head}<style>${stylesFor(paper)}</style></head><body>${body}</body></html>`,
    };
};

/**
 * Every printed document, as HTML for `size` ("58", "80" or "a4"). All text is escaped here.
 *
 * - `business`: `{ name, address, phone, taxNumber }`; `title`; `mark`: a boxed word such as "Voided"
 * - `facts`, `totals` and `summary`: `[{ label, value, strong }]`, of which empty ones are left out
 * - `table`: `{ columns: [{ label, figure, tight, sheetOnly }], rows }`; a cell is text or
 *   `{ text, note }`. A roll joins a row's middle cells by the table's `joiner`, or gives each cell a
 *   line of its own if the table is `labelled`.
 * - `sections`: `[{ title, table, pairs, text }]`, beneath the totals
 * - `footer`: a text or several
 */
export const page = (content, size) => laidOut(content, size).html;
