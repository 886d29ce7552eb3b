import { CompiledQuery } from "kysely";
import { LRUCache } from "lru-cache";

const compile = (db, build, values) => {
    const slots = new Map();
    const slotFor = value => {
        if (Array.isArray(value)) return value.map(slotFor);
        const slot = Symbol();
        slots.set(slot, slots.size);
        return slot;
    };
    const { sql, parameters } = build(db, ...values.map(slotFor)).compile();
    const bind = flat => parameters.map(own => (slots.has(own) ? flat[slots.get(own)] : own));
    return given => CompiledQuery.raw(sql, bind([].concat(...[].concat(...given))));
};

/**
 * A query that every request makes, built once instead of each time, which costs more than running
 * it. `build(db, ...values)` gets stand-ins for the values, so it may only bind them. A value may be
 * a list, of values or of tuples. Gives `(db, ...values)`, which resolves to the rows.
 */
export const prepared = build => {
    const byDatabase = new WeakMap();
    return async (db, ...values) => {
        const { adapter } = db.getExecutor();
        if (!byDatabase.has(adapter)) byDatabase.set(adapter, new LRUCache({ max: 16 }));
        const byLengths = byDatabase.get(adapter);
        const lengths = values.map(value => (Array.isArray(value) ? value.length : "")).join();
        if (!byLengths.has(lengths)) byLengths.set(lengths, compile(db, build, values));
        return (await db.executeQuery(byLengths.get(lengths)(values))).rows;
    };
};
