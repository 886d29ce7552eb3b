import { wordsOf } from "../Rules/search.js";
import { LIMIT } from "./connection.js";

const MOST_WORDS = 12;

const INDEXES = ["productSearch", "customerSearch", "supplierSearch"];

/** An index that was filled in many steps is in as many parts, each of which a search has to ask. */
export const joinIndexParts = async tx => {
    for (const index of INDEXES)
        await tx.run(`INSERT INTO ${index} (${index}) VALUES ('optimize')`);
};

/** A word's first, middle and last trigrams: enough to narrow the index, and `instr` then decides. */
const trigramsOf = word => {
    const letters = [...word];
    const last = letters.length - 3;
    if (last < 0) return null;
    const quoted = at =>
        `"${letters
            .slice(at, at + 3)
            .join("")
            .replaceAll('"', '""')}"`;
    return `(${[...new Set([0, last >> 1, last].map(quoted))].join(" AND ")})`;
};

/**
 * What a typed query asks for: a list of terms that must all be found, each a list of spellings of
 * which one must. `formsOf(text)` gives further spellings, such as a phone's.
 */
export const termsOf = (query, formsOf = () => []) => {
    const words = [...new Set(wordsOf(query ?? ""))].slice(0, MOST_WORDS);
    const whole = words.length > 1 ? formsOf(query.trim()) : [];
    // A phone typed in groups is one number, though its groups may also be words of a name.
    return words.map(word => [...new Set([word, ...(whole.length > 0 ? whole : formsOf(word))])]);
};

/**
 * A page of `table`'s rows that match a query and `where`. Names that start with the query come
 * first, in order; then the other matches as the index yields them. Neither needs all matches to
 * be found and sorted, so a search takes as long in a large shop as in a small one. With `orderBy`,
 * all matches are sorted by it instead.
 */
export const searchPage = async (db, search, { offset, limit }) => {
    const { table, index, columns, where, params, terms, orderBy } = search;
    const select = (from, condition, values, order, skip, count) =>
        db.all(
            `SELECT ${columns} FROM ${from} WHERE ${[where, ...condition].join(" AND ")}
            ${order ? `ORDER BY ${order}` : ""} ${LIMIT} OFFSET ?`,
            [...params, ...values, count, skip],
        );
    if (terms.length === 0) return select(table, [], [], orderBy ?? "sortName", offset, limit);

    const found = terms.map(forms => `(${forms.map(() => "instr(search, ?)").join(" OR ")})`);
    const match = terms
        .map(forms => forms.map(trigramsOf))
        .filter(forms => forms.every(Boolean))
        .map(forms => `(${forms.join(" OR ")})`)
        .join(" AND ");
    const anywhere = (condition, values, order, skip, count) =>
        match
            ? select(
                  `${index} CROSS JOIN ${table} ON key = ${index}.rowid`,
                  [`${index} MATCH ?`, ...found, ...condition],
                  [match, ...terms.flat(), ...values],
                  order,
                  skip,
                  count,
              )
            : select(
                  table,
                  [...found, ...condition],
                  [...terms.flat(), ...values],
                  order ?? "sortName",
                  skip,
                  count,
              );
    if (orderBy) return anywhere([], [], orderBy, offset, limit);

    const start = terms.map(([word]) => word).join(" ");
    const range = [start, `${start}\u{10ffff}`];
    const starts = "sortName BETWEEN ? AND ?";
    const first = await select(table, [starts], range, "sortName", offset, limit);
    if (first.length === limit) return first;
    const before = async () =>
        (
            await db.get(
                // `params` begins with those of `columns`.
                `SELECT count(*) AS count FROM (SELECT ${columns} FROM ${table} WHERE ${where} AND ${starts})`,
                [...params, ...range],
            )
        ).count;
    const skip = first.length > 0 || offset === 0 ? 0 : offset - (await before());
    return [
        ...first,
        ...(await anywhere([`NOT ${starts}`], range, null, skip, limit - first.length)),
    ];
};
