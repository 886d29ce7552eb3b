import { join } from "node:path";
import { connect } from "../../src/Database/connection.js";
import { whileFilling } from "../../src/Database/journal.js";
import { filesHolding } from "../support/filesHolding.js";
import { sqliteContract } from "../support/sqliteContract.js";
import { startAdapterSite } from "./adapterPage/adapterSite.js";
import { launchWithProfile } from "./adapterPage/launchWithProfile.js";

let site;
let browser;
let page;

const profile = () => join(site.folder, "profile");
const newTab = async () => {
    const tab = await browser.newPage();
    await tab.goto(site.url);
    return tab;
};
const launch = async () => {
    browser = await launchWithProfile(profile());
    page = await newTab();
};

const openSqlite = async (options, tab = page) => {
    const db = await tab.evaluateHandle(options => window.device.openSqlite(options), options);
    const remote =
        method =>
        (...args) =>
            db.evaluate((db, [method, args]) => db[method](...args), [method, args]);
    return Object.fromEntries(["all", "run", "close"].map(name => [name, remote(name)]));
};

beforeAll(async () => {
    site = await startAdapterSite();
    await launch();
});
afterAll(async () => {
    await browser.close();
    await site.stop();
});

describe("the browser's SQLite driver", () =>
    sqliteContract(openSqlite, name =>
        page.evaluate(name => window.device.deleteSqlite(name), name),
    ));

test("a second tab is told so, and opens once the first has gone", async () => {
    const options = { name: "tabs", key: "key" };
    const first = await newTab();
    await (await openSqlite(options, first)).run("CREATE TABLE t AS SELECT 1 AS n");

    const code = await page.evaluate(
        options => window.device.openSqlite(options).catch(error => error.code),
        options,
    );
    expect(code).toBe("otherTab");

    await first.close();
    expect(await (await openSqlite(options)).all("SELECT n FROM t")).toEqual([{ n: 1 }]);
});

test("reloading in mid-transaction keeps every commit and no half of one, in a first sync too", async () => {
    const options = { name: "reloads", key: "key" };
    await (await openSqlite(options)).run("CREATE TABLE t (kind, padding)");
    for (let round = 1; round <= 5; round++) {
        await page.reload();
        const db = await openSqlite(options);
        await new Promise((leftUnfinished, reject) => {
            whileFilling(db, async () => {
                await db.run("INSERT INTO t VALUES ('committed', randomblob(3000))");
                expect(await db.all("SELECT kind, count(*) AS n FROM t GROUP BY kind")).toEqual([
                    { kind: "committed", n: round },
                ]);
                // A small cache makes the unfinished transaction reach the file.
                await db.run("PRAGMA cache_size = 10");
                await db.run("BEGIN IMMEDIATE");
                await db.run("UPDATE t SET kind = 'unfinished'");
                await db.run("INSERT INTO t VALUES ('unfinished', randomblob(500000))");
                await new Promise(leftUnfinished);
            }).catch(reject);
        });
    }
});

test("reloading while SQLite is busy waits for it to let go of the file", async () => {
    const options = { name: "busy", key: "key" };
    await page.evaluate(async options => {
        const db = await window.device.openSqlite(options);
        await db.run("CREATE TABLE t AS SELECT 1 AS n");
        db.all(
            "WITH RECURSIVE endless AS (SELECT 1 UNION ALL SELECT 1 FROM endless) SELECT count(*) FROM endless",
        );
    }, options);
    await page.reload();
    expect(await (await openSqlite(options)).all("SELECT n FROM t")).toEqual([{ n: 1 }]);
});

test("a file that is still open when its lock is free is waited for", async () => {
    const options = { name: "held", key: "key" };
    const db = await openSqlite(options);
    await db.run("CREATE TABLE t AS SELECT 1 AS n");
    await db.close();
    const holdOneFile = async () => {
        const root = await navigator.storage.getDirectory();
        const { value: file } = await (
            await root.getDirectoryHandle("sqlite-held")
        )
            .values()
            .next();
        const handle = await file.createSyncAccessHandle();
        postMessage("held");
        setTimeout(() => handle.close(), 2000);
    };
    await page.evaluate(async source => {
        window.holder = new Worker(URL.createObjectURL(new Blob([source])));
        await new Promise(held => (window.holder.onmessage = held));
    }, `(${holdOneFile})()`);
    expect(await (await openSqlite(options)).all("SELECT n FROM t")).toEqual([{ n: 1 }]);
});

test("data and secrets outlive the browser, and none is on disk as plain text", async () => {
    const options = { name: "private", key: "database-key-7391" };
    const db = await openSqlite(options);
    await db.run("CREATE TABLE people (name)");
    await db.run("INSERT INTO people VALUES (?)", ["Amina Okonkwo"]);
    await page.evaluate(async key => {
        await window.device.writeSecret("key", key);
        await window.device.writeSecret("gone", "soon");
        await window.device.removeSecret("gone");
        // Shows that the search below reaches the browser's private file system.
        const root = await navigator.storage.getDirectory();
        const file = await (await root.getFileHandle("control", { create: true })).createWritable();
        await file.write("left in the clear");
        await file.close();
    }, options.key);
    await browser.close();

    expect(filesHolding(profile(), "left in the clear")).toHaveLength(1);
    for (const text of ["Okonkwo", "CREATE TABLE people", options.key]) {
        expect(filesHolding(profile(), text)).toEqual([]);
    }

    await launch();
    const read = name => page.evaluate(name => window.device.readSecret(name), name);
    expect(await read("gone")).toBeNull();
    const again = await openSqlite({ name: "private", key: await read("key") });
    expect(await again.all("SELECT name FROM people")).toEqual([{ name: "Amina Okonkwo" }]);
});

test("a write that fails stops the rest of its transaction, though SQLite has already ended it", async () => {
    const db = connect(await openSqlite({ name: "failing", key: "key" }));
    await db.run("CREATE TABLE t (name UNIQUE ON CONFLICT ROLLBACK)");
    const insert = names =>
        db.transaction(async tx => {
            for (const name of names) await tx.run("INSERT INTO t VALUES (?)", [name]);
        });
    await expect(insert(["Ada", "Ada", "Ben"])).rejects.toThrow("UNIQUE");
    await insert(["Zoë 李 🍚"]);
    expect(await db.all("SELECT name FROM t")).toEqual([{ name: "Zoë 李 🍚" }]);
});
