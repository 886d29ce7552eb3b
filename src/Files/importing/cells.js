import { decimalsOf } from "../../Rules/currencies.js";
import { Refusal, insist } from "../../Rules/Refusal.js";
import { createAmountReader, markEvidence } from "../reading/amounts.js";
import { orderEvidence, readDay } from "../reading/days.js";

const SHOWN_CHARACTERS = 60;
const NOTHING = /^(#[A-Z/0]+[!?]|#?n\/a|none|nil|-+)$/i;
// Invisible characters and terminal colours, which would make equal names differ.
const INVISIBLE = /\p{Cc}\[[\d;]*m|[^\P{Cc}\s]|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;
const TOTAL =
    /^((grand|sub|sous|net)[ -]?)?(totals?|sum|summe|jumla)( (owed|due|balance|amount|outstanding|stock|value))? ?:?$/i;

export const shorten = cell => String(cell).slice(0, SHOWN_CHARACTERS);

/** Why a row is left out or changed, as a Refusal's `{ code, params, field, message }`. */
export const reason = (code, params, field) => new Refusal(code, params, field).toJSON();

export const plain = cell => {
    const text = String(cell);
    if (/^[ -~]*$/.test(text)) return NOTHING.test(text) ? "" : text;
    return text.replace(INVISIBLE, "").normalize("NFC").trim();
};

export const oneLine = text => text.replace(/\s+/g, " ");

export const join = (parts, separator) => parts.filter(Boolean).join(separator);

export const isTotal = name => TOTAL.test(name);

/** True or false for a cell that says yes or no, else undefined. */
export const flagOf = cell => {
    if (/^(y|yes|t|true|1(\.0+)?|s[ií]|sim|oui|ja|vrai|wahr|verdadero|✓)$/i.test(cell)) return true;
    return /^(n|no|f|false|0(\.0+)?|non|n[ãa]o|nein|faux|falsch|falso)$/i.test(cell)
        ? false
        : undefined;
};

/** The details that are filled in. A row with letters that were lost in decoding is refused. */
export const filledIn = details => {
    const filled = {};
    for (const field in details) {
        const value = details[field] ?? "";
        insist(!value.includes?.("\ufffd"), "importEncoding", {}, field);
        if (value !== "") filled[field] = value;
    }
    return filled;
};

/** Reads a row's cells by what their columns hold. A cell that cannot be read throws a Refusal. */
export const createCellReader = ({ columns, kind, business: { currency } }) => {
    const readAmount = createAmountReader({ currency, kind });
    const byField = {};
    for (const column of columns) (byField[column.field] ??= []).push(column);

    const columnsOf = field => byField[field] ?? [];
    const cellAt = (cells, column) => cells[column?.at] ?? "";

    const conventionFor = (cell, { convention, field }, evidence) => {
        const waiting = convention === null && evidence(cell)?.length === 2;
        insist(!waiting, "importNeedsAnswer", { value: shorten(cell) }, field);
        return convention ?? evidence(cell)?.[0];
    };

    /** `read(cell, decimalMark)`, or null for a blank. */
    const number = (cells, column, read) => {
        const cell = cellAt(cells, column);
        if (cell === "") return null;
        try {
            return read(cell, conventionFor(cell, column, markEvidence) ?? ".");
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            const tooPrecise = ["numberTooPrecise", "numberNotWhole"].includes(error.code);
            const params = {
                ...error.params,
                decimals: decimalsOf(currency),
                value: shorten(cell),
            };
            throw new Refusal(tooPrecise ? "importTooPrecise" : error.code, params, column.field);
        }
    };

    return {
        columnsOf,
        cellAt,
        number,
        column: field => byField[field]?.[0],
        text: (cells, field) => {
            const cell = cellAt(cells, byField[field]?.[0]);
            return cell === "" ? cell : oneLine(plain(cell));
        },
        all: (cells, field) =>
            columnsOf(field)
                .map(column => cellAt(cells, column))
                .filter(cell => cell !== ""),

        /** With `onRounded`, an amount with too many decimals is rounded and not refused. */
        amount: (cells, column, onRounded) =>
            number(cells, column, (cell, mark) =>
                readAmount(cell, mark, column.heading, onRounded),
            ),

        day(cells, column) {
            const cell = cellAt(cells, column);
            if (plain(cell) === "") return null;
            const day = readDay(cell, conventionFor(cell, column, orderEvidence));
            insist(day, "importNotADate", { value: shorten(cell) }, column.field);
            return day;
        },
    };
};
