import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** The files under `folder` that hold `text` as UTF-8 or UTF-16. */
export const filesHolding = (folder, text) =>
    readdirSync(folder, { recursive: true, withFileTypes: true })
        .filter(entry => entry.isFile())
        .map(entry => join(entry.parentPath, entry.name))
        .filter(path => {
            const bytes = readFileSync(path);
            return bytes.includes(text) || bytes.includes(text, 0, "utf16le");
        });
