import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { strFromU8 } from "fflate";
import { Refusal } from "../../Rules/Refusal.js";
import { readCsv } from "./csv.js";
import { IMPORT_LIMITS, MEGABYTE } from "./limits.js";
import { readVcards } from "./vcard.js";
import { readXlsx } from "./xlsx.js";

const ZIP = [0x50, 0x4b, 0x03, 0x04];
// The container of .xls files, and of workbooks with a password.
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
const SAMPLE = 2000;
const PIECE = 128 * 1024;

const startsWith = (bytes, signature) => signature.every((byte, at) => bytes[at] === byte);

const isOtherFormat = start =>
    /^\s*(%PDF|\{\\rtf|<(\?xml|!doctype|html|table)|[[{]\s*[{"])/i.test(start) ||
    (start.match(/[^\P{Cc}\s]/gu)?.length ?? 0) > Math.max(start.length / 20, 2);

// In pieces, because one replacement over millions of line ends takes hundreds of megabytes.
function* withPlainLineEnds(text) {
    const pieces = [];
    for (let start = 0, end; start < text.length; start = end) {
        end = start + PIECE;
        end += /^\r?\r?\n/.exec(text.slice(end, end + 3))?.[0].length ?? 0;
        // Joined files carry a byte-order mark midway, and iPhones have ended lines in \r\r\n.
        const lines = text
            .slice(start, end)
            .replace(/\ufeff/g, "")
            .split(/\r\r\n|\r\n?/);
        pieces.push(lines.join("\n"));
        yield;
    }
    return pieces.join("");
}

function* readSheets(bytes, findHeader) {
    if (startsWith(bytes, COMPOUND_FILE)) throw new Refusal("importOldWorkbook");
    if (startsWith(bytes, ZIP)) return { format: "xlsx", sheets: yield* readXlsx(bytes) };

    const text = yield* withPlainLineEnds(legacyHookDecode(bytes, "utf-8"));
    const start = text.slice(0, SAMPLE);
    if (/^\s*BEGIN:VCARD/i.test(start)) {
        // Version 2.1 names a character set for each value, so its bytes are decoded value by value.
        const isBytes = text.includes("\ufffd") && !bytes.includes(0);
        const source = isBytes ? yield* withPlainLineEnds(strFromU8(bytes, true)) : text;
        return { format: "vcard", sheets: yield* readVcards(source, isBytes) };
    }
    if (isOtherFormat(start)) throw new Refusal("importUnknownFormat");
    return { format: "csv", sheets: yield* readCsv(text, findHeader) };
}

/**
 * Reads a file into `{ format, sheets: [{ name, rows }] }`, going by its content and not its name.
 * `findHeader(rows)` gives the best header's `{ score, cells }`, which decides a CSV's delimiter.
 * Like the other long tasks here it is a generator, which yields wherever its caller may pause.
 */
export function* readFile(bytes, findHeader) {
    if (bytes.length > IMPORT_LIMITS.fileBytes) {
        throw new Refusal("importFileTooLarge", { megabytes: IMPORT_LIMITS.fileBytes / MEGABYTE });
    }
    const { format, sheets } = yield* readSheets(bytes, findHeader);
    const filled = sheets.filter(sheet => sheet.rows.length > 0);
    if (filled.length === 0) throw new Refusal("importEmpty");
    return { format, sheets: filled };
}
