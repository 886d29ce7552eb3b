import { constants } from "node:zlib";
import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "helmet";
import { SERVER_MARK } from "../../src/Protocol/mark.js";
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

/** The app's files, and the one route that people open by hand. */
const isForBrowsing = ({ routeOptions: { url = "/*" } }) => url === "/*" || url === "/health";

/** Security headers, CORS and compression for every route. */
export const addTransportRules = async (app, { tls, trustProxy }) => {
    // Made once: Fastify's own plugin for it works the policy out again for every request.
    const addSecurityHeaders = helmet({
        contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
        strictTransportSecurity: Boolean(tls || trustProxy) && { includeSubDomains: false },
    });
    // A page's policies mean nothing on JSON, where they would cost a kilobyte of mobile data.
    app.addHook("onRequest", (request, reply, done) => {
        if (isForBrowsing(request)) return addSecurityHeaders(request.raw, reply.raw, done);
        reply.raw.setHeader("x-content-type-options", "nosniff");
        return done();
    });

    // Any origin may call, because only a bearer token grants anything and there are no cookies.
    await app.register(cors, {
        origin: async origin => Boolean(origin) && "*",
        methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
        exposedHeaders: ["Content-Disposition", "Retry-After", SERVER_MARK],
        maxAge: 7200,
    });

    // Low levels: the defaults cost more time on a page of records than they save on the wire.
    await app.register(compress, {
        globalDecompression: false,
        encodings: ["br", "gzip"],
        brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2 } },
        zlibOptions: { level: 2 },
        // The verdicts on a full push are compressed sooner than another thread could be asked to.
        syncThreshold: 64 * 1024,
    });

    app.addHook("onRequest", async (request, reply) => {
        // On the raw response, where the file server can replace it.
        reply.raw.setHeader("cache-control", "no-store");
        reply.raw.setHeader(SERVER_MARK, "1");
        // A load balancer probes /health directly, and its reply holds nothing private.
        if (trustProxy && request.protocol !== "https" && request.url !== "/health") {
            throw new Refusal("httpsRequired");
        }
    });
};
