import { closeSync, mkdtempSync, openSync, rmSync, writeSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { getProfitAndLoss } from "../../src/Api/reports/reports.js";
import { isDamage, rescueUnsent } from "../../src/Api/rescue.js";
import { openNodeDevice, syncOrThrow } from "../../tools/nodeDevice.js";
import { openNodeSqlite } from "../../tools/nodeSqlite.js";
import { addProduct, sellUnits, withServer } from "../support/shop.js";

const context = withServer();
const folder = mkdtempSync(join(tmpdir(), "shop-pos-"));
afterAll(() => rmSync(folder, { recursive: true }));

test("a damaged page of the outbox costs only the sales on it", async () => {
    const team = await context.open();
    const product = await addProduct(team.owner);
    await team.syncAll();
    const { client, userId, businessId } = team.owner;
    const file = { path: join(folder, "damaged.db"), key: "key" };
    const damaged = await openNodeDevice({ client, userId, businessId, ...file });
    await syncOrThrow(damaged);
    for (let n = 0; n < 40; n++) await sellUnits(damaged, product, 1);
    const [, page] = await damaged.db.all(
        "SELECT * FROM dbstat WHERE name = 'outbox' AND pagetype = 'leaf'",
    );
    await damaged.close();
    const handle = openSync(file.path, "r+");
    writeSync(handle, "damage", page.pgoffset + 100);
    closeSync(handle);

    const driver = await openNodeSqlite(file);
    expect(await driver.all("SELECT * FROM outbox").catch(isDamage)).toBe(true);
    const fresh = await openNodeDevice({ client, userId, businessId });
    team.devices.push(fresh);
    await rescueUnsent(fresh, driver);
    const saved = await rescueUnsent(fresh, driver);
    await driver.close();
    await team.syncAll();
    expect(saved).toBe(40 - page.ncell);
    for (const shop of team.devices)
        expect((await getProfitAndLoss(shop, {})).sales).toBe(100 * saved);
});
