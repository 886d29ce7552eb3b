import { EventEmitter, once } from "node:events";
import { openScratch } from "./scratch.js";

const CACHE_KB = 512;

/**
 * Files that are all written at once and read one after another. A reader follows a file as it
 * grows, and a slow reader never holds the writer back.
 */
export const openSpool = signal => {
    const { db, close } = openScratch(CACHE_KB);
    db.exec("create table chunks (file text, bytes blob); create index byFile on chunks (file)");
    const insert = db.prepare("insert into chunks values (?, cast(? as blob))");
    const next = db.prepare(
        "select rowid, bytes from chunks where file = ? and rowid > ? order by rowid limit 1",
    );
    const ended = new Set();
    const events = new EventEmitter();

    return {
        write(file, text) {
            insert.run(file, text);
            events.emit("change");
        },
        end(file) {
            ended.add(file);
            events.emit("change");
        },
        async *read(file) {
            for (let position = 0; ;) {
                const chunk = next.get(file, position);
                if (chunk) {
                    position = chunk.rowid;
                    yield chunk.bytes;
                } else if (ended.has(file)) return;
                else await once(events, "change", { signal });
            }
        },
        close,
    };
};
