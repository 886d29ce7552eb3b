// Sets a roll's rows in lines of a fixed number of columns, as a typewriter would.

const NO_WIDTH = /[\p{Mn}\p{Cf}]/u;
// Indic, Thai and East Asian letters and emoji are up to twice as wide as Latin ones.
const WIDE = /[\u0900-\u1dff\u2600-\u{10ffff}]/u;

const widthOf = text => {
    let width = 0;
    for (const letter of text) width += NO_WIDTH.test(letter) ? 0 : WIDE.test(letter) ? 2 : 1;
    return width;
};

/** Breaks at spaces, and inside a word that is longer than a line. */
const wrapped = (text, columns) =>
    text.split("\n").flatMap(paragraph => {
        const lines = [""];
        const fits = more => widthOf(lines.at(-1) + more) <= columns;
        const add = more => (lines[lines.length - 1] += more);
        for (const word of paragraph.split(" ").filter(Boolean)) {
            if (lines.at(-1) && fits(` ${word}`)) add(" ");
            else if (lines.at(-1)) lines.push("");
            for (const piece of fits(word) ? [word] : word) {
                if (!fits(piece)) lines.push("");
                add(piece);
            }
        }
        return lines;
    });

/** A row's lines, padded with spaces. A value that does not fit beside its label goes beneath it. */
export const linesOf = ({ kind, text, value, centre }, columns) => {
    if (kind === "rule") return ["-".repeat(columns)];
    const spare = line => columns - widthOf(line);
    if (!value)
        return wrapped(text, columns).map(line => " ".repeat(centre ? spare(line) / 2 : 0) + line);
    if (spare(text + value) > 0 && !/\n/.test(text + value))
        return [text + " ".repeat(spare(text + value)) + value];
    const atRight = line => " ".repeat(spare(line)) + line;
    return [...wrapped(text, columns), ...wrapped(value, columns).map(atRight)];
};
