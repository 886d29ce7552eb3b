import { LRUCache } from "lru-cache";
import { openLedgers } from "./ledgers.js";

/** A business has few of these, and nearly every line names one, so they stay in memory. */
const COMMON_KINDS = ["location", "member", "staff"];

/** The names that were last asked for stay in memory too, up to about this many characters. */
const RECENT_CHARACTERS = 2_000_000;

export const NAMED_KINDS = ["business", ...COMMON_KINDS, "category", "product", "contact"];

/** What the files need of each other: names, balances, and which records were reversed. */
export const openFacts = db => {
    db.exec(`
        create table names (id text primary key, name text) without rowid;
        create table reversed (id text primary key) without rowid`);
    const finder = (column, table) => {
        const find = db.prepare(`select ${column} from ${table} where id = ?`).pluck();
        return id => (id ? find.get(id) : undefined);
    };
    const putName = db.prepare("replace into names values (?, ?)");
    const putReversed = db.prepare("insert into reversed values (?)");
    const findName = finder("name", "names");
    const findReversed = finder("1", "reversed");
    const ledgers = openLedgers(db);
    const commonNames = new Map();
    const recentNames = new LRUCache({
        maxSize: RECENT_CHARACTERS,
        sizeCalculation: (name, id) => name.length + id.length + 40,
        memoMethod: findName,
    });
    // Several columns of several files ask this of each document in turn.
    const recentlyReversed = new LRUCache({
        max: 1000,
        memoMethod: id => Boolean(findReversed(id)),
    });

    return {
        addRow(kind, row) {
            for (const option of [...(row.methods ?? []), ...(row.priceLevels ?? [])]) {
                commonNames.set(option.id, option.name);
            }
            const [id, name] = [row.userId ?? row.id, row.name ?? row.email];
            if (COMMON_KINDS.includes(kind)) commonNames.set(id, name);
            else putName.run(id, name);
            if (row.mergedInto) ledgers.addMerge(row);
        },
        addReversed: id => putReversed.run(id),
        addDocument: ledgers.addEntries,
        nameOf: id => commonNames.get(id) ?? (id ? recentNames.memo(id) : undefined),
        methodName: id => commonNames.get(id) ?? id,
        balanceOf: ledgers.balanceOf,
        recoveriesOf: ledgers.recoveriesOf,
        isReversed: id => recentlyReversed.memo(id),
    };
};
