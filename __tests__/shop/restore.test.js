import { execFileSync } from "node:child_process";
import path from "node:path";
import { backUp } from "../../server/backup/backup.js";
import { restore } from "../../server/backup/restore.js";
import { signIn } from "../../src/Api/signIn/users.js";
import { getProduct, saveProduct } from "../../src/Api/products/products.js";
import { openBusiness } from "../../tools/team.js";
import { createTestStorage, POSTGRES_URL } from "../support/database.js";
import { filesHolding } from "../support/filesHolding.js";
import { startTestServer } from "../support/server.js";
import { addCustomer, addProduct, sellUnits } from "../support/shop.js";

let storage;
let server;
let team;
let log = "";

beforeEach(async () => {
    storage = await createTestStorage();
    const logger = { level: "trace", stream: { write: line => (log += line) } };
    server = await startTestServer({ ...storage.settings, logger });
    team = await openBusiness(server.url, { folder: storage.settings.dataDir });
});

afterEach(async () => {
    await team.close();
    await server.close();
    await storage.remove();
});

const backupFile = () => path.join(storage.settings.dataDir, "backup");

test("a SKU that passed to another product after the backup ends up there again", async () => {
    const { owner } = team;
    const manager = await team.addMember("manager");
    await backUp(storage.settings, backupFile());
    const first = await addProduct(owner, { sku: "TEA" });
    await team.syncAll();
    await saveProduct(manager, { id: first.id, sku: "GREEN" });
    const second = await addProduct(manager, { sku: "TEA" });
    await team.syncAll();

    await restore(storage.settings, backupFile());
    for (const account of team.accounts) await signIn(account.client, account);
    await team.syncAll([manager]);

    await team.syncAll();
    expect(await getProduct(manager, first.id)).toMatchObject({ sku: "GREEN" });
    expect(await getProduct(owner, second.id)).toMatchObject({ sku: "TEA" });
});

test("no name, phone or note is in a device's file, the server's files, a dump, a backup or the log", async () => {
    const shop = team.owner;
    const product = await addProduct(shop, { name: "Zanzibar cloves", sku: "cloves-sku" });
    const customer = await addCustomer(shop, {
        name: "Okonkwo",
        phone: "+12025550142",
        notes: "pays-on-fridays",
    });
    await sellUnits(shop, product, 1, { customer });
    await team.syncAll();
    await backUp(storage.settings, backupFile());

    const dump = POSTGRES_URL
        ? execFileSync("pg_dump", ["--schema", storage.schema, POSTGRES_URL])
        : "";
    expect(log).toMatch("/sync/push");
    for (const secret of [
        "Zanzibar",
        "zanzibar",
        "cloves-sku",
        "Okonkwo",
        "2025550142",
        "pays-on-fridays",
    ]) {
        expect(filesHolding(storage.settings.dataDir, secret)).toEqual([]);
        for (const form of [secret, Buffer.from(secret).toString("hex")]) {
            expect(`${dump}${log}`).not.toContain(form);
        }
    }
});
