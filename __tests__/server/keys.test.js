import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, renameSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { backUp } from "../../server/backup/backup.js";
import { newMasterKey } from "../../server/storage/masterKey.js";
import { createKeys } from "../../server/storage/sealing.js";
import { openSealingThread } from "../../server/storage/sealingThread.js";
import { writeSetting } from "../../server/storage/settings.js";
import { createTestStorage, POSTGRES_URL } from "../support/database.js";
import {
    cleanUpAfterEach,
    hire,
    invite,
    logIn,
    openBusiness,
    putPhoto,
    register,
    succeed,
} from "../support/people.js";
import { PASSWORD, startTestServer } from "../support/server.js";

const keep = cleanUpAfterEach();
const EMAIL = "ada@example.com";
const filesIn = folder =>
    Object.fromEntries(
        readdirSync(folder).map(name => [name, readFileSync(path.join(folder, name), "latin1")]),
    );

describe("sealing", () => {
    const masterKey = newMasterKey();
    const keys = createKeys(masterKey, "one");

    test("gives back the text, and never repeats a nonce", () => {
        const sealed = Array.from({ length: 3000 }, () => keys.seal("Àdìsá ₦ 🧾"));
        expect(new Set(sealed.map(bytes => bytes.toString("hex"))).size).toBe(3000);
        expect(new Set(sealed.map(keys.unseal))).toEqual(new Set(["Àdìsá ₦ 🧾"]));
    });

    test("the sealing thread gives each text back in its place, under its own business's key", async () => {
        const thread = await keep(openSealingThread());
        const other = createKeys(masterKey, "two");
        const texts = ["", "Àdìsá ₦ 🧾", "x".repeat(100_000), "owes 200"];
        const [own, others, short] = await Promise.all([
            thread.sealAll(keys, texts),
            thread.sealAll(other, texts),
            thread.sealAll(keys, ["a", "b"]),
        ]);
        expect([own.map(keys.unseal), others.map(other.unseal)]).toEqual([texts, texts]);
        expect(short.map(keys.unseal)).toEqual(["a", "b"]);
    });

    test("refuses another business's record, and any changed byte", () => {
        const sealed = keys.seal("owes 200");
        const other = createKeys(masterKey, "two");
        expect(() => other.unseal(sealed)).toThrow();
        expect(other.hash("sku")).not.toBe(keys.hash("sku"));
        for (const [index, byte] of sealed.entries()) {
            expect(() =>
                keys.unseal(Buffer.from(sealed).fill(byte ^ 1, index, index + 1)),
            ).toThrow();
        }
    });
});

describe("the master key", () => {
    const usedStorage = async work => {
        const { settings } = await keep(createTestStorage());
        const server = await keep(startTestServer(settings));
        await register(server, EMAIL);
        await work?.(server);
        await server.close();
        return { settings, keyFile: path.join(settings.dataDir, "master.key") };
    };

    test("is made at first start, private, and different on every server", async () => {
        const [one, two] = [await usedStorage(), await usedStorage()];
        expect(statSync(one.keyFile).mode & 0o077).toBe(0);
        expect(readFileSync(one.keyFile, "utf8")).not.toBe(readFileSync(two.keyFile, "utf8"));
    });

    test.each([
        ["missing", null, "key is missing"],
        ["wrong", newMasterKey().toString("hex"), "key is not the one"],
        ["empty", "", "not a master key"],
    ])("stops the server when %s, and nothing is overwritten", async (_how, content, words) => {
        const { settings, keyFile } = await usedStorage();
        renameSync(keyFile, `${keyFile}.kept`);
        if (content !== null) writeFileSync(keyFile, content);
        const before = filesIn(settings.dataDir);

        await expect(startTestServer(settings)).rejects.toThrow(words);
        expect(filesIn(settings.dataDir)).toEqual(before);

        const server = await keep(startTestServer({ ...settings, keyFile: `${keyFile}.kept` }));
        expect((await logIn(server, EMAIL)).status).toBe(200);
    });

    test("a database from a newer version is left alone", async () => {
        const { settings } = await usedStorage(({ vault }) =>
            writeSetting(vault.db, "formatVersion", "99"),
        );
        await expect(startTestServer(settings)).rejects.toThrow("newer Shop POS");
    });
});

test("no name, address, photo or secret is in the files, a dump, a backup or the logs", async () => {
    const { settings, schema } = await keep(createTestStorage());
    let log = "";
    const logger = { level: "trace", stream: { write: line => (log += line) } };
    const prepare = app =>
        app.get("/faulty", async request => {
            throw new Error(`Could not read\n    at ${request.query.name}`);
        });
    const server = await keep(startTestServer({ ...settings, logger, prepare }));

    const owner = await openBusiness(server, "okonkwo@example.com", {
        name: "Zanzibar Spices",
        locationName: "Quayside",
    });
    await hire(server, owner, "lakshmi@example.com", "cashier");
    const { token } = await invite(server, owner, "wanjiru@example.com");
    await succeed(server, "POST", "/auth/magic-link", { body: { email: "thandiwe@example.com" } });
    await putPhoto(server, owner, "records", "pixels-of-a-records");
    await server.call("GET", "/nothing/Zanzibar");
    expect((await server.call("GET", "/faulty?name=Zanzibar")).status).toBe(500);
    await backUp(settings, path.join(settings.dataDir, "backup"));

    const places = { ...filesIn(settings.dataDir), log };
    expect(log).toMatch("request failed");
    if (POSTGRES_URL) {
        places.dump = execFileSync("pg_dump", ["--schema", schema, POSTGRES_URL], {
            encoding: "latin1",
        });
        expect(places.dump).toMatch(owner.businessId);
    }
    const names = [
        "okonkwo",
        "lakshmi",
        "wanjiru",
        "thandiwe",
        "Zanzibar",
        "Quayside",
        "pixels-of",
    ];
    const secrets = [PASSWORD, token, server.lastToken(), owner.accessToken, owner.refreshToken];
    const needles = [...names, ...secrets].flatMap(text => [
        text,
        Buffer.from(text).toString("hex"),
    ]);
    const found = Object.entries(places).flatMap(([place, content]) =>
        needles.filter(needle => content.includes(needle)).map(needle => `${needle} in ${place}`),
    );
    expect(found).toEqual([]);
});
