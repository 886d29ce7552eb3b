import { strToU8, zipSync } from "fflate";
import { readImportFile, runImport } from "../../src/Api/importing/importing.js";
import { judgeEntries, readEntries, readSheets } from "../../src/Files/importing/preview.js";
import { cellNumbers, csvLines } from "../../src/Files/spreadsheet.js";
import { Refusal } from "../../src/Rules/Refusal.js";

const finish = steps => {
    for (;;) {
        const { done, value } = steps.next();
        if (done) return value;
    }
};

/** The code of the Refusal that `work` throws, or null. Any other error is thrown on. */
export const refusalOf = work => {
    try {
        work();
        return null;
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return error.code;
    }
};

/** Previews text or bytes for a Nigerian shop, unless the options say otherwise. */
export const previewOf = (content, options = {}) => {
    const { kind = "customer", currency = "NGN", country = "NG", existing = [] } = options;
    const { locations = [{ id: "main", name: "Main" }] } = options;
    const file = finish(readSheets(typeof content === "string" ? strToU8(content) : content, kind));
    const business = { name: "Corner Store", currency, country, taxRate: 0, ...options.business };
    const job = { file, kind, business, locations, today: "2026-06-30", choices: options };
    return finish(judgeEntries(finish(readEntries(job)), { ...job, existing }));
};

/** Each row's contact if it is new, else the code of its reason. */
export const outcomesOf = (content, options) =>
    previewOf(content, options).rows.map(row =>
        row.status === "new" ? row.contact : row.notes[0].code,
    );

export const fileOf = (shop, kind, text) =>
    readImportFile(shop, { name: "list.csv", bytes: strToU8(text), kind });

export const importText = async (shop, kind, text, choices) =>
    runImport(shop, { file: await fileOf(shop, kind, text), choices });

/** Imports contacts that are given as `{ name, phone, opening }`. */
export const addContacts = (shop, { kind, contacts }) => {
    const { money } = cellNumbers(shop.business.currency);
    const lines = contacts.map(({ name, phone, opening }) => [name, phone, money(opening)]);
    return importText(shop, kind, csvLines([["Name", "Phone", "Balance"], ...lines]));
};

const cellXml = cell => {
    if (cell === null) return "<c/>";
    if (typeof cell === "number") return `<c><v>${cell}</v></c>`;
    if (cell.xml) return cell.xml;
    const text = cell.replace(/&/g, "&amp;").replace(/</g, "&lt;");
    return `<c t="inlineStr"><is><t>${text}</t></is></c>`;
};

/** A workbook's parts. A sheet is `{ name, state, rows }`; a cell is text, a number or `{ xml }`. */
export const workbookParts = (sheets, { strings = "", styles = "", settings = "" } = {}) => {
    const link = (id, type) => `<Relationship Id="${id}" Type="x/${type}" Target="${id}.xml"/>`;
    const each = write => sheets.map((sheet, at) => write(`s${at}`, sheet));
    const entries = each(
        (id, { name = id, state = "visible" }) =>
            `<sheet name="${name}" state="${state}" r:id="${id}"/>`,
    );
    const links = [
        ...each(id => link(id, "worksheet")),
        link("strings", "sharedStrings"),
        link("styles", "styles"),
    ];
    const rowXml = row => `<row>${row.map(cellXml).join("")}</row>`;
    return {
        ...Object.fromEntries(
            each((id, { rows }) => [
                `xl/${id}.xml`,
                `<worksheet><sheetData>${rows.map(rowXml).join("")}</sheetData></worksheet>`,
            ]),
        ),
        "xl/workbook.xml": `<workbook>${settings}<sheets>${entries.join("")}</sheets></workbook>`,
        "xl/_rels/workbook.xml.rels": `<Relationships>${links.join("")}</Relationships>`,
        "xl/strings.xml": `<sst>${strings}</sst>`,
        "xl/styles.xml": `<styleSheet>${styles}</styleSheet>`,
    };
};

export const zipOf = parts =>
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
        mtime: "2026-01-01",
    });

export const workbookOf = (sheets, options) => zipOf(workbookParts(sheets, options));
