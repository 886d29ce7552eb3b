import { createHash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { CODE_FORMATS } from "../src/Device/browser/codeFormats.js";
import { CODE_READER } from "./compressed.js";

const hashOf = content => createHash("sha256").update(content).digest("base64");

/** A Vite plugin that writes the service worker, with this build's files and the hash of each. */
export const offlineReload = () => ({
    name: "offline-reload",
    writeBundle({ dir }) {
        const files = Object.fromEntries(
            readdirSync(dir, { recursive: true })
                .filter(name => path.extname(name))
                .map(name => [
                    name === "index.html" ? "/" : `/${name.replaceAll(path.sep, "/")}`,
                    `sha256-${hashOf(readFileSync(path.join(dir, name)))}`,
                ]),
        );
        const build = JSON.stringify({
            version: hashOf(JSON.stringify(files)),
            files,
            codeReader: Object.keys(files).find(name => CODE_READER.test(name)),
            codeFormats: CODE_FORMATS,
        });
        const worker = readFileSync(new URL("serviceWorker.js", import.meta.url), "utf8");
        writeFileSync(path.join(dir, "serviceWorker.js"), `const BUILD = ${build};\n${worker}`);
    },
});
