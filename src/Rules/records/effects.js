import { DOCUMENTS } from "./registry.js";

// What follows from a document, by its kind's own module. A partial copy carries its effects instead.

const NONE = Object.freeze([]);

const effect = name => doc => (doc.partial ? doc[name] : DOCUMENTS[doc.kind][name]?.(doc)) ?? NONE;

export const movementsOf = effect("movements");

/** Ledger entries. Positive raises the balance. */
export const entriesOf = effect("entries");

/** What it adds to day totals: rows of `{ date, locationId, measure, key, amount }`. */
export const totalsOf = effect("totals");

const ownLinks = effect("links");

/** The ids under which rules look a document up: what it fills, returns, clears, replaces or reverses. */
export const linksOf = doc => (doc.reverses ? [doc.reverses] : ownLinks(doc));
