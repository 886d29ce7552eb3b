import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** CHROMIUM, or the first Chromium on PATH, or undefined. */
export const chromiumPath = () =>
    process.env.CHROMIUM ??
    process.env.PATH.split(path.delimiter)
        .flatMap(folder => NAMES.map(name => path.join(folder, name)))
        .find(file => existsSync(file));
