import { LIMIT } from "../../Database/connection.js";
import { searchText } from "../../Rules/search.js";
import { rangeOf } from "../paging.js";

// A line is a ledger entry as a statement shows it.

const FACTS = `json_extract(body, '$.partial', '$.invoiceNumber', '$.reference', '$.method', '$.reason',
    '$.target.kind', '$.target.reference', '$.lines[0].productId', '$.lines[0].name', '$.tenders',
    '$.references')`;

const withFacts = ({ facts, undone, ...entry }) => {
    const [partial, invoiceNumber, reference, method, reason, targetKind, ...rest] = JSON.parse(facts);
    const [targetReference, productId, firstName, tenders, references] = rest;
    const [reversedOn, mistake] = undone ? JSON.parse(undone) : [];
    return Object.assign(entry, {
        key: entry.id,
        hidden: Boolean(partial),
        invoiceNumber,
        reference: reference ?? targetReference,
        methods: entry.kind === "payment" && method ? [method] : [],
        // A written debt's words, or a note's. Other reasons are the shop's own business.
        note: { sale: productId ? null : firstName, note: reason }[entry.kind] ?? null,
        targetKind,
        reversedOn: mistake ? undefined : reversedOn,
        mistaken: Boolean(mistake),
        till: entry.paid ? { tenders: tenders ?? {}, references: references ?? {} } : undefined,
    });
};

/**
 * An account's entries in a period, newest first, each with what its document adds. An entry that was
 * a mistake is there, marked `mistaken`, and its correction is not. `where` narrows them further.
 */
export const readEntries = async (db, account, options) => {
    const { where = "1", limit = -1, offset = 0 } = options;
    const rows = await db.all(
        `SELECT line.*, (SELECT ${FACTS} FROM documents WHERE id = line.id) AS facts,
            (SELECT json_array(date, mistake) FROM entries WHERE reverses = line.id) AS undone,
            (SELECT amount FROM recoveries WHERE accountId = ? AND id = line.id) AS recovered
        FROM (SELECT id, kind, number, date, at, due, paid, sum(amount) AS amount FROM entries
            WHERE contactId IN (${account.contactIds.map(() => "?")}) AND date BETWEEN ? AND ?
                AND mistake IS NULL AND ${where}
            GROUP BY date, at, id ORDER BY date DESC, at DESC, id DESC ${LIMIT} OFFSET ?) AS line`,
        [account.id, ...account.contactIds, ...rangeOf(options), limit, offset],
    );
    return rows.map(withFacts);
};

const beside = ({ id, number, date, at, hidden, mistaken }, kind, amount) => {
    return { key: `${id} ${kind}`, id, kind, number, date, at, hidden, mistaken, amount, methods: [] };
};

/** What was paid at the till on a sale whose rest went on credit. */
export const paidDownOf = entry => ({
    ...beside(entry, "paidDown", -entry.paid),
    methods: Object.keys(entry.till.tenders).filter(method => entry.till.tenders[method] > 0),
    reference: Object.values(entry.till.references).join(", "),
});

/** Newest first. A debt is put back on the account before the payment that recovers it. */
const linesOf = entry => {
    const { paid, recovered } = entry;
    if (paid) return [paidDownOf(entry), { ...entry, amount: entry.amount + paid }];
    if (!recovered) return [entry];
    const recovery = beside(entry, "recovery", recovered);
    return recovered > 0 ? [entry, recovery] : [recovery, entry];
};

/** The `lines` of entries that end at a `closing` balance, each with its own, and the `opening` one. */
export const countedBack = (entries, closing) => {
    const lines = entries.flatMap(linesOf);
    let balance = closing;
    for (const line of lines) {
        line.balance = balance;
        if (!line.mistaken) balance -= line.amount;
    }
    return { lines, opening: balance };
};

/** Whether each of `words` is in a line's number, invoice number, reference or note. */
export const lineMatches = ({ number, invoiceNumber, reference, note }, words) => {
    const text = searchText([number, invoiceNumber, reference, note]);
    return words.every(word => text.includes(word));
};
