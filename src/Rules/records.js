import * as v from "valibot";
import { CURRENCIES } from "./currencies.js";
import { isTimeZone } from "./dates.js";
import * as f from "./fields.js";
import { LIMITS } from "./limits.js";

// The editable records ("rows"): the fields that people may set, and what a new one starts with.

const shortText = f.optionalText(LIMITS.name);
const longText = f.optionalText(LIMITS.text);
const notes = f.optionalText(LIMITS.notes);

export const businessFields = {
    name: f.name,
    currency: v.picklist(CURRENCIES, "badCurrency"),
    taxRate: f.rate,
    country: v.pipe(v.string("badCountry"), v.regex(/^[A-Z]{2}$/, "badCountry")),
    timeZone: v.pipe(v.string("badTimeZone"), v.check(isTimeZone, "badTimeZone")),
    pricesIncludeTax: v.boolean(),
    cashiersKeepBook: v.boolean(),
    address: longText,
    phone: shortText,
    taxNumber: shortText,
    receiptFooter: longText,
};

export const newBusiness = v.object({
    name: businessFields.name,
    currency: businessFields.currency,
    taxRate: businessFields.taxRate,
    country: businessFields.country,
    timeZone: businessFields.timeZone,
    pricesIncludeTax: v.optional(v.boolean(), false),
    locationName: f.name,
});

export const namedFields = { name: f.name, archived: v.boolean() };

export const productFields = {
    name: f.name,
    sku: f.requiredText(LIMITS.code),
    barcode: f.optionalText(LIMITS.code),
    categoryId: v.nullable(f.id),
    unit: f.optionalText(20),
    cost: f.amount,
    price: f.amount,
    taxable: v.boolean(),
    reorderLevel: f.qty,
    tracksExpiry: v.boolean(),
    photoId: v.nullable(f.id),
    archived: v.boolean(),
};

export const contactFields = {
    name: f.name,
    person: shortText,
    phone: shortText,
    phone2: shortText,
    email: v.pipe(
        f.optionalText(254),
        v.check(text => text === null || /^[^\s@]+@[^\s@]+$/.test(text), "badEmail"),
    ),
    address: longText,
    area: shortText,
    taxNumber: shortText,
    notes,
    creditLimit: v.nullable(f.amount),
    termsDays: v.nullable(
        v.pipe(
            v.number("badTerms"),
            v.integer("badTerms"),
            v.check(days => days >= 0 && days <= LIMITS.termsDays, "badTerms"),
        ),
    ),
    archived: v.boolean(),
};

export const orderFields = {
    number: f.requiredText(40),
    supplierId: f.id,
    locationId: f.id,
    lines: v.pipe(
        f.lines({ productId: f.id, name: f.name, qty: f.positiveQty, unitCost: f.amount }),
        v.check(all => new Set(all.map(l => l.productId)).size === all.length, "repeatedLine"),
    ),
    expectedDate: v.nullable(f.date),
    status: v.picklist(["draft", "sent", "cancelled"]),
};

export const expenseFields = {
    locationId: f.id,
    category: f.name,
    amount: f.positiveAmount,
    date: f.date,
    method: f.method,
    note: notes,
    photoId: v.nullable(f.id),
    archived: v.boolean(),
};

/** Text fields that were never filled in are simply absent. */
const DEFAULTS = {
    business: { plan: "free", pricesIncludeTax: false, cashiersKeepBook: false },
    product: { cost: 0, taxable: true, reorderLevel: 0, tracksExpiry: false },
    order: { status: "draft", received: {} },
    expense: { method: "cash" },
};

/** When a field was last set. Only edited fields carry a stamp, and any edit beats a stand-in. */
const stampOf = (row, field) => row.stamps?.[field] ?? (row.standIn ? 0 : row.createdAt);

/**
 * The contact that a document names, for as long as the real one is refused or has not arrived, so
 * that what they owe is listed on every device.
 */
export const standInFor = ({ contactId, contactName, number, party, at }) => ({
    kind: "contact",
    id: contactId,
    patch: { kind: party, name: contactName ?? number, standIn: true },
    at,
});

/** A row takes its stand-in's place, and keeps what people have changed on that meanwhile. */
const replaceStandIn = (standIn, row) => {
    const { stamps = {} } = standIn;
    const edited = Object.fromEntries(Object.keys(stamps).map(field => [field, standIn[field]]));
    return { ...row, ...edited, stamps, updatedAt: Math.max(row.updatedAt, standIn.updatedAt) };
};

/** Lays an edit over a row, field by field; the later stamp wins. Without a row it makes one. */
export const applyEdit = (row, edit) => {
    const { kind, id, patch, at, isNew } = edit;
    if (!row) return { id, ...DEFAULTS[kind], ...patch, createdAt: at, updatedAt: at };
    if (row.standIn && isNew) return replaceStandIn(row, applyEdit(null, edit));
    const next = { ...row, stamps: { ...row.stamps }, updatedAt: Math.max(row.updatedAt, at) };
    for (const [field, value] of Object.entries(patch)) {
        if (at < stampOf(row, field)) continue;
        next[field] = value;
        next.stamps[field] = at;
    }
    return next;
};

/** An edit that follows from other records, and so always takes effect. */
export const derivedEdit = (kind, id, patch, at) => ({ kind, id, patch, at, derived: true });

/** The stamp with which an edit meets its row. */
export const effectiveStamp = (row, edit) =>
    edit.derived && row
        ? Math.max(edit.at, ...Object.keys(edit.patch).map(field => stampOf(row, field)))
        : edit.at;

export const orderStatus = ({ status, lines, received }) => {
    const arrived = line => received[line.productId] ?? 0;
    if (lines.every(line => arrived(line) >= line.qty)) return "received";
    return status !== "cancelled" && lines.some(line => arrived(line) > 0) ? "partial" : status;
};
