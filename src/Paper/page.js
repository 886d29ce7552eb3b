import { html } from "./html.js";
import { PAPER_SIZES, stylesFor } from "./styles.js";

const isolated = text => html`<bdi>${text}</bdi>`;

const pairs = (name, all = []) => {
    const shown = all.filter(pair => pair?.value);
    const entry = ({ label, value, strong }) =>
        html`<div class="${strong && "strong"}">
            <dt>${label}</dt>
            <dd>${isolated(value)}</dd>
        </div>`;
    return shown.length > 0 && html`<dl class="${name}">${shown.map(entry)}</dl>`;
};

const cell = value =>
    value?.text === undefined
        ? isolated(value)
        : html`${isolated(value.text)}${value.note && html`<small>${isolated(value.note)}</small>`}`;

const classOf = column => (column.figure ? "figure" : column.tight && "tight");

const sheetTable = ({ columns, rows }) => {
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

// A roll has no room for columns: the first cell takes a line, and the others share the next.
const rollTable = ({ rows, joiner = " × " }) => {
    const line = ([first, ...rest]) => {
        const middle = rest
            .slice(0, -1)
            .filter(Boolean)
            .map((value, n) => [n > 0 && joiner, cell(value)]);
        const figures = html`<span>${middle}</span
            ><span class="figure">${cell(rest.at(-1))}</span>`;
        return html`<tr>
            <td>
                ${cell(first)}
                <div class="pair">${figures}</div>
            </td>
        </tr>`;
    };
    return html`<table>
        ${rows.map(line)}
    </table>`;
};

const paragraphs = texts =>
    [texts]
        .flat()
        .filter(Boolean)
        .map(text => html`<p>${isolated(text)}</p>`);

/**
 * Every printed document, as HTML for `size` ("58", "80" or "a4"). All text is escaped here.
 *
 * - `business`: `{ name, address, phone, taxNumber }`; `title`; `mark`: a boxed word such as "Voided"
 * - `facts`, `totals` and `summary`: `[{ label, value, strong }]`, of which empty ones are left out
 * - `table`: `{ columns: [{ label, figure, tight }], rows, joiner }`; a cell is text or `{ text, note }`
 * - `footer`: a text or several
 */
export const page = (content, size = "a4") => {
    const { business, title, mark, facts, table, totals, summary, footer } = content;
    const paper = PAPER_SIZES[size];
    const details = paragraphs([business.address, business.phone, business.taxNumber]);
    const body = html`<header>
            <div>
                <h1>${isolated(business.name)}</h1>
                ${details}
            </div>
            <h2>${title}</h2>
        </header>
        ${mark && html`<p class="mark">${mark}</p>`} ${pairs("facts", facts)}
        ${table?.rows.length > 0 && (paper.roll ? rollTable : sheetTable)(table)}
        ${pairs("totals", totals)} ${pairs("totals", summary)}
        <footer>${paragraphs(footer)}</footer>`;
    const head = html`<meta charset="utf-8" /><title>${title}</title>`;
    return `<!doctype html><html><head>${head}<style>${stylesFor(paper)}</style></head><body>${body}</body></html>`;
};
