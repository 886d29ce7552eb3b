import { isIPv6 } from "node:net";
import { buildApp } from "./app.js";
import { checkExposure } from "./exposure.js";
import { openVault } from "./storage/openVault.js";

const CLOSING_GRACE_MS = 10_000;
const IDLE_CHECK_MS = 50;

/** Lets requests under way finish, and cuts off any that outlast the grace. */
const closeApp = async app => {
    const idle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
    const overdue = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS);
    try {
        await app.close();
    } finally {
        clearInterval(idle);
        clearTimeout(overdue);
    }
};

/**
 * Starts a server and resolves to `{ url, app, vault, close() }`. It reads no environment and
 * keeps no global state, so one process can run many.
 *
 * Storage: `dataDir`, or `inMemory`, or `databaseUrl`; `masterKey` (hex) or `keyFile`.
 * Network: `host`, `port` (any free one by default), `publicUrl`, `tls: { cert, key }`, `trustProxy`.
 * Mail: `smtpUrl` and `mailFrom`, or `mailer: { send({ to, subject, text, link }) }`.
 * Others: `webDir`, `supportContact`, `demo(vault)`, `logger` (pino options), `clock`, `limits` (changes
 * to RATE_LIMITS by name, or false for none) and `prepare(app)`, run before the routes are added.
 */
export const startServer = async ({ host = "127.0.0.1", port = 0, ...options } = {}) => {
    const settings = { dataDir: "data", ...options };
    checkExposure({ ...settings, host });

    const vault = await openVault(settings);
    let app;
    let url;
    let closing;
    const close = () => (closing ??= Promise.resolve(app && closeApp(app)).finally(vault.close));

    try {
        const demo = settings.demo ? await settings.demo(vault) : null;
        app = await buildApp(vault, {
            ...settings,
            demo: demo && { accounts: demo.accounts },
            publicUrl: () => new URL(settings.publicUrl ?? url).origin,
        });
        await app.listen({ host, port });
        const hostInUrl = isIPv6(host) ? `[${host}]` : host;
        url = `${settings.tls ? "https" : "http"}://${hostInUrl}:${app.server.address().port}`;

        const server = { url, app, vault, close };
        await demo?.fill(server);
        return server;
    } catch (error) {
        await close();
        throw error;
    }
};
