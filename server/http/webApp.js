import { existsSync } from "node:fs";
import path from "node:path";
import serveFiles from "@fastify/static";
import { Refusal } from "../../src/Rules/Refusal.js";

const isPageRequest = ({ method, url, headers }) =>
    ["GET", "HEAD"].includes(method) &&
    (url.startsWith("/link/") || Boolean(headers.accept?.includes("text/html")));

export const hasWebBuild = webDir => Boolean(webDir) && existsSync(path.join(webDir, "index.html"));

/** Serves the browser build, if there is one. Any page address that is no file opens the app. */
export const addWebApp = async (app, webDir) => {
    const hasBuild = hasWebBuild(webDir);

    if (hasBuild) {
        const root = path.resolve(webDir);
        // The bundler names these files after their content, so one name never changes.
        const hashedDir = path.join(root, "assets", path.sep);
        // The file server does not tell caches that it chooses among compressed copies.
        app.addHook("onRequest", (request, reply, done) => {
            if (request.url.startsWith("/assets/")) reply.header("vary", "Origin, Accept-Encoding");
            done();
        });
        await app.register(serveFiles, {
            root,
            cacheControl: false,
            dotfiles: "ignore",
            preCompressed: true,
            setHeaders: (response, file) => {
                const lasting = file.startsWith(hashedDir);
                response.setHeader(
                    "cache-control",
                    lasting ? "max-age=31536000, immutable" : "no-cache",
                );
            },
        });
    }

    app.setNotFoundHandler(async (request, reply) => {
        if (hasBuild && isPageRequest(request)) return reply.sendFile("index.html");
        throw new Refusal("noSuchRoute");
    });
};
