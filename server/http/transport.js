import { constants } from "node:zlib";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "helmet";
import { Refusal } from "../../src/Rules/Refusal.js";

const SELF = "'self'";

const CONTENT_POLICY = {
    defaultSrc: [SELF],
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    workerSrc: [SELF, "blob:"],
    // react-native-web writes its styles at run time, and so does the receipt that is printed.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, "blob:", "data:"],
    fontSrc: [SELF, "data:"],
    mediaSrc: [SELF, "blob:"],
    frameSrc: [SELF, "blob:"],
    // The app's server is a setting: any address over HTTPS, or this machine.
    connectSrc: [SELF, "blob:", "data:", "https:", "http://127.0.0.1:*", "http://localhost:*"],
    objectSrc: ["'none'"],
    baseUri: [SELF],
    formAction: [SELF],
    frameAncestors: [SELF],
};

/** Security headers, CORS and compression for every route. */
export const addTransportRules = async (app, { tls, trustProxy }) => {
    // Made once: Fastify's own plugin for it works the policy out again for every request.
    const addSecurityHeaders = helmet({
        contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
        strictTransportSecurity: Boolean(tls || trustProxy) && { includeSubDomains: false },
    });
    app.addHook("onRequest", (request, reply, done) =>
        addSecurityHeaders(request.raw, reply.raw, done),
    );

    // Any origin may call, because only a bearer token grants anything and there are no cookies.
    await app.register(cors, {
        origin: "*",
        methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
        exposedHeaders: ["Content-Disposition", "Date", "Retry-After"],
        maxAge: 7200,
    });

    // Low levels: the defaults cost more time on a page of records than they save on the wire.
    await app.register(compress, {
        globalDecompression: false,
        encodings: ["br", "gzip"],
        brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
        zlibOptions: { level: 2 },
    });

    app.addHook("onRequest", async (request, reply) => {
        // On the raw response, where the file server can replace it.
        reply.raw.setHeader("cache-control", "no-store");
        // A load balancer probes /health directly, and its reply holds nothing private.
        if (trustProxy && request.protocol !== "https" && request.url !== "/health") {
            throw new Refusal("httpsRequired");
        }
    });
};
