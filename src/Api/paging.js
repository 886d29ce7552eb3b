import { IN_LIST, LIMIT, list } from "../Database/connection.js";
import { ALL_TIME } from "../Rules/dates.js";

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
