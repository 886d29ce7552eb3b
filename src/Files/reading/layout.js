import { insist } from "../../Rules/Refusal.js";
import {
    IMPORT_FIELDS,
    REPEATABLE_FIELDS,
    findHeader,
    kindNamedBy,
    rankOf,
    recogniseColumns,
} from "./columns.js";
import { IMPORT_LIMITS } from "./limits.js";
import { tooManyRows } from "./table.js";

const SAMPLE_ROWS = 200;
const SAMPLE_SHEETS = 30;

// A sheet named for this kind, else the one with the best header that is not named for the other.
const likeliestSheet = (sheets, kind) => {
    const scores = sheets.slice(0, SAMPLE_SHEETS).map(({ name, rows }) => {
        const known = findHeader(rows)?.known ?? 0;
        const named = kindNamedBy(name);
        return known && known + (named === kind ? 200 : named ? 0 : 100);
    });
    return scores.indexOf(Math.max(...scores));
};

const commonestWidth = rows => {
    const counts = new Map();
    for (const { width } of rows) counts.set(width, (counts.get(width) ?? 0) + 1);
    return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? 0;
};

const headerIndexOf = (file, rows, headerLine) => {
    if (file.format === "vcard") return 0;
    if (headerLine === undefined) return findHeader(rows)?.index ?? -1;
    return rows.findIndex(row => row.line === headerLine);
};

// In a header of two rows, a name that spans both is stored in the upper one.
const headingsOf = (rows, index, count) => {
    const [above, header] = [rows[index - 1], rows[index]];
    const upper = above?.cells.length > 1 && above.line === header.line - 1 ? above.cells : [];
    return Array.from({ length: count }, (_, at) => String(header?.cells[at] || upper[at] || ""));
};

const balanceQuestion = (headings, fields, answer) => {
    const best = rankOf(headings[fields.indexOf("opening")], "opening");
    const options = headings
        .map((label, value) => ({ label, value }))
        .filter(({ label }) => best < Infinity && rankOf(label, "opening") === best);
    if (options.length < 2) return null;
    const chosen = options.some(({ value }) => value === answer) ? answer : null;
    return { key: "balanceColumn", code: "importAskBalanceColumn", options, answer: chosen };
};

const checkedFields = (columns, count) => {
    const fields = Array.from({ length: count }, (_, at) => columns[at] ?? null);
    const single = fields.filter(field => field && !REPEATABLE_FIELDS.includes(field));
    insist(
        single.every(field => IMPORT_FIELDS.includes(field)),
        "invalid",
        { path: "columns" },
    );
    insist(new Set(single).size === single.length, "importColumnTwice");
    return fields;
};

/** Finds the sheet, its header and what each column holds, wherever `choices` leaves that open. */
export const layOut = (file, kind, choices) => {
    const sheet = choices.sheet ?? likeliestSheet(file.sheets, kind);
    insist(file.sheets[sheet], "invalid", { path: "sheet" });
    const { rows } = file.sheets[sheet];
    const headerIndex = headerIndexOf(file, rows, choices.headerLine);
    const header = rows[headerIndex];
    const body = rows.slice(headerIndex + 1);
    if (body.length > IMPORT_LIMITS.rows) throw tooManyRows();

    const count = body.reduce((most, row) => Math.max(most, row.cells.length), 0);
    const headings = headingsOf(rows, headerIndex, Math.max(count, header?.cells.length ?? 0));
    const samples = body.slice(0, SAMPLE_ROWS);
    const described = headings.map((heading, at) => ({
        heading,
        example: String(samples.find(({ cells }) => (cells[at] ?? "") !== "")?.cells[at] ?? ""),
    }));
    let fields = choices.columns
        ? checkedFields(choices.columns, headings.length)
        : recogniseColumns(described);
    const question = !choices.columns && balanceQuestion(headings, fields, choices.balanceColumn);
    if (question) {
        const others = fields.map(field => (field === "opening" ? null : field));
        fields = others.map((field, at) => (at === question.answer ? "opening" : field));
    }

    const columns = described.map((column, at) => ({ ...column, field: fields[at] }));

    // An unquoted comma moves every later cell of its row into the wrong column. Blank cells past
    // the header are harmless only where most rows have them.
    const usualWidth = Math.max(header?.width ?? Infinity, commonestWidth(samples));
    const isShifted = row =>
        file.format === "csv" && (row.cells.length > header?.width || row.width > usualWidth);

    return { sheet, header, body, columns, isShifted, questions: question ? [question] : [] };
};
