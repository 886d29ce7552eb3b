import { entriesOf } from "../../src/Rules/records/effects.js";
import { rootOf } from "../../src/Rules/contacts/ledger.js";

/** A business has few of these, and nearly every line names one, so they stay in memory. */
const COMMON_KINDS = ["location", "member", "staff"];

export const NAMED_KINDS = ["business", ...COMMON_KINDS, "category", "product", "contact"];

/** What the files need of each other: names, balances, and which records were reversed. */
export const openFacts = db => {
    db.exec(`
        create table names (id text primary key, name text) without rowid;
        create table merges (id text primary key, intoId text) without rowid;
        create table balances (id text primary key, amount integer) without rowid;
        create table reversed (id text primary key) without rowid`);
    const finder = (column, table) => {
        const find = db.prepare(`select ${column} from ${table} where id = ?`).pluck();
        return id => (id ? find.get(id) : undefined);
    };
    const putName = db.prepare("replace into names values (?, ?)");
    const putMerge = db.prepare("insert into merges values (?, ?)");
    const putReversed = db.prepare("insert into reversed values (?)");
    const post = db.prepare(
        "insert into balances values (?, ?) on conflict do update set amount = amount + excluded.amount",
    );
    const mergedInto = { get: finder("intoId", "merges") };
    const findName = finder("name", "names");
    const findBalance = finder("amount", "balances");
    const findReversed = finder("1", "reversed");
    const commonNames = new Map();

    return {
        addRow(kind, row) {
            for (const option of [...(row.methods ?? []), ...(row.priceLevels ?? [])]) {
 commonNames.set(option.id, option.name);
}
            const [id, name] = [row.userId ?? row.id, row.name ?? row.email];
            if (COMMON_KINDS.includes(kind)) commonNames.set(id, name);
            else putName.run(id, name);
            if (row.mergedInto) putMerge.run(row.id, row.mergedInto);
        },
        addReversed: id => putReversed.run(id),
        /** Every contact must have been added first, so that entries follow merges. */
        addDocument(doc) {
            for (const { contactId, amount } of entriesOf(doc)) {
                post.run(rootOf(contactId, mergedInto), amount);
            }
        },
        nameOf: id => commonNames.get(id) ?? findName(id),
        methodName: id => commonNames.get(id) ?? id,
        balanceOf: id => findBalance(id) ?? 0,
        isReversed: id => Boolean(findReversed(id)),
    };
};
