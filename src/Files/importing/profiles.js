import contacts from "./contacts/profile.js";
import products from "./products/profile.js";

/**
 * What differs between importing contacts and products. A profile has:
 * - `fields` that a column can hold, the `repeatable` ones that several may feed, and its `nameFields`
 * - `recognise(heading)` and `headerScore(cells)`, which find the header
 * - `arrange(columns, job, body)`, which gives the columns their fields and may raise questions
 * - `conventions` by field, and perhaps `suggest` (see conventions.js)
 * - `createReader(layout, job)`, with `read(row, above)` for an entry and `nameOf(row)`
 * - `match(reading, job)`, a generator that compares the entries with what the shop has
 */
export const PROFILES = { customer: contacts, supplier: contacts, product: products };
