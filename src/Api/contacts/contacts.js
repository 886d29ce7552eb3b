import { linkedDocuments, NOT_REVERSED } from "../../Database/documents.js";
import { bodyOf } from "../../Database/rows.js";
import { sortedContacts } from "../../Database/contacts/contactOrder.js";
import { searchPage, termsOf } from "../../Database/search.js";
import { normalisePhone, phoneSearchForms } from "../../Rules/contacts/phones.js";
import { areaKey } from "../../Rules/contacts/searchText.js";
import { isDate } from "../../Rules/dates.js";
import { checkChosenDate } from "../../Rules/records/time.js";
import { insist } from "../../Rules/Refusal.js";
import { act } from "../act.js";
import { paged } from "../paging.js";
import { saveRow } from "../saving.js";

// Each column of each row costs a driver more than parsing does, so a contact comes as one.
export const CONTACT_COLUMNS = `'[' || body || ',' || coalesce(borrowed, 'null') || ','
    || json_array(balance, oldestDue, rootId) || ']' AS body`;

/**
 * A contact, with its blanks filled from those merged into it. `accountId` differs from `id` for one
 * that is merged into another, which holds the balance.
 */
export const contactOf = stored => {
    const [contact, borrowed, [balance, oldestDue, rootId]] = bodyOf(stored);
    if (borrowed) Object.assign(contact, borrowed);
    contact.balance = balance;
    contact.oldestDue = oldestDue;
    contact.accountId = rootId ?? contact.id;
    return contact;
};

export const readContact = async (db, id) => {
    const stored = await db.get(`SELECT ${CONTACT_COLUMNS} FROM contacts WHERE id = ?`, [
        id ?? null,
    ]);
    return stored ? contactOf(stored) : null;
};

/** The contact that holds `id`'s balance: itself, or the one that it is merged into. */
export const readAccount = async (db, id) => {
    const contact = await readContact(db, id);
    insist(contact, "notFound");
    return contact.accountId === id
        ? contact
        : ((await readContact(db, contact.accountId)) ?? contact);
};

// Staff at an owner's phone must not reach the suppliers that it holds.
const maySee = (shop, kind) => kind !== "supplier" || shop.can("seeSuppliers");

/** The contact, unless whoever is at the counter may not see it. */
export const visible = (shop, contact) => {
    insist(maySee(shop, contact.kind), "notFound");
    return contact;
};

export const getContact = async (shop, id) => {
    const contact = await readContact(shop.db, id);
    return contact && maySee(shop, contact.kind) ? contact : null;
};

export const getAccount = async (shop, id) => visible(shop, await readAccount(shop.db, id));

const withPhones = (fields, { country }) => {
    const clean = phone => phone && normalisePhone(phone, country);
    return { ...fields, phone: clean(fields.phone), phone2: clean(fields.phone2) };
};

const openingIn = async (db, contactId) => {
    const sql = `SELECT body FROM links JOIN documents ON id = documentId
        WHERE targetId = ? AND links.kind = 'opening' AND ${NOT_REVERSED} ORDER BY at DESC`;
    const stored = await db.get(sql, [contactId]);
    return stored ? bodyOf(stored) : null;
};

/** The opening balance in force, as `{ amount, date }`, or null. */
export const getOpening = (shop, contactId) => openingIn(shop.db, contactId);

/**
 * What a contact's form starts from: its own details, with none borrowed, and the `openings` of its
 * account as `{ id, name, opening }`. Those merged into it are there if they have one.
 */
export const getContactToEdit = async (shop, id) => {
    const rows = await shop.db.all(
        "SELECT body FROM contacts WHERE id = ? OR rootId = ? ORDER BY id <> ?, sortName",
        [id, id, id],
    );
    const [contact] = rows.map(bodyOf);
    if (contact?.id !== id) return null;
    const all = [];
    for (const one of rows.map(bodyOf)) {
        all.push({ id: one.id, name: one.name, opening: await getOpening(shop, one.id) });
    }
    const inForce = all.filter(one => one.opening?.amount);
    return {
        contact: visible(shop, contact),
        openings: inForce.length > 0 ? inForce : all.slice(0, 1),
    };
};

/** Creates a contact or, given `id`, edits it. `opening` is an amount of either sign, on `openingDate`. */
export const saveContact = (shop, { opening, openingDate, ...contact }) =>
    saveRow(shop, "saveContact", withPhones(contact, shop.business), async ({ tx }, current) => {
        if (opening === undefined) return null;
        const before = current && (await openingIn(tx, current.id));
        const next = { amount: opening ?? 0, date: openingDate ?? before?.date ?? shop.today() };
        const sameDay = next.amount === 0 || next.date === before?.date;
        if (next.amount === (before?.amount ?? 0) && sameDay) return null;
        insist(!current || shop.historyReady, "stillLoading");
        insist(isDate(next.date), "badDate", {}, "openingDate");
        if (next.amount !== 0) checkChosenDate(shop, next.date, shop.today(), "openingDate");
        const earlier = current ? await linkedDocuments(tx, current.id) : [];
        return { extra: { opening: next, at: (earlier.at(-1)?.at ?? 0) + 1 } };
    });

const FILTERS = {
    all: "archived = 0",
    archived: "archived = 1",
    // An archived contact counts in what is owed, and so is listed there.
    owing: "archived IN (0, 1) AND balance <> 0 AND balance > 0",
    inCredit: "archived IN (0, 1) AND balance <> 0 AND balance < 0",
    unsettled: "archived IN (0, 1) AND balance <> 0",
    overdue: "archived IN (0, 1) AND oldestDue < ?",
};

const SORTS = {
    balance: "balance DESC, sortName",
    overdue: "oldestDue IS NULL, oldestDue, sortName",
};

/** The SQL condition for the accounts of a `kind`, in one `area` or in all. */
export const accountsIn = (shop, { kind, area }) => ({
    sql: `kind = ? AND +rootId IS NULL${area ? " AND area = ?" : ""}`,
    params: [maySee(shop, kind) ? kind : null, ...(area ? [areaKey(area)] : [])],
});

/** Whether there is any contact of a `kind`, even an archived one. */
export const hasContacts = async (shop, kind) => {
    const { sql, params } = accountsIn(shop, { kind });
    return Boolean(await shop.db.get(`SELECT 1 FROM contacts WHERE ${sql} LIMIT 1`, params));
};

/** `filter` is all, owing, overdue, inCredit, unsettled or archived; `sort` is name, balance or overdue. */
export const searchContacts = (shop, options) => {
    const { kind, query, filter = "all", sort } = options;
    const { sql, params } = accountsIn(shop, options);
    const search = {
        table: "contacts",
        index: kind === "supplier" ? "supplierSearch" : "customerSearch",
        columns: CONTACT_COLUMNS,
        where: `${sql} AND ${FILTERS[filter]}`,
        params: filter === "overdue" ? [...params, shop.today()] : params,
        terms: termsOf(query, text => phoneSearchForms(text, shop.business.country)),
        orderBy: SORTS[sort],
    };
    const byIndex = search.orderBy && search.terms.length === 0 && filter !== "archived";
    const fetch = byIndex ? sortedContacts(sort, filter) : searchPage;
    return paged(options, page => fetch(shop.db, search, page), contactOf);
};

const setMerge = (shop, contactId, intoId) =>
    act(shop, "mergeContact", async ({ tx, stamp }) => {
        const contact = await readContact(tx, contactId);
        return { ...stamp({ at: contact?.updatedAt ?? 0, date: "" }), contactId, intoId };
    });

export const mergeContacts = (shop, { fromId, intoId }) => setMerge(shop, fromId, intoId);

export const unmergeContact = (shop, contactId) => setMerge(shop, contactId, null);

/** Notes that a reminder was made, as the contact's `remindedAt`. */
export const noteReminder = (shop, contactId) =>
    act(shop, "remindContact", ({ stamp }) => ({ ...stamp(), contactId }));
