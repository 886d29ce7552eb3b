import { normalisePhone } from "../../Rules/contacts/phones.js";
import { fold } from "../../Rules/search.js";
import { need } from "../act.js";
import { accountsIn, CONTACT_COLUMNS, contactOf } from "./contacts.js";
import { pagedSql } from "../paging.js";

const MOST_LOOKALIKES = 5;

// Spelled as in the indexes on them, which SQLite uses only for the very same expression.
const PHONE = "body ->> 'phone'";
const SECOND_PHONE = "body ->> 'phone2'";

/**
 * Other accounts of the kind, archived ones too, that have this name or one of these phones, or that
 * hold a merged contact who has.
 */
export const findLookalikes = async (shop, { id, kind, name, phone, phone2 }) => {
    const phones = [phone, phone2].map(one => normalisePhone(one, shop.business.country) || null);
    const { sql, params } = accountsIn(shop, { kind });
    const rows = await shop.db.all(
        `SELECT ${CONTACT_COLUMNS} FROM (
            SELECT DISTINCT coalesce(rootId, id) AS accountId FROM contacts WHERE key IN (
                SELECT key FROM contacts WHERE kind = ? AND archived IN (0, 1) AND sortName = ?
                UNION SELECT key FROM contacts WHERE ${PHONE} IN (?, ?)
                UNION SELECT key FROM contacts WHERE ${SECOND_PHONE} IN (?, ?)))
        CROSS JOIN contacts ON id = accountId WHERE ${sql} AND id IS NOT ? LIMIT ${MOST_LOOKALIKES}`,
        [kind, fold((name ?? "").trim()), ...phones, ...phones, ...params, id ?? null],
    );
    return rows.map(contactOf);
};

/** A page of the contacts that share a name or a phone with another, each next to its like. */
export const listDuplicates = async (shop, options) => {
    need(shop, "editContacts");
    const sql = `WITH marks AS (
            SELECT DISTINCT contacts.key AS own, mark.value AS mark
            FROM contacts, json_each(json_array(sortName, ${PHONE}, ${SECOND_PHONE})) AS mark
            WHERE kind = ? AND archived = 0 AND +rootId IS NULL AND mark.value <> ''),
        shared AS (SELECT own, mark, count(*) OVER (PARTITION BY mark) AS holders FROM marks)
        SELECT ${CONTACT_COLUMNS} FROM shared CROSS JOIN contacts ON key = own
        WHERE holders > 1 GROUP BY own ORDER BY min(mark), sortName`;
    return pagedSql(shop.db, options, sql, [options.kind], contactOf);
};

/** The contacts that were merged straight into this one, each of which can be parted again. */
export const listMergedIn = async (shop, id) => {
    const sql = `SELECT ${CONTACT_COLUMNS} FROM contacts WHERE mergedInto = ? ORDER BY sortName`;
    return (await shop.db.all(sql, [id])).map(contactOf);
};
