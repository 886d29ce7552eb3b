import { ALL_TIME } from "../../Rules/dates.js";
import { flatMapped } from "../../Rules/lists.js";
import { entriesOf } from "../../Rules/records/effects.js";
import { IN_LIST, list } from "../connection.js";
import { groupBy } from "../groupBy.js";

const rowOf = entry => [
    ...[entry.contactId, entry.date, entry.at, entry.id, entry.kind, entry.number, entry.amount],
    entry.due,
    entry.shares ? list(entry.shares) : null,
    entry.beyond ?? null,
    entry.noRecovery ? 1 : null,
    entry.paid ?? null,
    entry.reverses ?? null,
    entry.mistake ? 1 : null,
];

/** The pages of a first sync leave their accounts to be worked out once, at its end. */
export const waitsForHistory = ({ meta, isLocal }) => !meta.historyReady && !isLocal;

export const postEntries = async (change, docs, sign) => {
    const entries = flatMapped(docs, entriesOf);
    if (sign > 0) {
        if (!change.isRebuilding && !waitsForHistory(change))
            for (const entry of entries) change.entries.push(entry);
        return change.tx.runValues("INSERT INTO entries", entries.map(rowOf));
    }
    for (const { contactId, date, at, id } of entries) {
        const sql = "DELETE FROM entries WHERE contactId = ? AND date = ? AND at = ? AND id = ?";
        await change.tx.run(sql, [contactId, date, at, id]);
        change.accounts.add(contactId);
    }
};

const entriesIn = ({ accountId, contactId, party, entries }) =>
    JSON.parse(entries).map(row => {
        const [
            date,
            at,
            id,
            kind,
            number,
            amount,
            due,
            shares,
            beyond,
            noRecovery,
            reverses,
            mistake,
        ] = row;
        return {
            accountId,
            contactId,
            party,
            date,
            at,
            id,
            kind,
            number,
            amount,
            due,
            shares,
            beyond,
            noRecovery,
            reverses,
            mistake,
        };
    });

/** A Map from each of these accounts that has entries up to `date`, to those entries. */
export const entriesByAccount = async (db, accountIds, date = ALL_TIME.to) => {
    // Each column of each row costs a driver more than parsing does, so a contact's entries come as one.
    const rows = await db.all(
        `SELECT coalesce(rootId, id) AS accountId, id AS contactId, kind AS party,
            (SELECT json_group_array(json_array(date, at, id, kind, number, amount, due, json(shares),
                beyond, noRecovery, reverses, mistake))
            FROM entries WHERE contactId = contacts.id AND date <= ?) AS entries
        FROM contacts WHERE (id ${IN_LIST} AND rootId IS NULL) OR rootId ${IN_LIST}`,
        [date, list(accountIds), list(accountIds)],
    );
    return groupBy(flatMapped(rows, entriesIn), entry => entry.accountId);
};
