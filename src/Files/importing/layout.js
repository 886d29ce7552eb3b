import { insist } from "../../Rules/Refusal.js";
import { IMPORT_LIMITS } from "../reading/limits.js";
import { tooManyRows } from "../reading/table.js";
import { oneLine, plain, shorten } from "./cells.js";
import { findHeader, withPlainSigns } from "./headings.js";

const SAMPLE_ROWS = 200;
const SAMPLE_SHEETS = 30;

const SHEET_NAMES = {
    customer: /customer|client|debtor|receivable/i,
    supplier: /supplier|vendor|creditor|payable|fournisseur|proveedor/i,
    product: /produ[ci]t|item|stock|inventory|catalog/i,
};

// A sheet named for this kind, else the one with the best header that is not named for another.
const likeliestSheet = (sheets, kind, profile) => {
    const scores = sheets.slice(0, SAMPLE_SHEETS).map(({ name, rows }) => {
        const score = findHeader(rows, profile)?.score ?? 0;
        const named = Object.keys(SHEET_NAMES).filter(one => SHEET_NAMES[one].test(name));
        if (named.length !== 1) return score && score + 100;
        return score && score + (named[0] === kind ? 200 : 0);
    });
    return scores.indexOf(Math.max(...scores));
};

const commonestWidth = rows => {
    const counts = new Map();
    for (const { width } of rows) counts.set(width, (counts.get(width) ?? 0) + 1);
    return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? 0;
};

const headerIndexOf = (file, rows, profile, headerLine) => {
    if (file.format === "vcard") return 0;
    if (headerLine !== undefined) return rows.findIndex(row => row.line === headerLine);
    const index = findHeader(rows, profile)?.index ?? -1;
    // Ledgers split a heading on the next row: "Closing balance" above "Debit" and "Credit".
    const below = rows[index + 1]?.cells ?? [];
    const filled = below.filter(cell => cell !== "");
    const splits = below[0] === "" && filled.length > 1 && filled.every(profile.recognise);
    return splits ? index + 1 : index;
};

// In a header of two rows, a name that spans both is stored in the upper one.
const headingsOf = (rows, index, count) => {
    const [above, header] = [rows[index - 1], rows[index]];
    const upper = above?.cells.length > 1 && above.line === header.line - 1 ? above.cells : [];
    return Array.from({ length: count }, (_, at) =>
        withPlainSigns(oneLine(plain(header?.cells[at] || upper[at] || ""))),
    );
};

const checkChosen = (chosen, { fields, repeatable }) => {
    const used = chosen.filter(Boolean);
    insist(
        used.every(field => fields.includes(field)),
        "invalid",
        { path: "columns" },
    );
    const single = used.filter(field => !repeatable.includes(field));
    insist(new Set(single).size === single.length, "importColumnTwice");
};

/** Finds the sheet, its header and what each column holds, wherever `choices` leaves that open. */
export const layOut = (profile, job) => {
    const { file, kind, choices } = job;
    const isOnly = file.sheets.length === 1;
    const sheet = choices.sheet ?? (isOnly ? 0 : likeliestSheet(file.sheets, kind, profile));
    insist(file.sheets[sheet], "invalid", { path: "sheet" });
    const { rows, delimiter } = file.sheets[sheet];
    const headerIndex = headerIndexOf(file, rows, profile, choices.headerLine);
    const header = rows[headerIndex];
    const body = rows.slice(headerIndex + 1);
    if (body.length > IMPORT_LIMITS.rows) throw tooManyRows();
    if (choices.columns) checkChosen(choices.columns, profile);

    const count = body.reduce((most, row) => Math.max(most, row.cells.length), 0);
    const headings = headingsOf(rows, headerIndex, Math.max(count, header?.cells.length ?? 0));
    const samples = body.slice(0, SAMPLE_ROWS);
    const columns = headings.map((heading, at) => ({
        at,
        heading,
        example: shorten(samples.find(({ cells }) => (cells[at] ?? "") !== "")?.cells[at] ?? ""),
        field: null,
    }));

    // An unquoted comma moves every later cell of its row into the wrong column. Blank cells past
    // the header are harmless only where most rows have them.
    const usualWidth = Math.max(header?.width ?? Infinity, commonestWidth(samples));
    const isShifted = row =>
        file.format === "csv" && (row.cells.length > header?.width || row.width > usualWidth);

    return { sheet, delimiter, header, body, isShifted, ...profile.arrange(columns, job, body) };
};
