import { execFile } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, extname, join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";
import Fastify from "fastify";

const TYPES = { ".html": "text/html", ".js": "text/javascript", ".wasm": "application/wasm" };

const BUILD = [
    "node_modules/vite/bin/vite.js",
    "build",
    "-c",
    "__tests__/browser/adapterPage/vite.config.js",
];

/** Vite runs one build of a project at a time, and several test files need this one. */
const buildInto = async root => {
    const env = { ...process.env, NODE_ENV: "production", WEB_DIR: root };
    try {
        await promisify(execFile)(process.execPath, BUILD, { env });
    } catch (error) {
        if (!error.stderr?.includes("another Vite build")) throw error;
        await sleep(500 + Math.random() * 1000);
        await buildInto(root);
    }
};

/** Builds the page with the app's own Vite settings, and serves it on loopback. */
export const startAdapterSite = async (addRoutes = () => {}) => {
    const folder = mkdtempSync(join(tmpdir(), "shop-pos-adapters-"));
    const root = join(folder, "site");
    await buildInto(root);
    const server = Fastify({ forceCloseConnections: true });
    const send = (reply, path) =>
        reply.type(TYPES[extname(path)]).send(readFileSync(join(root, path)));
    server.get("/assets/*", ({ url }, reply) => send(reply, `assets/${basename(url)}`));
    server.get("/*", (request, reply) => send(reply, "index.html"));
    addRoutes(server);
    return {
        folder,
        url: await server.listen({ host: "127.0.0.1", port: 0 }),
        stop: async () => {
            await server.close();
            rmSync(folder, { recursive: true });
        },
    };
};
