import * as v from "valibot";
import { isDate } from "./dates.js";
import { LIMITS } from "./limits.js";
import { messages } from "../Messages/index.js";
import { METHOD_ID } from "./money/methods.js";
import { Refusal } from "./Refusal.js";

// Each check's message is a code in src/Messages.

export const id = v.pipe(v.string("required"), v.regex(/^[\w-]{1,64}$/));

/** Also admits the derived ids of ids.js. */
export const recordId = v.pipe(v.string("required"), v.regex(/^[\w.:-]{1,100}$/));

export const maybe = schema => v.nullish(schema, null);

export const requiredText = limit =>
    v.pipe(v.string("required"), v.trim(), v.nonEmpty("required"), v.maxLength(limit, "tooLong"));

/** Blank is stored as null. */
export const optionalText = limit =>
    v.nullable(
        v.pipe(
            v.string(),
            v.trim(),
            v.maxLength(limit, "tooLong"),
            v.transform(text => text || null),
        ),
    );

export const name = requiredText(LIMITS.name);

const whole = (min, max, tooSmall) =>
    v.pipe(
        v.number("required"),
        v.integer(),
        v.minValue(min, tooSmall),
        v.maxValue(max, "tooLarge"),
    );

export const amount = whole(0, LIMITS.amount, "notNegative");
export const positiveAmount = whole(1, LIMITS.amount, "aboveZero");
export const signedAmount = whole(-LIMITS.amount, LIMITS.amount, "tooLarge");
export const qty = whole(0, LIMITS.qty, "notNegative");
export const positiveQty = whole(1, LIMITS.qty, "aboveZero");
export const signedQty = whole(-LIMITS.qty, LIMITS.qty, "tooLarge");
export const counter = whole(0, 2 ** 31 - 1);
export const moment = whole(0, Date.UTC(2900, 0));

export const rate = v.pipe(
    v.number("required"),
    v.integer(),
    v.minValue(0, "badRate"),
    v.maxValue(100_000, "badRate"),
);

export const date = v.pipe(v.string("required"), v.check(isDate, "badDate"));

export const method = v.pipe(v.string("required"), v.regex(METHOD_ID, "required"));

/** An amount for each method that was used. */
export const tenders = v.record(method, amount);

/** True, or left out. */
export const flag = v.optional(v.literal(true));

export const shortText = optionalText(LIMITS.name);
export const longText = optionalText(LIMITS.text);
export const notes = optionalText(LIMITS.notes);

export const party = v.picklist(["customer", "supplier"]);

/** Measures the list before it reads the items, so that an oversized one is refused at once. */
export const list = (item, limit) =>
    v.pipe(v.custom(Array.isArray), v.maxLength(limit, "tooMany"), v.array(item));

export const lines = entries =>
    v.pipe(list(v.strictObject(entries), LIMITS.lines), v.nonEmpty("noLines"));

/** The dated part of a quantity. Whatever the list leaves out is undated stock. */
export const batches = v.optional(
    list(v.strictObject({ expiry: date, qty: positiveQty }), LIMITS.batchesPerLine),
);

export const parse = (schema, input) => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    if (result.success) return result.output;
    const [issue] = result.issues;
    const path = v.getDotPath(issue);
    const known = Object.hasOwn(messages, issue.message);
    const code = known ? issue.message : issue.input === undefined ? "required" : "invalid";
    const limit = typeof issue.requirement === "number" ? issue.requirement : LIMITS.termsDays;
    // A form knows its fields by their own names, whatever the payload wraps them in.
    throw new Refusal(code, { path: path ?? "all", limit }, path?.replace(/^patch\./, ""));
};
