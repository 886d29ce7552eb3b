import { createHash } from "node:crypto";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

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
        const build = JSON.stringify({ version: hashOf(JSON.stringify(files)), files });
        const worker = readFileSync(new URL("serviceWorker.js", import.meta.url), "utf8");
        writeFileSync(path.join(dir, "serviceWorker.js"), `const BUILD = ${build};\n${worker}`);
    },
});
