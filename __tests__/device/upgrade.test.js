import { copyFileSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { closeTill, getTillPeriod } from "../../src/Api/counter/closing.js";
import { saveExpense } from "../../src/Api/money/expenses.js";
import { DAY_MS } from "../../src/Rules/dates.js";
import { nodeClient, openNodeDevice } from "../../tools/nodeDevice.js";
import { openNodeSqlite } from "../../tools/nodeSqlite.js";
import { DEVICE_KEY } from "../formats/fixture.js";
import { cleanUpAfterEach } from "../support/people.js";
import { here } from "../support/shop.js";

const keep = cleanUpAfterEach();
const STORED = "__tests__/formats/2";

const { userId, businessId } = JSON.parse(readFileSync(`${STORED}/expected.json`));
let file;

beforeEach(async () => {
    const folder = mkdtempSync(path.join(tmpdir(), "shop-pos-"));
    await keep({ remove: () => rmSync(folder, { recursive: true }) });
    file = { path: path.join(folder, "device.db"), key: DEVICE_KEY };
    copyFileSync(`${STORED}/device.db`, file.path);
});

const upgrade = clock =>
    keep(openNodeDevice({ ...file, client: nodeClient(""), userId, businessId, clock }));

test("an old sale from a fast clock is filed under the moment at which the server heard of it", async () => {
    const old = await openNodeSqlite(file);
    const [{ id, at }] = await old.all("SELECT id, at FROM documents WHERE kind = 'sale'");
    const ahead = at + 900 * DAY_MS;
    await old.run(
        "UPDATE documents SET at = ?, body = json_set(body, '$.at', ?, '$.latestAt', at) WHERE id = ?",
        [ahead, ahead, id],
    );
    await old.close();

    const shop = await upgrade();
    const sql = "SELECT at, body ->> 'at' AS recorded FROM documents WHERE id = ?";
    expect(await shop.db.get(sql, [id])).toEqual({ at, recorded: at });
});

test("a cash expense from before the upgrade is in that day's close, once, when it is corrected too", async () => {
    const old = await openNodeSqlite(file);
    const [{ id, at }] = await old.all(
        "SELECT id, body ->> 'createdAt' AS at FROM expenses WHERE body ->> 'amount' = 489",
    );
    await old.close();

    const shop = await upgrade(() => at + 60_000);
    const spent = async () => (await getTillPeriod(shop)).flows.filter(f => f.type === "expenses");
    // The sample's other expense was corrected to 253 before the upgrade.
    expect(await spent()).toMatchObject([{ method: "cash", amount: -253 - 489 }]);
    await saveExpense(shop, { id, amount: 400 });
    expect(await spent()).toMatchObject([{ method: "cash", amount: -253 - 400 }]);
    await saveExpense(shop, { id, method: "card" });
    expect(await spent()).toMatchObject([
        { method: "cash", amount: -253 },
        { method: "card", amount: -400 },
    ]);
});

test("two devices that 0.1 gave one prefix get one each, and that day's close keeps its records", async () => {
    const old = await openNodeSqlite(file);
    const [{ at }] = await old.all("SELECT max(at) AS at FROM documents");
    await old.run(`UPDATE meta SET value = '"B"' WHERE name = 'prefix'`);
    await old.run("UPDATE documents SET body = json_set(body, '$.deviceId', 'B')");
    await old.close();
    const twin = `${file.path}.twin`;
    copyFileSync(file.path, twin);

    const shop = await upgrade(() => at + 60_000);
    file.path = twin;
    const prefixes = [shop, await upgrade()].map(one => one.books.meta.prefix);
    expect(prefixes).toEqual(Array(2).fill(expect.stringMatching(/^B\w{3}$/)));
    expect(prefixes[0]).not.toBe(prefixes[1]);

    expect((await getTillPeriod(shop)).cashRecords).not.toEqual([]);
    const { number } = await closeTill(shop, { locationId: here(shop), counted: 0 });
    expect(number).toBe(`${prefixes[0]}-Z0001`);
    expect((await getTillPeriod(shop)).cashRecords).toEqual([]);
});
