import { LIMIT } from "../../Database/connection.js";
import { searchText } from "../../Rules/search.js";
import { mayOpen } from "../documents.js";
import { rangeOf } from "../paging.js";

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

const withFacts = (shop, { stored, undone, ...entry }) => {
    const all = {};
    JSON.parse(stored).forEach((value, n) => (all[NAMES[n]] = value));
    const hidden = !mayOpen(shop, all);
    const facts = hidden ? {} : all;
    const [reversedOn, mistake] = undone ? JSON.parse(undone) : [];
    return Object.assign(entry, {
        key: entry.id,
        hidden,
        invoiceNumber: facts.invoiceNumber,
        reference: facts.reference ?? facts.targetReference,
        methods: entry.kind === "payment" && !hidden ? [facts.method] : [],
        note: noteOf(entry.kind, facts),
        targetKind: facts.targetKind,
        reversedOn: mistake ? undefined : reversedOn,
        mistaken: Boolean(mistake),
        ...(entry.paid && { tenders: facts.tenders ?? {}, references: facts.references ?? {} }),
    });
};

/**
 * An account's entries in a period, newest first, each with what its document adds. An entry that was
 * a mistake is there, marked `mistaken`, and its correction is not. `where` narrows them further.
 */
export const readEntries = async (shop, db, account, options) => {
    const { where = "1", limit = -1, offset = 0 } = options;
    const rows = await db.all(
        `SELECT line.*, (SELECT json_extract(body, ${PATHS}) FROM documents WHERE id = line.id) AS stored,
            (SELECT json_array(date, mistake) FROM entries WHERE reverses = line.id) AS undone,
            (SELECT amount FROM recoveries WHERE accountId = ? AND id = line.id) AS recovered
        FROM (SELECT id, kind, number, date, at, due, paid, sum(amount) AS amount FROM entries
            WHERE contactId IN (${account.contactIds.map(() => "?")}) AND date BETWEEN ? AND ?
                AND mistake IS NULL AND ${where}
            GROUP BY date, at, id ORDER BY date DESC, at DESC, id DESC ${LIMIT} OFFSET ?) AS line`,
        [account.id, ...account.contactIds, ...rangeOf(options), limit, offset],
    );
    return rows.map(row => withFacts(shop, row));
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
const linesOf = entry => {
    const { paid, recovered } = entry;
    if (paid) return [paidDownOf(entry), { ...entry, amount: entry.amount + paid }];
    if (!recovered) return [entry];
    const recovery = { ...beside(entry, "recovery", recovered), number: null };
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
