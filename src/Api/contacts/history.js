import { IN_LIST, list } from "../../Database/connection.js";
import { accountOf } from "../../Database/contacts/accounts.js";
import { byPerson } from "../../Database/counter/people.js";
import { NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf } from "../../Database/rows.js";
import { searchPage } from "../../Database/search.js";
import { ONE, scale } from "../../Rules/arithmetic.js";
import { reaches } from "../../Rules/business/roles.js";
import { holdsAll, wordsOf } from "../../Rules/search.js";
import { IS_REVERSED, statusAdder, WRITTEN_OFF } from "../documents.js";
import { paged, pagedJson, rangeOf, searched } from "../paging.js";
import { visible } from "./contacts.js";
import { lineMatches, paidDownOf, readEntries, withFacts } from "./lines.js";

const KINDS = {
    customer: { bought: "sale", returned: "return" },
    supplier: { bought: "delivery", returned: "supplierReturn" },
};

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

/** Gives a function that tells whether `words` find a line, by its own name or by its product today. */
const lineFinder = async (db, words) => {
    const search = { table: "products", index: "productSearch", columns: "id", where: "1" };
    const terms = words.map(word => [word]);
    const all = { offset: 0, limit: -1 };
    const found = await searchPage(db, { ...search, params: [], terms, orderBy: "key" }, all);
    const ids = new Set(found.map(({ id }) => id));
    return ({ productId, name }) => ids.has(productId) || holdsAll([name], words);
};

/**
 * A page of `{ contactId, from, to, query }`'s sales or deliveries, newest first, voided ones included:
 * `{ id, kind, number, date, total, lineCount, invoiceNumber, open, reversed, status }`. A `query` finds
 * them by their numbers, or by a product, whose lines are then `found`.
 */
export const listHistory = async (shop, options) => {
    const { sql, params, bought, accountId } = await historyScope(shop, options);
    const words = wordsOf(options.query ?? "");
    // Each column of each row costs a driver more than the search does, so a row comes as one.
    const itemsIn =
        from => `SELECT json_array(id, number, date, total, json_array_length(body, '$.lines'),
            open, due, ${IS_REVERSED}, ${WRITTEN_OFF},
            ${bought === "delivery" ? "body ->> 'invoiceNumber'" : "NULL"}) AS body
        FROM ${from} LEFT JOIN (SELECT id, open, due FROM bills WHERE accountId = ?) USING (id)`;
    const addStatus = statusAdder(shop);
    const itemOf = row => {
        const [id, number, date, total, lineCount, open, due, reversed, writtenOff, invoiceNumber] =
            row;
        const doc = { id, kind: bought, number, date, total, lineCount, due, invoiceNumber };
        return addStatus(doc, { reversed, open, writtenOff });
    };
    const newestFirst = "ORDER BY date DESC, at DESC";
    if (words.length === 0) {
        const query = `${itemsIn(BY_CONTACT)} WHERE ${sql} ${newestFirst}`;
        return pagedJson(shop.db, options, query, [accountId, ...params, bought], itemOf);
    }

    const isFound = await lineFinder(shop.db, words);
    const { ids } = await shop.db.get(
        `SELECT json_group_array(id) AS ids FROM (SELECT id FROM ${BY_CONTACT} WHERE ${sql} ${newestFirst})`,
        [...params, bought],
    );
    const all = JSON.parse(ids);
    const keep = async batch => {
        const stored = await shop.db.all(`SELECT body FROM documents WHERE id ${IN_LIST}`, [
            list(batch),
        ]);
        const found = new Map();
        for (const { id, number, invoiceNumber, lines } of stored.map(bodyOf)) {
            const own = lines.filter(isFound).map(tradedLine);
            if (own.length > 0 || holdsAll([number, invoiceNumber], words)) found.set(id, own);
        }
        if (found.size === 0) return [];
        const rows = await shop.db.all(
            `${itemsIn("documents")} WHERE id ${IN_LIST} ${newestFirst}`,
            [accountId, list(found.keys())],
        );
        return rows
            .map(bodyOf)
            .map(itemOf)
            .map(item => ({ ...item, found: found.get(item.id) }));
    };
    return searched(options, ({ offset, limit }) => all.slice(offset, offset + limit), keep);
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
    const read = async page =>
        withFacts(shop, await readEntries(shop.db, account, { ...options, ...page, where }));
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
