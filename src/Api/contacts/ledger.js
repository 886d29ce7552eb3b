import { accountOf } from "../../Database/contacts/accounts.js";
import { writtenOffOf } from "../../Database/contacts/writeOffs.js";
import { sum } from "../../Rules/arithmetic.js";
import { ageing } from "../../Rules/contacts/ledger.js";
import { addDays } from "../../Rules/dates.js";
import { wordsOf } from "../../Rules/search.js";
import { PAGE, paged, searched } from "../paging.js";
import { accountOn, aged, standingOn } from "./balances.js";
import { accountsIn, getAccount, readAccount, visible } from "./contacts.js";
import { countedBack, lineMatches, linesOf, readEntries, withFacts } from "./lines.js";

const invoiceOf = table => `CASE ${table}.kind WHEN 'delivery' THEN
    (SELECT body ->> 'invoiceNumber' FROM documents WHERE id = ${table}.id) END AS invoiceNumber`;

/** Oldest first: `{ id, kind, number, invoiceNumber, date, due, amount, open }`. */
export const listOpenBills = async (shop, contactId) =>
    shop.db.all(
        `SELECT *, ${invoiceOf("bills")} FROM bills WHERE accountId = ? ORDER BY date, at, id`,
        [(await getAccount(shop, contactId)).id],
    );

const duesOf = (db, accountId) =>
    db.all("SELECT due, sum(open) AS open FROM bills WHERE accountId = ? GROUP BY due", [
        accountId,
    ]);

/**
 * The account with its `ageing`, `overdue`, `creditLeft` (null without a limit), and what is
 * `writtenOff` and could still be recovered.
 */
export const getStanding = async (shop, contactId) => {
    const account = await getAccount(shop, contactId);
    const limit = account.creditLimit ?? null;
    const [dues, losses] = await Promise.all([
        duesOf(shop.db, account.id),
        writtenOffOf(shop.db, account.id),
    ]);
    return {
        ...account,
        ...aged(ageing(dues, shop.today())),
        creditLeft: limit === null ? null : limit - account.balance,
        writtenOff: sum(losses, loss => loss.open),
    };
};

/** `{ owed, overdue, ageing }` over all customers or suppliers, or one `area`'s, today or on a `date`. */
export const getOwed = async (shop, kind, { area, date = shop.today() } = {}) => {
    if (date < shop.today())
        return aged(ageing((await standingOn(shop, { kind, area, date })).dues, date));
    const { sql, params } = accountsIn(shop, { kind, area });
    const query = area
        ? `SELECT due, sum(open) AS open FROM bills
            WHERE accountId IN (SELECT id FROM contacts WHERE ${sql}) GROUP BY due`
        : "SELECT due, open FROM dues WHERE party = ?";
    return aged(ageing(await shop.db.all(query, params), date));
};

/** One turn at the database, so that the balance at a period's end and its entries come from the same moment. */
const readPeriod = (shop, contactId, { from, to, limit }) =>
    shop.db.transaction(async tx => {
        const [holder, members] = await Promise.all([
            readAccount(tx, contactId),
            accountOf(tx, contactId),
        ]);
        const account = visible(shop, holder);
        const end = to < shop.today() ? await accountOn(tx, account.id, to) : null;
        const period = { from, to: end ? to : null, limit };
        const entries = await readEntries(tx, members, period);
        return { account, entries, closing: (end ?? account).balance, bills: end?.bills };
    });

/** The lines of an account's `count` latest entries, newest first, with the running `balance`. */
export const listLatestLines = async (shop, contactId, count) => {
    const { entries, closing } = await readPeriod(shop, contactId, { limit: count });
    return linesOf(await withFacts(shop, countedBack(entries, closing)));
};

/** `account`, `closing`, and what is `owed`, with its `ageing`, on the period's last day, `agedOn`. */
const endOf = async (shop, { account, closing, bills }, to) => {
    const agedOn = bills ? to : shop.today();
    const open = bills ?? (await duesOf(shop.db, account.id));
    return { account, closing, agedOn, ...aged(ageing(open, agedOn)) };
};

/** A period's end, as above, and its `lines`, oldest first, with the running `balance` from its `opening`. */
export const getStatement = async (shop, contactId, { from, to } = {}) => {
    const period = await readPeriod(shop, contactId, { from, to });
    const end = await endOf(shop, period, to);
    const entries = countedBack(period.entries, period.closing);
    const lines = linesOf(await withFacts(shop, entries)).reverse();
    return { ...end, opening: entries.at(-1)?.before ?? period.closing, lines };
};

/** All of `getStatement` but its lines. */
export const getStatementSummary = async (shop, contactId, { from, to } = {}) => {
    const end = await endOf(shop, await readPeriod(shop, contactId, { to, limit: 0 }), to);
    const before = from && (await accountOn(shop.db, end.account.id, addDays(from, -1)));
    return { ...end, opening: before?.balance ?? 0 };
};

/** A page of the lines of `{ contactId, from, to }`'s statement, newest first, or of those that `query` finds. */
export const listStatementLines = async (shop, { contactId, from, to, query, ...page }) => {
    const words = wordsOf(query ?? "");
    // A line's balance is counted back from the period's end, so the entries above a page are read too.
    const limit = words.length > 0 ? undefined : (page.offset ?? 0) + (page.limit ?? PAGE) + 1;
    const period = await readPeriod(shop, contactId, { from, to, limit });
    const entries = countedBack(period.entries, period.closing);
    const read = ({ offset, limit: size }) => withFacts(shop, entries.slice(offset, offset + size));
    if (words.length > 0)
        return searched(page, read, own => linesOf(own).filter(line => lineMatches(line, words)));
    const { items, next } = await paged(page, read);
    return { items: linesOf(items), next };
};

/** The bills that a credit names, as `{ id, kind, number, invoiceNumber, date, amount: its share }`. */
export const listSettledBills = (shop, documentId) =>
    shop.db.all(
        `SELECT bill.id, entries.kind, entries.number, ${invoiceOf("entries")}, entries.date,
            share.value ->> 'amount' AS amount
        FROM documents AS own, json_each(own.body, '$.settles') AS share
        CROSS JOIN documents AS bill ON bill.id = share.value ->> 'id'
        CROSS JOIN entries ON entries.contactId = share.value ->> 'contactId'
            AND entries.date = bill.date AND entries.id = bill.id
        WHERE own.id = ? ORDER BY share.key`,
        [documentId],
    );

/** How much written-off debt a payment has recovered. */
export const getRecovered = async (shop, { id, contactId }) => {
    const sql = `SELECT amount FROM recoveries WHERE id = ?
        AND accountId = (SELECT coalesce(rootId, id) FROM contacts WHERE id = ?)`;
    return (await shop.db.get(sql, [id, contactId ?? null]))?.amount ?? 0;
};
