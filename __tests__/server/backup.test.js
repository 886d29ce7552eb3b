import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { backUp } from "../../server/backup/backup.js";
import { backUpDaily } from "../../server/backup/daily.js";
import { restore } from "../../server/backup/restore.js";
import { DAY } from "../../server/durations.js";
import { tidyUp } from "../../server/housekeeping.js";
import { newMasterKey } from "../../server/storage/masterKey.js";
import { LASTING_TABLES } from "../../server/storage/tables.js";
import { createTestStorage, POSTGRES_URL } from "../support/database.js";
import {
    cleanUpAfterEach,
    hire,
    jpegOf,
    logIn,
    openBusiness,
    putPhoto,
    refresh,
    register,
    succeed,
} from "../support/people.js";
import { startTestServer } from "../support/server.js";

const keep = cleanUpAfterEach();
const masterKey = newMasterKey().toString("hex");
const OWNER = "owner@example.com";

const emptyPlace = async options => ({
    ...(await keep(createTestStorage(options))).settings,
    masterKey,
});

/** A running shop with more rows in a table than one page of a backup holds. */
const runningShop = async options => {
    const settings = await emptyPlace(options);
    const server = await keep(startTestServer(settings));
    const owner = await openBusiness(server, OWNER, { name: "Àdìsá's ₦ Shop" });
    await hire(server, owner, "cashier@example.com", "cashier");
    for (let n = 0; n < 9; n++) await putPhoto(server, owner, `photo-${n}`, `picture ${n}`);
    const { businessId } = owner;
    const links = Array.from({ length: 450 }, (_, n) => ({
        businessId,
        targetId: `t${n % 7}`,
        documentId: `D-é${n}`,
    }));
    await server.vault.db.insertInto("links").values(links).execute();
    return { settings, server, owner, file: path.join(settings.dataDir, "backup") };
};

const contentsOf = async ({ vault }) => {
    const contents = {};
    for (const table of Object.keys(LASTING_TABLES)) {
        const rows = await vault.db.selectFrom(table).selectAll().execute();
        contents[table] = rows.map(row => JSON.stringify(row)).sort();
    }
    return contents;
};

const DIALECTS = POSTGRES_URL ? ["sqlite", "postgres"] : ["sqlite"];

test.each(DIALECTS.flatMap(from => DIALECTS.map(to => [from, to])))(
    "a backup of %s restores into %s, row for row",
    async (from, to) => {
        const shop = await runningShop({ postgres: from === "postgres" });
        await backUp(shop.settings, shop.file);
        const settings = await emptyPlace({ postgres: to === "postgres" });
        await restore(settings, shop.file);

        const server = await keep(startTestServer(settings));
        expect(await contentsOf(server)).toEqual(await contentsOf(shop.server));
        const as = (await logIn(server, OWNER)).body;
        expect((await succeed(server, "GET", "/me", { as })).businesses[0].name).toBe(
            "Àdìsá's ₦ Shop",
        );
        expect(await succeed(server, "GET", "/photos/photo-8", { as })).toEqual({
            data: jpegOf("picture 8"),
        });
    },
);

test("a restore under a running server goes back, signs everyone out, and keeps deletions", async () => {
    const { settings, server, owner, file } = await runningShop();
    await backUp(settings, file);
    const atBackup = await contentsOf(server);
    const newcomer = await hire(server, owner, "newcomer@example.com", "manager");
    const bystander = await register(server, "bystander@example.com");

    expect(await restore(settings, file)).toMatchObject({ businesses: 1, keptDeleted: [] });
    expect(await contentsOf(server)).toEqual(atBackup);
    expect(await refresh(server, bystander)).toMatchObject({
        status: 401,
        body: { deletedBusinessIds: [] },
    });
    expect((await register(server, "newcomer@example.com")).user.id).toBe(newcomer.user.id);

    await succeed(server, "POST", "/deletion-request", { as: (await logIn(server, OWNER)).body });
    expect(await restore(settings, file)).toMatchObject({
        businesses: 0,
        keptDeleted: [owner.businessId],
    });
    await tidyUp(server.app);
    expect(await contentsOf(server)).toMatchObject({
        businesses: [],
        rows: [],
        documents: [],
        photos: [],
    });
});

test("a server takes a backup each day, and keeps none for as long as the deletion promise", async () => {
    const settings = await emptyPlace();
    settings.backupDir = path.join(settings.dataDir, "backups");
    let now = Date.parse("2026-03-01T12:00:00Z");
    const start = () => keep(startTestServer({ ...settings, clock: () => now }));
    await (await start()).close();
    expect(readdirSync(settings.backupDir)).toEqual(["daily-2026-03-01.backup"]);

    const server = await start();
    await openBusiness(server, OWNER);
    for (let day = 0; day < 27; day++) {
        now += DAY;
        await backUpDaily(server.app, settings);
    }
    expect(await backUpDaily(server.app, settings)).toBeNull();
    const kept = readdirSync(settings.backupDir).sort();
    expect(kept.map(name => Number(name.slice(14, 16)))).toEqual([
        8, 15, 22, 23, 24, 25, 26, 27, 28,
    ]);
    const newest = path.join(settings.backupDir, kept.at(-1));
    expect(await restore(await emptyPlace(), newest)).toMatchObject({ businesses: 1 });
});

test("a backup made during writes is one moment of the data", async () => {
    const { settings, server, owner, file } = await runningShop();
    // The backup reads the counter's table long before the documents' table.
    let busy = true;
    const writing = (async () => {
        for (let n = 0; busy; n++) {
            await succeed(server, "POST", "/plan", {
                as: owner,
                body: { plan: n % 2 ? "free" : "pro" },
            });
        }
    })();
    await backUp(settings, file).finally(() => (busy = false));
    await writing;

    const copy = await emptyPlace();
    await restore(copy, file);
    const { vault } = await keep(startTestServer(copy));
    const newest = async table => {
        const versions = await vault.db.selectFrom(table).select("version").execute();
        return Math.max(...versions.map(row => row.version));
    };
    expect(Math.max(await newest("rows"), await newest("documents"))).toBe(
        await newest("businesses"),
    );
});

test("a backup that is cut short, changed or under another key changes nothing", async () => {
    const { settings, server, owner, file } = await runningShop();
    await backUp(settings, file);
    await putPhoto(server, owner, "later", "after the backup");
    const before = await contentsOf(server);

    const whole = readFileSync(file);
    const flipped = at => Buffer.from(whole).fill(whole[at] ^ 1, at, at + 1);
    const middle = whole.length >> 1;
    const spoiled = [
        ...[0, 30, middle, whole.length - 16, whole.length - 1].map(end => whole.subarray(0, end)),
        ...[0, 50, middle, whole.length - 1].map(flipped),
    ];
    for (const bytes of spoiled) {
        writeFileSync(`${file}.bad`, bytes);
        await expect(restore(settings, `${file}.bad`)).rejects.toThrow("Nothing was changed");
    }
    expect(await contentsOf(server)).toEqual(before);
    expect((await refresh(server, owner)).status).toBe(200);

    const fresh = await emptyPlace();
    const otherKey = newMasterKey().toString("hex");
    await expect(restore({ ...fresh, masterKey: otherKey }, file)).rejects.toThrow("not the one");
    await expect(restore({ ...fresh, masterKey: undefined }, file)).rejects.toThrow("is missing");
    expect(readdirSync(fresh.dataDir)).toEqual([]);
});

test("a backup never replaces a file, and is never made of nothing", async () => {
    const { settings, file } = await runningShop();
    await expect(backUp(await emptyPlace(), file)).rejects.toThrow("no database");
    expect(existsSync(file)).toBe(false);
    await backUp(settings, file);
    await expect(backUp(settings, file)).rejects.toThrow("already exists");
});
