import { copyFileSync, readFileSync } from "node:fs";
import path from "node:path";
import { sqliteBackend } from "../../server/storage/sqlite.js";
import { searchContacts } from "../../src/Api/contacts/contacts.js";
import { signIn } from "../../src/Api/signIn/users.js";
import { nodeClient, openNodeDevice, syncOrThrow } from "../../tools/nodeDevice.js";
import { createTestStorage } from "../support/database.js";
import { cleanUpAfterEach } from "../support/people.js";
import { startTestServer } from "../support/server.js";
import { MASTER_KEY, OWNER } from "./fixture.js";

const keep = cleanUpAfterEach();
const STORED = "__tests__/formats/1";

test("a debt that 0.1.0 took for a refused customer is listed after the upgrade", async () => {
    const { userId, businessId, onServer } = JSON.parse(readFileSync(`${STORED}/expected.json`));
    const { dataDir } = (await keep(createTestStorage({ postgres: false }))).settings;
    copyFileSync(`${STORED}/shop-pos.db`, path.join(dataDir, "shop-pos.db"));
    const { db } = sqliteBackend({ dataDir }).open(Buffer.from(MASTER_KEY, "hex"));
    await db.deleteFrom("rows").where("kind", "=", "contact").execute();
    await db.destroy();

    const server = await keep(startTestServer({ dataDir, masterKey: MASTER_KEY }));
    const client = nodeClient(server.url);
    await signIn(client, OWNER);
    const shop = await keep(openNodeDevice({ client, userId, businessId }));
    await syncOrThrow(shop);
    const { items } = await searchContacts(shop, { kind: "customer" });
    const total = balances => balances.reduce((sum, balance) => sum + balance);
    expect(total(items.map(one => one.balance))).toBe(
        total(onServer.customers.map(([, balance]) => balance)),
    );
    expect(items.every(one => one.standIn && one.name)).toBe(true);
});
