import Papa from "papaparse";
import { Refusal } from "../../Rules/Refusal.js";
import { IMPORT_LIMITS } from "./limits.js";
import { createRowCollector } from "./table.js";

const DELIMITERS = [",", ";", "\t", "|"];
// The text parsed in one step, which is also the longest row.
const WINDOW = 128 * 1024;

// Papa Parse sees a quote as opening a cell only if no space stands before it.
const closeUpQuotes = (text, delimiter) =>
    text.replace(new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*"?)`, "g"), "$1$2");

// Papa Parse's own guess goes by even row lengths, which titles and decimal commas mislead. So the
// delimiter that reveals the most column names comes first.
const chooseDelimiter = (start, findHeader) => {
    const options = { newline: "\n", preview: IMPORT_LIMITS.headerRows };
    const scores = DELIMITERS.map(delimiter => {
        const { data } = Papa.parse(closeUpQuotes(start, delimiter), { ...options, delimiter });
        const header = findHeader(data.map(cells => ({ cells })));
        return header ? header.score + header.cells.length / WINDOW : 0;
    });
    const best = Math.max(...scores);
    if (best > 0) return DELIMITERS[scores.indexOf(best)];
    const guess = { ...options, delimitersToGuess: DELIMITERS, skipEmptyLines: true };
    return Papa.parse(start, guess).meta.delimiter;
};

/** Reads delimited text in steps. Lines are numbered as a spreadsheet numbers its rows. */
export function* readCsv(source, findHeader) {
    const declared = /^"?sep=([,;\t|])"?\n/i.exec(source);
    const text = declared ? source.slice(declared[0].length) : source;
    const delimiter = declared?.[1] ?? chooseDelimiter(text.slice(0, WINDOW), findHeader);
    const sheet = { name: "", rows: [], delimiter };
    const collect = createRowCollector();
    let line = 0;
    let unfinished = "";

    for (let start = 0; start < text.length; start += WINDOW) {
        const piece = closeUpQuotes(unfinished + text.slice(start, start + WINDOW), delimiter);
        const records = [];
        Papa.parse(piece, { delimiter, newline: "\n", step: record => records.push(record) });
        if (start + WINDOW < text.length) {
            records.pop();
            unfinished = piece.slice(records[records.length - 1]?.meta.cursor ?? 0);
        }
        for (const { data, errors } of records) {
            line += 1;
            // A stray quote swallows the rows after it, so nothing below it can be trusted.
            if (errors.length > 0) throw new Refusal("importBrokenQuote", { line });
            collect(sheet, line, data);
        }
        if (unfinished.length > WINDOW) throw new Refusal("importRowTooLong", { line: line + 1 });
        yield;
    }
    return [sheet];
}
