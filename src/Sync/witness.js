import { heardVersion } from "./channel.js";
import { countersOf, raiseCounter } from "./numbers.js";

/**
 * A copy, outside the file, of its cursor's version and its counters. A file that is behind this copy
 * has gone back in time, and so learns of it when it is opened, with or without a connection.
 */
export const openWitness = ({ books, storage, cursorKey }) => {
    let kept;
    return {
        async check() {
            kept = await storage.getItem(cursorKey);
            const { prefix, version, counters } = JSON.parse(kept) ?? {};
            if (!prefix || prefix !== books.meta.prefix) return;
            const mended = { ...books.meta, wentBack: version > heardVersion(books.meta) };
            for (const [name, used] of Object.entries(counters)) raiseCounter(mended, name, used);
            if (mended.wentBack) await books.change(({ meta }) => Object.assign(meta, mended));
        },

        /** A copy that could not be written is only out of date, so that is no failure. */
        async update() {
            const { meta } = books;
            const facts = {
                prefix: meta.prefix,
                version: heardVersion(meta),
                counters: countersOf(meta),
            };
            if (JSON.stringify(facts) === kept) return;
            kept = JSON.stringify(facts);
            await storage.setItem(cursorKey, kept).catch(() => (kept = null));
        },
    };
};
