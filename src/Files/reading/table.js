import { Refusal } from "../../Rules/Refusal.js";
import { slicesOf } from "../../Rules/lists.js";
import { IMPORT_LIMITS } from "./limits.js";

// Blank rows are not counted, but even with them no export goes this far.
const LAST_LINE = 2_000_000;

// A cell is trimmed text, or a number where a spreadsheet stored one.
const tidy = cell => {
    if (typeof cell === "number") return cell;
    const text = (cell ?? "").trim();
    // Database dumps write NULL for a blank.
    if (text === "NULL" || text === "\\N") return "";
    // Exports guard phones and formula-like text as ="0803" or '+234.
    return /^="([^"]*)"$/.exec(text)?.[1] ?? text.replace(/^'(?=[-+=@]|\d+$)/, "");
};

export const tooManyColumns = () =>
    new Refusal("importTooManyColumns", { limit: IMPORT_LIMITS.columns });

export const tooManyRows = () => new Refusal("importTooManyRows", { limit: IMPORT_LIMITS.rows });

/**
 * Gathers the filled rows of one file's sheets, and refuses the file as soon as it passes a limit.
 * A row is `{ line, cells, width }`, where `width` also counts the blank cells at its end.
 */
export const createRowCollector = () => {
    const used = { rows: 0, cells: 0, characters: 0 };
    return (sheet, line, rawCells) => {
        if (line > LAST_LINE) throw tooManyRows();
        let filled = rawCells.length;
        while (filled > 0 && tidy(rawCells[filled - 1]) === "") filled -= 1;
        if (filled === 0) return;
        if (filled > IMPORT_LIMITS.columns) throw tooManyColumns();
        const cells = Array.from({ length: filled }, (_, index) => tidy(rawCells[index]));
        used.rows += 1;
        used.cells += filled;
        for (const cell of cells) used.characters += cell.length ?? 0;
        if (used.rows > IMPORT_LIMITS.rows + IMPORT_LIMITS.headerRows) throw tooManyRows();
        if (used.cells > IMPORT_LIMITS.cells || used.characters > IMPORT_LIMITS.characters) {
            throw new Refusal("importTooMuchData");
        }
        sheet.rows.push({ line, cells, width: rawCells.length });
    };
};

/** A sheet's rows in runs short enough to handle between two frames. */
export const inRuns = rows => slicesOf(rows, 200);
