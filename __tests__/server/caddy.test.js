import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import https from "node:https";
import net from "node:net";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { nodeClient } from "../../tools/nodeDevice.js";
import { createTestStorage } from "../support/database.js";
import { cleanUpAfterEach } from "../support/people.js";
import { callServer, FIXED_USER } from "../support/server.js";
import { startServerProcess } from "../support/serverProcess.js";

const keep = cleanUpAfterEach();
const hasCaddy = !spawnSync("caddy", ["version"]).error || process.env.CI;

const freePort = async () => {
    const probe = net.createServer();
    await once(probe.listen(0, "127.0.0.1"), "listening");
    const { port } = probe.address();
    await once(probe.close(), "close");
    return port;
};

// Caddy stays on loopback and signs with an authority of its own, which only this test trusts.
const LOCAL = [
    "admin off",
    "local_certs",
    "skip_install_trust",
    "default_bind 127.0.0.1",
    "auto_https disable_redirects",
];

(hasCaddy ? test : test.skip)(
    "the Caddyfile and the unit's settings serve the API over HTTPS",
    async () => {
        const storage = await keep(createTestStorage());
        const home = storage.settings.dataDir;
        const host = `localhost:${await freePort()}`;
        const shipped = name =>
            readFileSync(`deploy/${name}`, "utf8").replace("shop.example.com", host);
        const settings = [
            ...shipped("shop-pos.service").matchAll(/^Environment=(\w+)=(.*)$/gm),
        ].map(line => line.slice(1));
        const PORT = String(await freePort());
        await keep(startServerProcess({ ...Object.fromEntries(settings), ...storage.env, PORT }));

        const config = path.join(home, "Caddyfile");
        writeFileSync(
            config,
            `{\n${LOCAL.join("\n")}\n}\n${shipped("Caddyfile").replace("8080", PORT)}`,
        );
        const env = { PATH: process.env.PATH, HOME: home };
        const caddy = spawn("caddy", ["run", "--config", config], { env, stdio: "ignore" });
        await keep({ close: () => caddy.kill() && once(caddy, "exit") });

        const client = nodeClient(`https://${host}`);
        const untrusted = () =>
            client.send({ url: "/health", family: 4 }).catch(error => error.code);
        for (let tries = 0; tries < 200 && (await untrusted()) === "offline"; tries++)
            await sleep(100);
        expect(await untrusted()).toBe("badCertificate");

        const ca = readFileSync(
            path.join(home, ".local/share/caddy/pki/authorities/local/root.crt"),
        );
        const register = { method: "post", url: "/auth/register", data: FIXED_USER, family: 4 };
        const { user } = await client.send({ ...register, httpsAgent: new https.Agent({ ca }) });
        expect(user.email).toBe(FIXED_USER.email);
        expect((await callServer(`http://127.0.0.1:${PORT}`, "GET", "/me")).body.code).toBe(
            "httpsRequired",
        );
    },
);
