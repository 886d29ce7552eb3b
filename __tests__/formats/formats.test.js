import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { restore } from "../../server/backup/restore.js";
import { migrate as migrateServer } from "../../server/storage/migrate.js";
import { createKeys, fingerprintOf } from "../../server/storage/sealing.js";
import { sqliteBackend } from "../../server/storage/sqlite.js";
import { signIn } from "../../src/Api/signIn/users.js";
import { connect } from "../../src/Database/connection.js";
import { migrate, MIGRATIONS } from "../../src/Database/migrations/index.js";
import { nodeClient, openNodeDevice, syncOrThrow } from "../../tools/nodeDevice.js";
import { openNodeSqlite } from "../../tools/nodeSqlite.js";
import { checkCaches } from "../../tools/simulation/checks.js";
import { startTestServer } from "../support/server.js";
import { DEVICE_KEY, draftsOf, figuresOf, MASTER_KEY, OWNER, withoutCosts } from "./fixture.js";

const STORED = "__tests__/formats";

describe.each(readdirSync(STORED).filter(name => /^\d/.test(name)))("format %s", version => {
    const expected = JSON.parse(readFileSync(path.join(STORED, version, "expected.json")));
    const { userId, businessId } = expected;
    const kept = parseInt(version) < 3 ? withoutCosts : figures => figures;
    const open = [];
    let folder;

    beforeEach(() => {
        folder = mkdtempSync(path.join(tmpdir(), "shop-pos-"));
        cpSync(path.join(STORED, version), folder, { recursive: true });
    });

    afterEach(async () => {
        for (const one of open.splice(0).reverse()) await one.close();
        rmSync(folder, { recursive: true });
    });

    const serve = async dataDir => {
        open.push(await startTestServer({ dataDir, masterKey: MASTER_KEY }));
        const client = nodeClient(open.at(-1).url);
        await signIn(client, OWNER);
        const { db, keysFor } = open.at(-1).vault;
        const { unseal } = await keysFor(businessId);
        const contacts = await db
            .selectFrom("rows")
            .selectAll()
            .where("kind", "=", "contact")
            .execute();
        expect(contacts.map(stored => stored.party)).toEqual(
            contacts.map(stored => JSON.parse(unseal(stored.sealed)).kind),
        );
        return client;
    };

    const device = async (client, file) => {
        open.push(await openNodeDevice({ client, userId, businessId, ...file }));
        return open.at(-1);
    };

    const figuresOnServer = async client => {
        const fresh = await device(client);
        await syncOrThrow(fresh);
        return figuresOf(fresh);
    };

    test("the server's database, a device's and its outbox open whole", async () => {
        const client = await serve(folder);
        expect(kept(await figuresOnServer(client))).toEqual(kept(expected.onServer));

        const shop = await device(client, {
            path: path.join(folder, "device.db"),
            key: DEVICE_KEY,
        });
        expect(kept(await figuresOf(shop))).toEqual(kept(expected.onDevice));
        if (expected.drafts) expect(await draftsOf(shop)).toEqual(expected.drafts);
        expect(shop.sync.status.pending).toBe(expected.pending);
        await checkCaches(shop);

        await syncOrThrow(shop);
        expect(shop.sync.status).toMatchObject({ pending: 0, refused: 0 });
        expect(kept(await figuresOf(shop))).toEqual(kept(expected.onDevice));
        expect(await figuresOnServer(client)).toEqual(await figuresOf(shop));
    });

    test("the server's upgrade unseals no customer twice", async () => {
        const masterKey = Buffer.from(MASTER_KEY, "hex");
        const keys = createKeys(masterKey, `business ${businessId}`);
        const { db } = sqliteBackend({ dataDir: folder }).open(masterKey);
        open.push({ close: () => db.destroy() });
        const seen = [];
        const unseal = sealed => {
            const text = keys.unseal(sealed);
            const { kind, id } = JSON.parse(text);
            if (kind === "customer") seen.push(id);
            return text;
        };
        const keysFor = async () => ({ ...keys, unseal });
        await migrateServer(db, {
            dialect: "sqlite",
            fingerprint: fingerprintOf(masterKey),
            keysFor,
        });
        expect(seen).toEqual([...new Set(seen)]);
    });

    test("the backup restores", async () => {
        const dataDir = path.join(folder, "restored");
        await restore({ dataDir, masterKey: MASTER_KEY }, path.join(folder, "server.backup"));
        expect(kept(await figuresOnServer(await serve(dataDir)))).toEqual(kept(expected.onServer));
    });
});

test("a migration happens whole or not at all, and a newer file is left alone", async () => {
    const db = connect(await openNodeSqlite({ path: ":memory:" }));
    const next = ["CREATE TABLE later (id)"];
    await migrate(db);
    await expect(migrate(db, [...MIGRATIONS, [...next, "not SQL"]])).rejects.toMatchObject({
        code: "SQLITE_ERROR",
    });
    await migrate(db, [...MIGRATIONS, next]);
    expect(await db.all("SELECT * FROM later")).toEqual([]);
    await expect(migrate(db)).rejects.toMatchObject({ code: "newerData" });
    await db.close();
});
