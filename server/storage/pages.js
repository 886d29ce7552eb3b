import { sql } from "kysely";

/** All that `query` finds, `size` rows at a time, in the order of the columns in `key`. */
export async function* pagesOf(query, key, size) {
    const tuple = parts => sql`(${sql.join(parts)})`;
    const ordered = key.reduce((sorted, column) => sorted.orderBy(column), query).limit(size);
    let page = await ordered.execute();
    while (page.length > 0) {
        yield page;
        const last = key.map(column => page.at(-1)[column]);
        page = await ordered.where(tuple(key.map(sql.ref)), ">", tuple(last)).execute();
    }
}
