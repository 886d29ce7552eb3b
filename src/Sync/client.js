import axios from "axios";
import pLimit from "p-limit";
import { SERVER_MARK } from "../Protocol/mark.js";
import { PROTOCOL_HEADERS } from "../Protocol/version.js";
import { insist, Refusal } from "../Rules/Refusal.js";

const TIMEOUT_MS = 120_000;

// Every header costs mobile data, so those that the server does not read are left out.
const HEADERS = { ...PROTOCOL_HEADERS, Accept: false, "User-Agent": false };

const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Cleans a typed server address. Plain http is for this machine, or a debug build, only. */
export const checkServerUrl = (text, { allowInsecure = false } = {}) => {
    const address = /^(?:(https?):\/\/)?([\w.-]+|\[[\d:a-f]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;
    const parts = address.exec((text ?? "").trim());
    insist(parts, "badServerUrl", {}, "serverUrl");
    const host = parts[2].toLowerCase();
    const scheme = parts[1]?.toLowerCase() ?? (LOOPBACK.test(host) ? "http" : "https");
    insist(
        scheme === "https" || LOOPBACK.test(host) || allowInsecure,
        "insecureServer",
        {},
        "serverUrl",
    );
    return `${scheme}://${host}${parts[3] ?? ""}${(parts[4] ?? "").replace(/\/+$/, "")}`;
};

/**
 * What a gateway or a captive portal says in the server's place is neither a success nor a refusal.
 * A server from before the mark is known by its answer to a route that it lacks.
 */
const notOurs = ({ data }) =>
    new Refusal(data?.code === "noSuchRoute" ? "serverOutdated" : "serverFault");

// A phone leaves the system's own words for a failed request in place of the response.
const CERTIFICATE_FAULT = /certificate|CertPath|Chain validation/i;

const refusalOf = ({ response, request, message }) => {
    if (!response)
        return new Refusal(
            CERTIFICATE_FAULT.test(request?.responseText || message) ? "badCertificate" : "offline",
        );
    if (!response.headers[SERVER_MARK]) return notOurs(response);
    const { status, data } = response;
    if (status >= 500 && data?.code !== "mailFailed") return new Refusal("serverFault");
    if (typeof data?.code !== "string") return new Refusal("serverFault");
    return Object.assign(Refusal.from({ ...data, status }), { reply: data });
};

const headersOf = (held, businessId) => ({
    ...(held && { Authorization: `Bearer ${held.accessToken}` }),
    ...(businessId && { "X-Business-Id": businessId }),
});

/** Stops waiting for `promise` when `signal` aborts. */
const unlessAborted = (promise, signal) =>
    new Promise((resolve, reject) => {
        const abort = () => reject(new Refusal("offline"));
        if (signal?.aborted) abort();
        signal?.addEventListener("abort", abort);
        promise.then(resolve, reject).finally(() => signal?.removeEventListener("abort", abort));
    });

/**
 * The server, as this device reaches it. Every failure is thrown as a Refusal. `tokens` reads and
 * writes `{ userId, accessToken, refreshToken }`. `gzip` is the platform's: see Device/gzip.js.
 */
export const createClient = ({ serverUrl, tokens: kept, gzip, onSignedOut }) => {
    const http = axios.create({
        baseURL: serverUrl,
        timeout: TIMEOUT_MS,
        maxRedirects: 0,
        headers: HEADERS,
    });
    const inTurn = pLimit(1);
    const tokens = { read: kept.read, write: next => inTurn(kept.write, next) };
    const refreshing = new Map();

    const send = async config => {
        const response = await http
            .request(config)
            .catch(error => Promise.reject(refusalOf(error)));
        if (!response.headers[SERVER_MARK]) throw notOurs(response);
        insist(config.responseType || typeof response.data === "object", "serverFault");
        return response.data;
    };

    /** A sign-out, or someone else's sign-in, while a reply was on its way stands. */
    const replace = (old, next) =>
        inTurn(async () => {
            const isCurrent = (await kept.read())?.refreshToken === old.refreshToken;
            if (isCurrent) await kept.write(next);
            return isCurrent;
        });

    const refresh = async stale => {
        if ((await tokens.read())?.accessToken !== stale.accessToken) return;
        try {
            const data = { refreshToken: stale.refreshToken };
            const { accessToken, refreshToken } = await send({
                method: "post",
                url: "/auth/refresh",
                data,
            });
            await replace(stale, { ...stale, accessToken, refreshToken });
        } catch (error) {
            // Only the server that began a session can end it.
            const isEnded = error.status === 401 && error.code !== "otherServer";
            if (isEnded && (await replace(stale, null))) {
                await onSignedOut?.({ deletedBusinessIds: error.reply.deletedBusinessIds ?? [] });
            }
            throw error;
        }
    };

    const refreshOnce = stale => {
        const key = stale.refreshToken;
        if (!refreshing.has(key))
            refreshing.set(
                key,
                refresh(stale).finally(() => refreshing.delete(key)),
            );
        return refreshing.get(key);
    };

    /** With a `userId`, nothing is sent with anyone else's tokens. */
    const forUser = userId => {
        const own = async () => {
            const held = await tokens.read();
            insist(!userId || held?.userId === userId, "signedOut");
            return held;
        };

        /** Runs `call(headers)`. If that fails with a 401, it refreshes once and tries again. */
        const authorized = async (businessId, call, signal) => {
            const held = await own();
            try {
                return await call(headersOf(held, businessId));
            } catch (error) {
                if (error.status !== 401 || !held) throw error;
                await unlessAborted(refreshOnce(held), signal);
                return call(headersOf(await own(), businessId));
            }
        };

        return {
            serverUrl,
            tokens,
            gzip,
            forUser,
            authorized,
            /** `config` is axios's, plus `businessId`. */
            request: ({ businessId, headers, ...config }) =>
                authorized(
                    businessId,
                    mine => send({ ...config, headers: { ...headers, ...mine } }),
                    config.signal,
                ),
            /** For the routes that need no sign-in, where a 401 means wrong credentials. */
            send,
            headers: async () => headersOf(await own()),
        };
    };

    return forUser(null);
};
