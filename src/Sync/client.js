import axios from "axios";
import { insist, Refusal } from "../Rules/Refusal.js";

const TIMEOUT_MS = 120_000;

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

/** Only a 4xx in the server's own words is a refusal. A proxy's or a captive portal's page is not. */
const refusalOf = ({ response }) => {
    if (!response) return new Refusal("offline");
    const { status, data } = response;
    if (status >= 500 || typeof data?.code !== "string") return new Refusal("serverFault");
    return Object.assign(Refusal.from({ ...data, status }), { reply: data });
};

/** The server, as one signed-in user reaches it. Every failure is thrown as a Refusal. */
export const createClient = ({ serverUrl, tokens, onSignedOut }) => {
    const http = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS, maxRedirects: 0 });
    let refreshing = null;

    const send = async config => {
        const { data } = await http
            .request(config)
            .catch(error => Promise.reject(refusalOf(error)));
        insist(config.responseType || typeof data === "object", "serverFault");
        return data;
    };

    const refresh = async stale => {
        const current = await tokens.read();
        if (current?.accessToken !== stale.accessToken) return;
        try {
            const data = { refreshToken: current.refreshToken };
            const { accessToken, refreshToken } = await send({
                method: "post",
                url: "/auth/refresh",
                data,
            });
            // A sign-out while the reply was on its way stands.
            if (await tokens.read()) await tokens.write({ accessToken, refreshToken });
        } catch (error) {
            if (error.status === 401) {
                await tokens.write(null);
                await onSignedOut?.({ deletedBusinessIds: error.reply.deletedBusinessIds ?? [] });
            }
            throw error;
        }
    };

    const headersOf = (held, businessId) => ({
        ...(held && { Authorization: `Bearer ${held.accessToken}` }),
        ...(businessId && { "X-Business-Id": businessId }),
    });

    /** Runs `call(headers)`. If that fails with a 401, it refreshes once and tries again. */
    const authorized = async (businessId, call) => {
        const attempt = held => call(headersOf(held, businessId));
        const held = await tokens.read();
        try {
            return await attempt(held);
        } catch (error) {
            if (error.status !== 401 || !held) throw error;
            await (refreshing ??= refresh(held).finally(() => (refreshing = null)));
            return attempt(await tokens.read());
        }
    };

    return {
        serverUrl,
        tokens,
        authorized,
        /** `config` is axios's, plus `businessId`. */
        request: ({ businessId, headers, ...config }) =>
            authorized(businessId, own => send({ ...config, headers: { ...headers, ...own } })),
        /** For the routes that need no sign-in, where a 401 means wrong credentials. */
        send,
        headers: async () => headersOf(await tokens.read()),
    };
};
