import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";

/** A Vite plugin that writes the service worker, with the list of this build's files. */
export const offlineReload = () => ({
    name: "offline-reload",
    enforce: "post",
    generateBundle(_, bundle) {
        const files = Object.keys(bundle)
            .filter(file => file !== "index.html")
            .map(file => `/${file}`);
        const version = createHash("sha256")
            .update(files.join() + bundle["index.html"].source)
            .digest("hex")
            .slice(0, 12);
        const worker = readFileSync(new URL("serviceWorker.js", import.meta.url), "utf8");
        this.emitFile({
            type: "asset",
            fileName: "serviceWorker.js",
            source: `const BUILD = ${JSON.stringify({ version, files })};\n${worker}`,
        });
    },
});
