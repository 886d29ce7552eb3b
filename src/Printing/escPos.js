import ReceiptPrinterEncoder from "@point-of-sale/receipt-printer-encoder";
import { linesOf } from "../Paper/typeset.js";

/** Every printer has this many dots to a letter of its first font. */
const DOTS_PER_COLUMN = 12;
/** A long receipt is drawn in parts, so that no picture is large and the till stays responsive. */
const ROWS_PER_PICTURE = 16;
/** A picture is sent in bands that fit a small printer's memory. */
const BAND_DOTS = 48;
/** Thin strokes are drawn grey, and must still print. */
const LIGHTEST_INK = 170;

const PLAIN_SIGNS = [
    [/[\u00a0\u2009\u202f]/g, " "],
    [/[·–—−]/g, "-"],
    [/[‘’]/g, "'"],
    [/[“”]/g, '"'],
    [/×/g, "x"],
];
// Printers disagree about every other character, whatever code page they are asked for. Nothing here
// can start a command.
const PRINTABLE = /^[ -~\n]*$/;

const plain = (text = "") => PLAIN_SIGNS.reduce((so, [sign, by]) => so.replace(sign, by), text);

/** The rows in ASCII, or null if that would garble any of them. */
const inAscii = rows => {
    const changed = rows.map(row => ({ ...row, text: plain(row.text), value: plain(row.value) }));
    return changed.every(row => PRINTABLE.test(row.text + row.value)) ? changed : null;
};

const newEncoder = (columns = 32) =>
    new ReceiptPrinterEncoder({
        columns,
        newline: "\n",
        imageMode: "raster",
        feedAfterBlock: false,
        // This brings the last line past the tear bar of a printer that has no cutter.
        feedBeforeCut: 4,
    });

const asText = (rows, columns) => {
    const encoder = newEncoder(columns);
    for (const row of rows) {
        encoder.bold(Boolean(row.strong)).height(row.large ? 2 : 1);
        for (const line of linesOf(row, columns)) encoder.line(line);
    }
    return encoder.bold(false).height(1).encode();
};

/** One band of a black and white picture, as the RGBA that the encoder takes, exactly `width` wide. */
const bandOf = (picture, top, width) => {
    const height = Math.min(BAND_DOTS, picture.height - top);
    const data = new Uint8Array(width * height * 4).fill(255);
    const ink = LIGHTEST_INK << (picture.depth - 8);
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < Math.min(width, picture.width); x++) {
            const shade = picture.data[((top + y) * picture.width + x) * picture.channels];
            if (shade < ink) data.fill(0, (y * width + x) * 4, (y * width + x) * 4 + 3);
        }
    }
    return { data, width, height };
};

const sendAsPictures = async (rows, { columns, draw, send }) => {
    const width = columns * DOTS_PER_COLUMN;
    for (let first = 0; first < rows.length; first += ROWS_PER_PICTURE) {
        const picture = await draw(rows.slice(first, first + ROWS_PER_PICTURE), width);
        for (let top = 0; top < picture.height; top += BAND_DOTS)
            await send(
                newEncoder(columns)
                    .image(bandOf(picture, top, width))
                    .encode(),
            );
    }
};

/**
 * Prints one slip from `parts`, each a list of a roll's rows, on paper of `columns` letters. Rows that
 * cannot go as text are given to `draw(rows, dots)` for their pixels. The bytes go to `send`.
 */
export const sendSlip = async (parts, printer) => {
    const { columns, send } = printer;
    await send(newEncoder().initialize().encode());
    for (const rows of parts) {
        const ascii = inAscii(rows);
        await (ascii ? send(asText(ascii, columns)) : sendAsPictures(rows, printer));
    }
    await send(newEncoder().cut("partial").encode());
};

export const drawerPulse = () => newEncoder().pulse().encode();

/**
 * A printer that lost its link inside a band still waits for the rest, and would take the next slip's
 * first bytes as dots and its dots as commands. Zeros fill that band with white, and are otherwise ignored.
 */
export const afterDrop = columns => new Uint8Array((columns * DOTS_PER_COLUMN * BAND_DOTS) / 8);
