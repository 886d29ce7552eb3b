import { IN_LIST, LIMIT, list } from "../../Database/connection.js";
import { accountOf } from "../../Database/contacts/accounts.js";
import { byPerson } from "../../Database/counter/people.js";
import { NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf } from "../../Database/rows.js";
import { ONE, scale } from "../../Rules/arithmetic.js";
import { reaches } from "../../Rules/business/roles.js";
import { searchText, wordsOf } from "../../Rules/search.js";
import { IS_REVERSED, statusAdder, WRITTEN_OFF } from "../documents.js";
import { PAGE, paged, pagedSql, rangeOf } from "../paging.js";
import { visible } from "./contacts.js";
import { lineMatches, paidDownOf, readEntries } from "./lines.js";

const KINDS = {
    customer: { bought: "sale", returned: "return" },
    supplier: { bought: "delivery", returned: "supplierReturn" },
};

const SEARCHED_AT_ONCE = 200;

/** The SQL condition for an account's documents of one kind in a period; the kind is bound last. */
export const historyScope = async (shop, { contactId, ...period }) => {
    const {
        id: accountId,
        kind,
        contactIds: ids,
    } = visible(shop, await accountOf(shop.db, contactId));
    const maker = byPerson(shop.can("seeAllSales") ? null : shop.personId);
    return {
        ...KINDS[kind],
        accountId,
        sql: `contactId IN (${ids.map(() => "?")}) AND date BETWEEN ? AND ? AND ${maker.sql} AND kind = ?`,
        params: [...ids, ...rangeOf(period), ...maker.params],
    };
};

export const BY_CONTACT = "documents INDEXED BY documentsByContact";

/** A line of a sale or delivery, with the `price` of one unit or one pack of it. */
export const tradedLine = ({ name, qty, pack, unit, unitPrice, unitCost, amount }) => {
    const price = unitPrice ?? unitCost ?? (qty > 0 ? scale(amount, pack?.size ?? ONE, qty) : 0);
    return { name, qty, pack, unit, price };
};

/**
 * A page of the items that `keep(rows)` makes of what `read({ offset, limit })` gives. Its `next` counts
 * the rows that were looked at, so a further page carries on from there.
 */
const searched = async ({ offset = 0, limit = PAGE }, read, keep) => {
    const items = [];
    let next = offset;
    while (next !== null && items.length < limit) {
        const rows = await read({ offset: next, limit: SEARCHED_AT_ONCE });
        items.push(...(await keep(rows)));
        next = rows.length === SEARCHED_AT_ONCE ? next + SEARCHED_AT_ONCE : null;
    }
    return { items, next };
};

/** The documents that `words` find by their numbers, or by a product, whose lines are then `found`. */
const withWords = async (db, docs, words) => {
    const ids = new Set(docs.flatMap(doc => doc.lines.map(line => line.productId)));
    const rows = await db.all(`SELECT id, search FROM products WHERE id ${IN_LIST}`, [list(ids)]);
    const products = new Map(rows.map(row => [row.id, row.search]));
    const holdsAll = parts => {
        const text = searchText(parts);
        return words.every(word => text.includes(word));
    };
    return docs.flatMap(({ lines, ...doc }) => {
        const found = lines.filter(line => holdsAll([line.name, products.get(line.productId)]));
        const isFound = found.length > 0 || holdsAll([doc.number, doc.invoiceNumber]);
        return isFound ? [{ ...doc, found: found.map(tradedLine) }] : [];
    });
};

/**
 * A page of `{ contactId, from, to, query }`'s sales or deliveries, newest first, voided ones included:
 * `{ id, kind, number, date, total, lineCount, invoiceNumber, open, reversed, status }`.
 */
export const listHistory = async (shop, options) => {
    const { sql, params, bought, accountId } = await historyScope(shop, options);
    const words = wordsOf(options.query ?? "");
    // Each column of each row costs a driver more than the search does, so a row comes as one.
    const query = `SELECT json_array(id, number, date, total, json_array_length(body, '$.lines'), open,
            due, ${IS_REVERSED}, ${WRITTEN_OFF}, ${bought === "delivery" ? "body ->> 'invoiceNumber'" : "NULL"}
            ${words.length > 0 ? ", body -> 'lines'" : ""}) AS body
        FROM ${BY_CONTACT} LEFT JOIN (SELECT id, open, due FROM bills WHERE accountId = ?) USING (id)
        WHERE ${sql} ORDER BY date DESC, at DESC`;
    const values = [accountId, ...params, bought];
    const addStatus = statusAdder(shop);
    const itemOf = row => {
        const [id, number, date, total, lineCount, open, due, ...rest] = bodyOf(row);
        const [reversed, writtenOff, invoiceNumber, lines] = rest;
        const doc = { id, kind: bought, number, date, total, lineCount, due, invoiceNumber, lines };
        return addStatus(doc, { reversed, open, writtenOff });
    };
    if (words.length === 0) return pagedSql(shop.db, options, query, values, itemOf);
    return searched(
        options,
        ({ offset, limit }) =>
            shop.db.all(`${query} ${LIMIT} OFFSET ?`, [...values, limit, offset]),
        rows => withWords(shop.db, rows.map(itemOf), words),
    );
};

/** Their `count`, and their `total` less returns. Voids do not count. */
export const getHistoryTotals = async (shop, options) => {
    const { sql, params, bought, returned } = await historyScope(shop, options);
    const query = `SELECT count(*) AS count, coalesce(sum(total), 0) AS total
        FROM ${BY_CONTACT} WHERE ${sql} AND ${NOT_REVERSED}`;
    const all = await shop.db.get(query, [...params, bought]);
    const back = await shop.db.get(query, [...params, returned]);
    return { count: all.count, total: all.total - back.total, returned: back.total };
};

/**
 * A page of `{ contactId, from, to, query }`'s payments, write-offs and notes, newest first, as lines.
 * What was paid at the till on a credit sale is among them.
 */
export const listAccountPayments = async (shop, options) => {
    const account = visible(shop, await accountOf(shop.db, options.contactId));
    const where = "(kind IN ('payment', 'writeOff', 'note') OR paid > 0)";
    const read = page => readEntries(shop, shop.db, account, { ...options, ...page, where });
    const lineOf = entry => (entry.paid ? paidDownOf(entry) : entry);
    const words = wordsOf(options.query ?? "");
    if (words.length === 0) return paged(options, read, lineOf);
    return searched(options, read, rows =>
        rows.map(lineOf).filter(line => lineMatches(line, words)),
    );
};

/** Why this member's purchase history is only a part: "ownSales", "ownLocations" or null. */
export const historyGap = async shop => {
    if (!shop.can("seeAllSales")) return "ownSales";
    return shop.allLocations.every(({ id }) => reaches(shop.member, id)) ? null : "ownLocations";
};
