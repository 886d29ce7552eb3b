import { once } from "node:events";
import net from "node:net";
import { sql } from "kysely";
import nodemailer from "nodemailer";
import { SMTPServer } from "smtp-server";
import { secureSmtpUrl } from "../../server/mail/mailer.js";
import { createTestStorage, POSTGRES_URL } from "../support/database.js";
import { cleanUpAfterEach, refused } from "../support/people.js";
import { startTestServer } from "../support/server.js";

const keep = cleanUpAfterEach();

test("a mail server elsewhere that offers no TLS gets neither password nor letter", async () => {
    const heard = [];
    const onAuth = ({ password }, _session, done) => done(null, { user: heard.push(password) });
    const smtp = new SMTPServer({
        disabledCommands: ["STARTTLS"],
        allowInsecureAuth: true,
        disableReverseLookup: true,
        onAuth,
    });
    await once(smtp.listen(0, "127.0.0.1"), "listening");
    await keep({ close: () => new Promise(resolve => smtp.close(resolve)) });
    // The settings for a distant server are pointed at the one here.
    const url = new URL(secureSmtpUrl("smtp://pos:secret@mail.example.com?ignoreTLS=true"));
    url.host = `127.0.0.1:${smtp.server.address().port}`;
    const letter = { from: "a@example.com", to: "b@example.com", text: "link" };
    await expect(
        nodemailer.createTransport({ url: url.href }).sendMail(letter),
    ).rejects.toMatchObject({ code: "ETLS" });
    expect(heard).toEqual([]);
});

test("/health fails while the database cannot be written", async () => {
    const { settings } = await keep(createTestStorage({ postgres: false }));
    const server = await keep(startTestServer(settings));
    await sql`pragma query_only = on`.execute(server.vault.db);
    expect(await server.call("GET", "/health")).toMatchObject(refused(503, "serverBusy"));
    await sql`pragma query_only = off`.execute(server.vault.db);
    expect((await server.call("GET", "/health")).status).toBe(200);
});

(POSTGRES_URL ? test : test.skip)(
    "a query on a dead link to PostgreSQL times out, and the next takes a new link",
    async () => {
        const { settings } = await keep(createTestStorage());
        const url = new URL(settings.databaseUrl);
        const target = { host: url.hostname, port: Number(url.port) };
        const sockets = [];
        const relay = net.createServer(near => {
            const far = net.connect(target);
            sockets.push(
                near.on("error", () => {}),
                far.on("error", () => {}),
            );
            near.pipe(far).pipe(near);
        });
        await once(relay.listen(0, "127.0.0.1"), "listening");
        await keep({ close: () => relay.close() && sockets.forEach(socket => socket.destroy()) });
        url.port = relay.address().port;
        url.searchParams.set("query_timeout", "3000");
        const server = await keep(startTestServer({ ...settings, databaseUrl: url.href }));
        const health = async () => (await server.call("GET", "/health")).status;

        const deadLinks = sockets.length / 2;
        for (const socket of sockets) socket.unpipe().resume();
        const statuses = [await health()];
        while (statuses.at(-1) !== 200 && statuses.length <= deadLinks)
            statuses.push(await health());
        expect([statuses[0], statuses.at(-1)]).toEqual([503, 200]);
    },
);
