import { cellNumbers, csvLines } from "../../src/Files/spreadsheet.js";
import { NAMED_KINDS, openFacts } from "./facts.js";
import { openLevels } from "./levels.js";
import { openScratchDatabase, openScratchTexts, using } from "./scratch.js";
import { linesOf, sheetsOf } from "./sheets.js";

const CACHE_KB = 20 * 1024;

/** Writes every sheet that is made from `source`, in one reading of its pages. */
const writeFrom = async (spool, sheets, source, pages) => {
    const own = Object.entries(sheets).filter(([, sheet]) => sheet.source === source);
    for (const [name, { columns }] of own) spool.write(name, csvLines([Object.keys(columns)]));
    for await (const page of pages) {
        for (const [name, sheet] of own) {
            const lines = linesOf(sheet, page);
            if (lines.length > 0) spool.write(name, csvLines(lines));
        }
    }
    for (const [name] of own) spool.end(name);
};

const writeAll = async (reader, spool, facts, levels) => {
    const { value: businesses } = await reader.rows("business").next();
    const sheets = sheetsOf(cellNumbers(businesses[0].currency), facts);

    for (const kind of NAMED_KINDS) {
        for await (const page of reader.rows(kind)) page.forEach(row => facts.addRow(kind, row));
    }
    for await (const id of reader.reversedIds()) facts.addReversed(id);

    async function* documents() {
        for await (const page of reader.documents()) {
            page.forEach(facts.addDocument);
            levels.addDocuments(page);
            yield page;
        }
    }
    const derived = { documents, movements: levels.movements, levels: levels.levels };
    const pagesOf = source => derived[source]?.() ?? reader.rows(source);
    const sources = Object.values(sheets).map(sheet => sheet.source);
    for (const source of new Set([...Object.keys(derived), ...sources])) {
        await writeFrom(spool, sheets, source, pagesOf(source));
    }
};

/** Fills the spool with the CSV files. */
export const writeSheets = (reader, spool) =>
    using(openScratchDatabase(CACHE_KB), async ({ db }) =>
        using(openScratchTexts(), async texts =>
            writeAll(reader, spool, openFacts(db), openLevels(db, texts)),
        ),
    );
