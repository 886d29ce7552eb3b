import { EventEmitter, once } from "node:events";
import { openScratchTexts } from "./scratch.js";

/**
 * Files that are all written at once and read one after another. A reader follows a file as it
 * grows, and a slow reader never holds the writer back.
 */
export const openSpool = signal => {
    const { append, read, close } = openScratchTexts();
    const unread = new Map();
    const unreadOf = file => unread.get(file) ?? unread.set(file, []).get(file);
    const ended = new Set();
    const events = new EventEmitter();

    return {
        write(file, text) {
            unreadOf(file).push(append(text));
            events.emit("change");
        },
        end(file) {
            ended.add(file);
            events.emit("change");
        },
        async *read(file) {
            for (const places = unreadOf(file); ;) {
                if (places.length > 0) yield read(places.shift());
                else if (ended.has(file)) return;
                else await once(events, "change", { signal });
            }
        },
        close,
    };
};
