import { statSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import { openVault } from "../../server/storage/openVault.js";
import { prepared } from "../../server/storage/prepared.js";
import { readSetting, writeSetting } from "../../server/storage/settings.js";
import { createTestStorage } from "../support/database.js";
import { cleanUpAfterEach } from "../support/people.js";

const keep = cleanUpAfterEach();

const open = async options => keep(openVault((await keep(createTestStorage(options))).settings));

/** Writes the settings a, b and c at once, running `afterB(trx)` in the second's transaction. */
const writeThree = async (vault, afterB) => {
    const names = ["a", "b", "c"];
    const outcomes = await Promise.allSettled(
        names.map(name =>
            vault.busyTransaction(async trx => {
                await writeSetting(trx, name, "kept");
                if (name === "b") await afterB(trx);
            }),
        ),
    );
    const stored = await Promise.all(names.map(name => readSetting(vault.db, name)));
    return outcomes.map(({ status }, n) => [status, stored[n]]);
};

const KEPT = ["fulfilled", "kept"];
const UNDONE = ["rejected", undefined];

test("of writes that arrive together, one that fails is undone alone", async () => {
    const outcomes = await writeThree(await open(), () => Promise.reject(new Error("Faulty")));
    expect(outcomes).toEqual([KEPT, UNDONE, KEPT]);
});

test("when SQLite undoes a shared transaction, no write in it is reported as kept", async () => {
    const vault = await open({ postgres: false });
    await sql`pragma max_page_count = 100`.execute(vault.db);
    const [a, b, c] = await writeThree(vault, trx => writeSetting(trx, "big", "x".repeat(1e6)));
    expect([KEPT, UNDONE]).toContainEqual(a);
    expect([b, c]).toEqual([UNDONE, KEPT]);
});

test("a prepared query binds each call's own values, in lists of any length", async () => {
    const { db } = await open();
    for (const name of ["a", "b", "c"]) await writeSetting(db, name, name === "c" ? "no" : "yes");
    const find = prepared((from, names, value) =>
        from
            .selectFrom("settings")
            .select("name")
            .where("value", "=", value)
            .where("name", "in", names)
            .orderBy("name")
            .limit(5),
    );
    const found = async (...values) => (await find(db, ...values)).map(row => row.name);
    expect(await found(["a", "c"], "yes")).toEqual(["a"]);
    expect(await found(["b", "c"], "no")).toEqual(["c"]);
    expect(await found(["a", "b", "' or 1=1 --"], "yes")).toEqual(["a", "b"]);
});

test("SQLite's log moves into the file once the server falls quiet after a commit", async () => {
    const { settings } = await keep(createTestStorage({ postgres: false }));
    const vault = await keep(openVault(settings));
    const size = () => statSync(path.join(settings.dataDir, "shop-pos.db")).size;
    for (const name of ["first", "second"]) {
        const before = size();
        await vault.transaction(trx => writeSetting(trx, name, "x".repeat(1e5)));
        while (size() < before + 1e5 / 2) await sleep(50);
    }
});
