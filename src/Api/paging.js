import { IN_LIST, LIMIT, list } from "../Database/connection.js";
import { bodyOf } from "../Database/rows.js";
import { ALL_TIME } from "../Rules/dates.js";
import { slicesOf } from "../Rules/lists.js";

export const PAGE = 30;

/** `fetch({ offset, limit })` is asked for one row more than a page, to learn whether another follows. */
export const paged = async ({ offset = 0, limit = PAGE }, fetch, toItem = row => row) => {
    const rows = await fetch({ offset, limit: limit + 1 });
    return {
        items: rows.slice(0, limit).map(toItem),
        next: rows.length > limit ? offset + limit : null,
    };
};

export const pagedSql = (db, options, sql, params, toItem) =>
    paged(
        options,
        ({ offset, limit }) => db.all(`${sql} ${LIMIT} OFFSET ?`, [...params, limit, offset]),
        toItem,
    );

/** The same for a query whose one column is JSON, named `body`. Its page comes from the driver as one text. */
export const pagedJson = (db, options, sql, params, toItem) => {
    const query = `SELECT '[' || coalesce(group_concat(body), '') || ']' AS body
        FROM (${sql} ${LIMIT} OFFSET ?)`;
    const fetch = async ({ offset, limit }) =>
        bodyOf(await db.get(query, [...params, limit, offset]));
    return paged(options, fetch, toItem);
};

const SEARCHED_AT_ONCE = 200;

/**
 * A page of the items that `keep(rows)` makes of what `read({ offset, limit })` gives. Its `next` counts
 * the rows that were looked at, so a further page carries on from there.
 */
export const searched = async ({ offset = 0, limit = PAGE }, read, keep) => {
    const items = [];
    let next = offset;
    while (next !== null && items.length < limit) {
        const rows = await read({ offset: next, limit: SEARCHED_AT_ONCE });
        items.push(...(await keep(rows)));
        next = rows.length === SEARCHED_AT_ONCE ? next + SEARCHED_AT_ONCE : null;
    }
    return { items, next };
};

/** Joins what `read` gives for each `size` of the items. A sale gets its turn between two readings. */
export const inBatches = async (items, size, read) => {
    const parts = [];
    for (const batch of slicesOf(items, size)) parts.push(await read(batch));
    return parts.flat();
};

/** Remembers the last answer of `read(shop, ...args)` until the books change, for its pages to share. */
export const untilChanged = read => {
    const kept = new WeakMap();
    return (shop, ...args) => {
        const key = JSON.stringify(args);
        if (kept.get(shop)?.key === key) return kept.get(shop).answer;
        kept.get(shop)?.forget();
        const unsubscribe = shop.subscribe(({ type }) => type === "change" && forget());
        const answer = read(shop, ...args);
        const forget = () => {
            unsubscribe();
            if (kept.get(shop)?.answer === answer) kept.delete(shop);
        };
        answer.catch(forget);
        kept.set(shop, { key, answer, forget });
        return answer;
    };
};

export const rangeOf = ({ from, to }) => [from ?? ALL_TIME.from, to ?? ALL_TIME.to];

/** The SQL condition for one location, or else for all that the member reaches. */
export const atLocations = (shop, locationId) => {
    if (locationId) return { sql: "locationId = ?", params: [locationId] };
    if (shop.member.role === "owner") return { sql: "1", params: [] };
    return { sql: `locationId ${IN_LIST}`, params: [list(shop.member.locationIds)] };
};

/** The SQL condition for a report's `{ from, to, locationId }`, any of which may be left out. */
export const within = (shop, filter) => {
    const { sql, params } = atLocations(shop, filter.locationId);
    return { sql: `date BETWEEN ? AND ? AND ${sql}`, params: [...rangeOf(filter), ...params] };
};
