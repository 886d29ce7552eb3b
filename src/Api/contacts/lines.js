import { LIMIT, list } from "../../Database/connection.js";
import { oldestFirst } from "../../Rules/contacts/bills.js";
import { holdsAll } from "../../Rules/search.js";
import { mayOpen } from "../documents.js";
import { inBatches, rangeOf } from "../paging.js";

// A line is a ledger entry as a statement shows it.

/** What a line takes from its document, and where that is in the document. */
const FACTS = {
    partial: "partial",
    userId: "userId",
    staffId: "staffId",
    invoiceNumber: "invoiceNumber",
    reference: "reference",
    method: "method",
    reason: "reason",
    targetKind: "target.kind",
    targetReference: "target.reference",
    firstProductId: "lines[0].productId",
    firstName: "lines[0].name",
    secondName: "lines[1].name",
    tenders: "tenders",
    references: "references",
};

const NAMES = Object.keys(FACTS);
const PATHS = Object.values(FACTS).map(path => `'$.${path}'`);

/** A written debt's words, or a note's. Other reasons are the shop's own business. */
const noteOf = (kind, { reason, firstProductId, firstName, secondName }) => {
    if (kind === "note") return reason;
    return kind === "sale" && !firstProductId && !secondName ? firstName : null;
};

const DOCUMENTS_AT_ONCE = 200;

const addFacts = (shop, entry, values) => {
    const all = {};
    values.forEach((value, n) => (all[NAMES[n]] = value));
    const hidden = !mayOpen(shop, all);
    const facts = hidden ? {} : all;
    return Object.assign(entry, {
        key: entry.id,
        hidden,
        invoiceNumber: facts.invoiceNumber,
        reference: facts.reference ?? facts.targetReference,
        methods: entry.kind === "payment" && !hidden ? [facts.method] : [],
        note: noteOf(entry.kind, facts),
        targetKind: facts.targetKind,
        ...(entry.paid && { tenders: facts.tenders ?? {}, references: facts.references ?? {} }),
    });
};

/** Gives each entry what its document adds. That costs more than the entries do, so it can wait for a sale. */
export const withFacts = (shop, entries) =>
    inBatches(entries, DOCUMENTS_AT_ONCE, async batch => {
        const { facts } = await shop.db.get(
            `SELECT json_group_object(documents.id, json_extract(body, ${PATHS})) AS facts
            FROM json_each(?) AS wanted CROSS JOIN documents ON documents.id = wanted.value`,
            [list(batch.map(entry => entry.id))],
        );
        const byId = JSON.parse(facts);
        return batch.map(entry => addFacts(shop, entry, byId[entry.id] ?? []));
    });

const entryOf = ([id, kind, number, date, at, due, paid, amount, undone, recovered]) => {
    const [reversedOn, mistake] = undone ?? [];
    const reversal = { reversedOn: mistake ? undefined : reversedOn, mistaken: Boolean(mistake) };
    return { id, kind, number, date, at, due, paid, amount, recovered, ...reversal };
};

/**
 * An account's entries in a period, newest first. An entry that was a mistake is there, marked
 * `mistaken`, and its correction is not. `where` narrows them further.
 */
export const readEntries = async (db, account, options) => {
    const { where = "1", limit = -1, offset = 0 } = options;
    // Each column of each row costs a driver more than parsing does, so the entries come as one.
    const { entries } = await db.get(
        `SELECT json_group_array(json_array(id, kind, number, date, at, due, paid, amount,
            json((SELECT json_array(date, mistake) FROM entries WHERE reverses = line.id)),
            (SELECT amount FROM recoveries WHERE accountId = ? AND id = line.id))) AS entries
        FROM (SELECT id, kind, number, date, at, due, paid, sum(amount) AS amount FROM entries
            WHERE contactId IN (${account.contactIds.map(() => "?")}) AND date BETWEEN ? AND ?
                AND mistake IS NULL AND ${where}
            GROUP BY date, at, id ORDER BY date DESC, at DESC, id DESC ${LIMIT} OFFSET ?) AS line`,
        [account.id, ...account.contactIds, ...rangeOf(options), limit, offset],
    );
    return JSON.parse(entries)
        .map(entryOf)
        .sort((a, b) => oldestFirst(b, a));
};

const beside = ({ id, number, date, at, hidden, mistaken }, kind, amount) => {
    return {
        key: `${id} ${kind}`,
        id,
        kind,
        number,
        date,
        at,
        hidden,
        mistaken,
        amount,
        methods: [],
    };
};

/** What was paid at the till on a sale whose rest went on credit. */
export const paidDownOf = entry => ({
    ...beside(entry, "paidDown", -entry.paid),
    methods: Object.keys(entry.tenders).filter(method => entry.tenders[method] > 0),
    reference: Object.values(entry.references).join(", "),
});

/** Newest first. A debt is put back on the account before the payment that recovers it. */
const partsOf = entry => {
    const { paid, recovered } = entry;
    if (paid) return [paidDownOf(entry), { ...entry, amount: entry.amount + paid }];
    if (!recovered) return [entry];
    const recovery = { ...beside(entry, "recovery", recovered), number: null };
    return recovered > 0 ? [entry, recovery] : [recovery, entry];
};

/** Gives entries that end at a `closing` balance, newest first, the balance `before` and `after` each. */
export const countedBack = (entries, closing) => {
    let balance = closing;
    for (const entry of entries) {
        entry.after = balance;
        if (!entry.mistaken) balance -= entry.amount + (entry.recovered ?? 0);
        entry.before = balance;
    }
    return entries;
};

/** The lines of entries that have been counted back and given their facts, each with its `balance`. */
export const linesOf = entries =>
    entries.flatMap(({ before: _, after, ...entry }) => {
        const lines = partsOf(entry);
        let balance = after;
        for (const line of lines) {
            line.balance = balance;
            if (!line.mistaken) balance -= line.amount;
        }
        return lines;
    });

/** Whether each of `words` is in a line's number, invoice number, reference or note. */
export const lineMatches = ({ number, invoiceNumber, reference, note }, words) =>
    holdsAll([number, invoiceNumber, reference, note], words);
